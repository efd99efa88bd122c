import type { AccountSnapshot } from '@/lib/notifications/account-snapshot';
import { hasUserCompleted } from '@/lib/notifications/household-snapshot';
import type { NotificationPlan } from '@/lib/notifications/notification-scheduler';
import type { MuteSettings } from '@/lib/notifications/notification-settings';
import {
  listUnansweredNotifications,
  planReminderNotifications,
} from '@/lib/notifications/plan-reminders';
import type { NotificationRequest, NotificationSummary } from '@/lib/notifications/types';

export interface AccountPlan extends NotificationPlan {
  /** The reminder notifications whose `triggerAt` has passed and whose occurrence is open. */
  unansweredRequests: NotificationRequest[];
}

export function planNotifications(
  { account, households, urgentLogs }: AccountSnapshot,
  settings: MuteSettings,
  now: number,
): AccountPlan {
  const input = { snapshots: households, recipient: account, settings, now };
  const unansweredRequests = listUnansweredNotifications(input);

  function isCurrent({ id, payload }: NotificationSummary): boolean {
    const snapshot = households.find(({ household }) => household.id === payload.householdId);
    if (payload.kind === 'actionFailure') return true;
    // A household keeps its notifications while it is being downloaded again.
    if (!snapshot)
      return account.households.some((household) => household.id === payload.householdId);

    switch (payload.kind) {
      case 'reminder':
        return unansweredRequests.some((request) => request.id === id);
      case 'doseWarning':
        return !hasUserCompleted(snapshot, payload, account.id);
      case 'urgentLog':
        return urgentLogs.some(({ log }) => log.id === payload.logId);
      case 'scheduleEnd':
        return false;
    }
  }

  return { requests: planReminderNotifications(input), unansweredRequests, isCurrent };
}
