import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { listDoses } from '@/lib/reminders/doses';
import type { ReminderState } from '@/lib/reminders/reminder-state';

const WARNING_DURATION_MS = 2 * DAY_MS;

export interface DuplicateDose {
  state: ReminderState;
  dueAt: number;
  /** At least two, the earliest first. */
  doses: ReminderEvent[];
}

function groupDoses(state: ReminderState): DuplicateDose[] {
  const sortedDoses = sortBy(listDoses(state), [({ event }) => Date.parse(event.at)]);
  return Object.entries(groupBy(sortedDoses, (dose) => dose.dueAt)).map(([dueAt, doses]) => ({
    state,
    dueAt: Number(dueAt),
    doses: doses.map(({ event }) => event),
  }));
}

/** Lists the recent medication occurrences that were completed more than once. */
export function listDuplicateDoses(states: readonly ReminderState[], now: number): DuplicateDose[] {
  const duplicates = states
    .filter((state) => state.reminder.category === 'medication')
    .flatMap(groupDoses)
    .filter(({ doses }) => doses.length > 1)
    .filter(({ doses }) => doses.some((dose) => now - Date.parse(dose.at) < WARNING_DURATION_MS));
  // Each reminder for one medicine yields the same events.
  return uniqBy(duplicates, ({ doses }) =>
    doses
      .map(({ id }) => id)
      .sort()
      .join(),
  );
}
