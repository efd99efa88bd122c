import { isEqual } from 'es-toolkit';

import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import type { Reminder, ReminderEvent } from '@/lib/api/types';
import { applyEvents, computeNextDueAt } from '@/lib/reminders/open-occurrences';
import { parseSchedule } from '@/lib/reminders/schedule';
import { computeEffectiveAt, moveStartAt } from '@/lib/reminders/schedule-change';
import { toIsoString } from '@/lib/time/calendar';

export function listEvents(household: HouseholdState, reminderId: string): ReminderEvent[] {
  return household.listRecords('reminderEvents').filter((event) => event.reminderId === reminderId);
}

/** Recomputes the fields of every reminder that depend on its events and on the members. */
export function deriveReminderFields(household: HouseholdState): void {
  const { timeZone } = household.getHousehold();
  for (const reminder of household.listRecords('reminders')) {
    const nextDueAt = computeNextDueAt(
      applyEvents(parseSchedule(reminder, timeZone), listEvents(household, reminder.id)),
    );
    const assignee = household.findRecord('members', reminder.assigneeId ?? '');
    const derivedReminder = {
      ...reminder,
      nextDueAt: nextDueAt === null ? null : toIsoString(nextDueAt),
      active: nextDueAt !== null,
      assigneeId: assignee && assignee.role !== 'viewer' ? assignee.id : null,
    };
    if (!isEqual(derivedReminder, reminder)) household.saveRecord('reminders', derivedReminder);
  }
}

export function applyScheduleChange(
  household: HouseholdState,
  [previous, updated]: [Reminder, Reminder],
  now: string,
  updatedTimeZone = household.getHousehold().timeZone,
): Reminder {
  const scheduleEffectiveAt = computeEffectiveAt(
    parseSchedule(previous, household.getHousehold().timeZone),
    parseSchedule(updated, updatedTimeZone),
    listEvents(household, previous.id),
    Date.parse(now),
  );
  return { ...updated, scheduleEffectiveAt };
}

/** Keeps the wall-clock times. Call it before the household's own zone changes. */
export function moveReminders(household: HouseholdState, timeZone: string, now: string): void {
  for (const reminder of household.listRecords('reminders')) {
    const startAt = moveStartAt(reminder.startAt, household.getHousehold().timeZone, timeZone);
    household.saveRecord(
      'reminders',
      applyScheduleChange(household, [reminder, { ...reminder, startAt }], now, timeZone),
    );
  }
}
