import { buildActionFailureNotification } from '@/lib/notifications/action-feedback';
import { performNotificationAction } from '@/lib/notifications/perform-action';
import type { NotificationRequest, NotificationResponse } from '@/lib/notifications/types';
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

async function applyResponse(
  services: ResponseServices,
  { action, payload }: NotificationResponse,
): Promise<NotificationRequest | null> {
  await services.session.restoreSession();
  if (action === 'open') {
    services.session.selectHousehold(payload.householdId);
    services.links.openUrl('hayloft://today');
    return null;
  }
  return 'dueAt' in payload ? performNotificationAction(services, action, payload) : null;
}

/** Handles a tap or a button, with the app open or closed. Repeating a response changes nothing. */
export async function handleNotificationResponse(
  services: ResponseServices,
  response: NotificationResponse,
): Promise<void> {
  const { notifications, notificationReconciler, clock } = services;
  // Android leaves a notification on screen after one of its buttons is pressed.
  await notifications.dismissNotification(response.id);
  const feedback = await applyResponse(services, response).catch(() =>
    buildActionFailureNotification('writeFailed', response.payload.householdId, clock.now()),
  );
  if (feedback) await notifications.scheduleNotification(feedback);
  await notificationReconciler.reconcile();
}
