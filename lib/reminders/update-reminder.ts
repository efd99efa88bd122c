import { isEqual, pickBy } from 'es-toolkit';

import type { UpdateBodies } from '@/lib/api/collections';
import type { Reminder } from '@/lib/api/types';
import type { ReminderContext } from '@/lib/reminders/occurrence-actions';
import { loadReminderState, type ReminderState } from '@/lib/reminders/reminder-state';
import { parseSchedule } from '@/lib/reminders/schedule';
import { computeEffectiveAt } from '@/lib/reminders/schedule-change';
import { includeWholeSchedule } from '@/lib/reminders/schedule-fields';

export type ReminderChanges = Partial<Pick<Reminder, keyof UpdateBodies['reminders']>>;

/** Returns the reminder of `state` after `changes`, with the `scheduleEffectiveAt` that they need. */
export function applyReminderChanges(
  state: ReminderState,
  changes: ReminderChanges,
  now: number,
): Reminder {
  const updated = { ...state.reminder, ...changes };
  const schedule = parseSchedule(updated, state.schedule.timeZone);
  return {
    ...updated,
    scheduleEffectiveAt: computeEffectiveAt(state.schedule, schedule, state.events, now),
  };
}

/**
 * Saves the entries of `fields` that differ from `original`, the record that the user saw. The app
 * computes `scheduleEffectiveAt` itself, so that the schedule is right before the server answers.
 */
export async function updateReminder(
  { syncEngine, clock, household }: ReminderContext,
  original: Reminder,
  fields: ReminderChanges,
): Promise<void> {
  const changes: ReminderChanges = includeWholeSchedule(
    original,
    pickBy(fields, (value, key) => !isEqual(value, original[key])),
  );
  const state = await loadReminderState(syncEngine, household, original.id);
  if (state) {
    changes.scheduleEffectiveAt = applyReminderChanges(
      state,
      changes,
      clock.now(),
    ).scheduleEffectiveAt;
  }
  await syncEngine.updateRecord(household.id, 'reminders', state?.reminder ?? original, changes);
}
