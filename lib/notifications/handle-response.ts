import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { NotificationAction } from '@/constants/notifications';
import { buildActionFailureNotification } from '@/lib/notifications/action-feedback';
import { performNotificationAction } from '@/lib/notifications/perform-action';
import type { NotificationResponse, OccurrencePayload } from '@/lib/notifications/types';
import type { Services } from '@/lib/services/services';

type ResponseServices = Pick<
  Services,
  | 'clock'
  | 'links'
  | 'locale'
  | 'notificationReconciler'
  | 'notifications'
  | 'session'
  | 'syncEngine'
>;

// Android reports one button press to both the background task and the response listener.
const actionMutex = new Mutex();

async function openToday({ session, links }: ResponseServices, householdId: string): Promise<void> {
  await session.restoreSession();
  links.openUrl(`hayloft://today?householdId=${householdId}`);
}

async function performActionWithFeedback(
  services: ResponseServices,
  action: NotificationAction,
  payload: OccurrencePayload,
): Promise<void> {
  const { clock, notifications, session } = services;
  const feedback = await session
    .restoreSession()
    .then(() => performNotificationAction(services, action, payload))
    .catch(() => buildActionFailureNotification('writeFailed', payload.householdId, clock.now()));
  if (feedback) await notifications.scheduleNotification(feedback);
}

/** Handles a tap or a button, with the app open or closed. Repeating a response changes nothing. */
export async function handleNotificationResponse(
  services: ResponseServices,
  { id, action, payload }: NotificationResponse,
): Promise<void> {
  // Android leaves a notification on screen after one of its buttons is pressed.
  await services.notifications.dismissNotification(id);
  if (action === 'open') {
    // The startup screen reports a session that cannot be restored.
    await openToday(services, payload.householdId).catch(noop);
  } else if ('dueAt' in payload) {
    await actionMutex.runExclusive(() => performActionWithFeedback(services, action, payload));
  }
  await services.notificationReconciler.reconcile();
}
