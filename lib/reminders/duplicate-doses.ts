import { groupBy, sortBy } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { matchOccurrence } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';

const WARNING_DURATION_MS = 2 * DAY_MS;

export interface DuplicateDose {
  state: ReminderState;
  dueAt: number;
  /** At least two, the earliest first. */
  doses: ReminderEvent[];
}

function groupDoses(state: ReminderState): DuplicateDose[] {
  const completions = state.events.filter((event) => event.action === 'completed');
  const dosesByDueAt = groupBy(sortBy(completions, [(event) => Date.parse(event.at)]), (event) =>
    matchOccurrence(state.schedule, Date.parse(event.dueAt)),
  );
  return Object.entries(dosesByDueAt).map(([dueAt, doses]) => ({
    state,
    dueAt: Number(dueAt),
    doses,
  }));
}

/** Lists the recent medication occurrences that were completed more than once. */
export function listDuplicateDoses(states: readonly ReminderState[], now: number): DuplicateDose[] {
  return states
    .filter((state) => state.reminder.category === 'medication')
    .flatMap(groupDoses)
    .filter(({ doses }) => doses.length > 1)
    .filter(({ doses }) => doses.some((dose) => now - Date.parse(dose.at) < WARNING_DURATION_MS));
}
