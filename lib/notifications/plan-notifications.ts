import type { AccountSnapshot } from '@/lib/notifications/account-snapshot';
import { hasUserCompleted } from '@/lib/notifications/household-snapshot';
import type { NotificationPlan } from '@/lib/notifications/notification-scheduler';
import type { MuteSettings } from '@/lib/notifications/notification-settings';
import {
  listUnansweredNotificationIds,
  planReminderNotifications,
} from '@/lib/notifications/plan-reminders';
import type { NotificationSummary } from '@/lib/notifications/types';

export function planNotifications(
  { account, households, urgentLogs }: AccountSnapshot,
  settings: MuteSettings,
  now: number,
): NotificationPlan {
  const input = { snapshots: households, recipient: account, settings, now };
  const unansweredIds = listUnansweredNotificationIds(input);

  function isCurrent({ id, payload }: NotificationSummary): boolean {
    const snapshot = households.find(({ household }) => household.id === payload.householdId);
    if (payload.kind === 'actionFailure') return true;
    // A household keeps its notifications while it is being downloaded again.
    if (!snapshot)
      return account.households.some((household) => household.id === payload.householdId);

    switch (payload.kind) {
      case 'reminder':
        return unansweredIds.includes(id);
      case 'doseWarning':
        return !hasUserCompleted(snapshot, payload, account.id);
      case 'urgentLog':
        return urgentLogs.some(({ log }) => log.id === payload.logId);
      case 'scheduleEnd':
        return false;
    }
  }

  return { requests: planReminderNotifications(input), isCurrent };
}
