import type { Account } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { getMemberName } from '@/lib/household/member-names';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import type { NotificationRequest } from '@/lib/notifications/types';
import { canCreateRecord } from '@/lib/permissions/permissions';
import { describeTime, formatRabbitNames } from '@/lib/reminders/due-text';
import type { OpenOccurrence } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export interface HouseholdOccurrence extends OpenOccurrence {
  snapshot: HouseholdSnapshot;
  state: ReminderState;
}

export type Recipient = Pick<Account, 'id' | 'households'>;

/** A snooze changes the id, so that the notification which it answered is dismissed. */
function getReminderNotificationId({ state, dueAt, remindAt }: HouseholdOccurrence): string {
  return `reminder:${state.reminder.id}:${dueAt}:${remindAt}`;
}

/** Returns the household's name, or null if it is the recipient's only household. */
export function getHouseholdLabel(
  { household }: HouseholdSnapshot,
  recipient: Recipient,
): string | null {
  return recipient.households.length > 1 ? household.name : null;
}

function describeDueTime({ snapshot, dueAt, remindAt }: HouseholdOccurrence): string {
  const { formatter, timeZoneNote } = snapshot;
  const prefix = remindAt === dueAt ? 'Due' : 'Snoozed from';
  const suffix = timeZoneNote ? ` ${timeZoneNote}` : '';
  return `${prefix} ${describeTime(dueAt, { formatter, now: remindAt })}${suffix}`;
}

function describeAssignee(
  { snapshot, state }: HouseholdOccurrence,
  recipient: Recipient,
): string | null {
  const { assigneeId } = state.reminder;
  if (assigneeId === null) return null;
  return `Assigned to ${assigneeId === recipient.id ? 'you' : getMemberName(snapshot.members, assigneeId)}`;
}

export function buildReminderNotification(
  occurrence: HouseholdOccurrence,
  recipient: Recipient,
): NotificationRequest {
  const { snapshot, state, dueAt, remindAt } = occurrence;
  const { household } = snapshot;
  const { reminder } = state;
  const details = joinDetails([
    describeDueTime(occurrence),
    describeAssignee(occurrence, recipient),
    getHouseholdLabel(snapshot, recipient),
  ]);
  return {
    id: getReminderNotificationId(occurrence),
    title: `${reminder.title} for ${formatRabbitNames(state.rabbits)}`,
    body: reminder.notes ? `${details}\n${reminder.notes}` : details,
    triggerAt: remindAt,
    channel: reminder.category === 'medication' ? 'medication' : 'reminders',
    actionSet: canCreateRecord(household.role, 'reminderEvents') ? 'reminder' : undefined,
    payload: {
      kind: 'reminder',
      householdId: household.id,
      reminderId: reminder.id,
      dueAt,
      remindAt,
    },
  };
}
