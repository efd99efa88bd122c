import type { NotificationStatus } from '@/lib/notifications/notification-reconciler';
import type { NotificationSettings } from '@/lib/notifications/notification-settings';
import type { Services } from '@/lib/services/services';

export type NotificationProblem = 'denied' | 'declined' | 'schedulingFailed' | 'inexactAlarms';

/** Returns the most serious reason why a reminder may not be announced on time. */
export function findNotificationProblem(
  { access, hasReminders, error }: NotificationStatus,
  { hasRequestedPermission }: NotificationSettings,
): NotificationProblem | null {
  if (access?.permission === 'denied') return 'denied';
  // Android allows a second prompt after the first refusal.
  if (access?.permission === 'requestable') return hasRequestedPermission ? 'declined' : null;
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
  if (problem === 'declined') await notifications.requestPermission();
  if (problem === 'inexactAlarms') await notifications.openExactAlarmSettings();
  await notificationReconciler.reconcile();
}
