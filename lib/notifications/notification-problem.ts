import type { NotificationStatus } from '@/lib/notifications/notification-reconciler';
import type { Services } from '@/lib/services/services';

export type NotificationProblem = 'denied' | 'requestable' | 'schedulingFailed' | 'inexactAlarms';

/** Returns the most serious reason why a reminder may not be announced on time. */
export function findNotificationProblem({
  access,
  hasReminders,
  error,
}: NotificationStatus): NotificationProblem | null {
  if (access && access.permission !== 'granted') return access.permission;
  if (error !== null) return 'schedulingFailed';
  return hasReminders && access?.canScheduleExactAlarms === false ? 'inexactAlarms' : null;
}

export async function resolveNotificationProblem(
  {
    notifications,
    notificationReconciler,
  }: Pick<Services, 'notifications' | 'notificationReconciler'>,
  problem: NotificationProblem,
): Promise<void> {
  if (problem === 'denied') await notifications.openSettings();
  if (problem === 'requestable') await notifications.requestPermission();
  if (problem === 'inexactAlarms') await notifications.openExactAlarmSettings();
  await notificationReconciler.reconcile();
}
