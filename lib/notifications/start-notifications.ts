import { handleNotificationResponse } from '@/lib/notifications/handle-response';
import { startPermissionPrompt } from '@/lib/notifications/permission-prompt';
import { startReconcileTriggers } from '@/lib/notifications/reconcile-triggers';
import { startPushReceiver } from '@/lib/push/push-receiver';
import type { Services } from '@/lib/services/services';
import { startShortcuts } from '@/lib/shortcuts/shortcuts';

/** Starts notifications, the widget, push and launcher shortcuts. Returns a function that stops them. */
export function startNotifications(services: Services): () => void {
  const cleanups = [
    startPermissionPrompt(services),
    startReconcileTriggers(services),
    startPushReceiver(services),
    startShortcuts(services),
    services.notifications.subscribeToResponses(
      (response) => void handleNotificationResponse(services, response),
    ),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
