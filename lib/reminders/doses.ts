import { maxBy } from 'es-toolkit';

import type { ReminderEvent } from '@/lib/api/types';
import { matchOccurrence } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export interface Dose {
  event: ReminderEvent;
  /** The occurrence that `event` resolves in its reminder's current schedule. */
  dueAt: number;
}

/** Lists the recent completions of `state` and of the other reminders for the same medicine. */
export function listDoses(state: ReminderState): Dose[] {
  return [state, ...state.sameMedicineStates].flatMap(({ events, schedule }) =>
    events
      .filter((event) => event.action === 'completed')
      .map((event) => ({ event, dueAt: matchOccurrence(schedule, Date.parse(event.dueAt)) })),
  );
}

/** Returns the event of `listDoses` that has the latest `at`. */
export function findLastDose(state: ReminderState): ReminderEvent | undefined {
  return maxBy(listDoses(state), ({ event }) => Date.parse(event.at))?.event;
}
