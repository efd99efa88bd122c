import { SECOND_MS } from '@/constants/durations';
import { handleNotificationResponse } from '@/lib/notifications/handle-response';
import type { NotificationResponse } from '@/lib/notifications/types';
import type { Services } from '@/lib/services/services';
import type { SyncResult } from '@/lib/sync/types';

// iOS can end a background task after 30 s, and each request can take 15 s to time out.
export const MAX_RECONCILE_DELAY_MS = 10 * SECOND_MS;

/** Syncs a closed app, then extends its notifications and widget, even if the sync failed. */
export async function runBackgroundSync({
  clock,
  session,
  syncEngine,
  notificationReconciler,
  media,
}: Services): Promise<SyncResult> {
  await session.restoreSession();
  const cancelTimer = clock.setTimer(
    () => void notificationReconciler.reconcile(),
    MAX_RECONCILE_DELAY_MS,
  );
  const result = await syncEngine.syncAll();
  cancelTimer();
  await notificationReconciler.reconcile();
  // Transfers run last, because the system can end the task before they finish.
  await media.syncMedia();
  return result;
}

/** Resolves only after the write was sent, because Android can end the process once it does. */
export async function runBackgroundAction(
  services: Services,
  response: NotificationResponse,
): Promise<void> {
  await handleNotificationResponse(services, response);
  await runBackgroundSync(services);
}
