import { pick } from 'es-toolkit';

import type { Reminder } from '@/lib/api/types';

const SCHEDULE_FIELDS = ['startAt', 'repeat'] as const;

/**
 * Adds both schedule fields of `reminder` to `changes` when either one changes. Otherwise two
 * members' edits could merge into a schedule that neither of them previewed.
 */
export function includeWholeSchedule<Changes extends object>(
  reminder: Reminder,
  changes: Changes,
): Changes {
  const isScheduleChanged = SCHEDULE_FIELDS.some((field) => field in changes);
  return isScheduleChanged ? { ...pick(reminder, SCHEDULE_FIELDS), ...changes } : changes;
}
