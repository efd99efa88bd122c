import { getMemberName } from '@/lib/household/member-names';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import type { NotificationRequest } from '@/lib/notifications/types';
import type { DoseWarning } from '@/lib/reminders/dose-guard';
import { describeDoseWarning } from '@/lib/reminders/dose-text';
import { formatRabbitNames } from '@/lib/reminders/due-text';
import type { ReminderState } from '@/lib/reminders/reminder-state';

const FAILURE_MESSAGES = {
  notAllowed: 'You can no longer complete or snooze this household’s reminders.',
  reminderDeleted: 'This reminder has been deleted.',
  writeFailed: 'Hayloft couldn’t save your answer to that reminder. Tap to open it and try again.',
};

export type ActionFailure = keyof typeof FAILURE_MESSAGES;

/** Names no record, because the notification outlasts the user's access to the household. */
export function buildActionFailureNotification(
  failure: ActionFailure,
  householdId: string,
  now: number,
): NotificationRequest {
  return {
    id: 'action-failure',
    title: 'Not saved',
    body: FAILURE_MESSAGES[failure],
    triggerAt: now,
    channel: 'reminders',
    payload: { kind: 'actionFailure', householdId },
  };
}

export function buildDoseWarningNotification(
  { snapshot, state, dueAt }: { snapshot: HouseholdSnapshot; state: ReminderState; dueAt: number },
  warnings: readonly DoseWarning[],
  now: number,
): NotificationRequest {
  const { formatter, members, household } = snapshot;
  const { reminder, rabbits } = state;
  const sentences = warnings.map((warning) =>
    describeDoseWarning(warning, {
      formatter,
      now,
      getMemberName: (userId) => getMemberName(members, userId),
    }),
  );
  return {
    id: `dose-warning:${reminder.id}:${dueAt}`,
    title: `Not recorded: ${reminder.title} for ${formatRabbitNames(rabbits)}`,
    body: sentences.join(' '),
    triggerAt: now,
    channel: 'medication',
    actionSet: 'doseWarning',
    payload: {
      kind: 'doseWarning',
      householdId: household.id,
      reminderId: reminder.id,
      dueAt,
      warningKinds: warnings.map(({ kind }) => kind),
    },
  };
}
