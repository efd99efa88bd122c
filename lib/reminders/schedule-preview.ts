import { countCourseDoses } from '@/lib/reminders/course';
import { applyEvents } from '@/lib/reminders/open-occurrences';
import { findPreviousOccurrence, listOccurrences } from '@/lib/reminders/recurrence';
import type { ReminderFormFields } from '@/lib/reminders/reminder-form';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import { parseSchedule } from '@/lib/reminders/schedule';
import { applyReminderChanges } from '@/lib/reminders/update-reminder';

const PREVIEW_LENGTH = 3;

export interface SchedulePreview {
  /** Starts with the latest passed occurrence if that one is open. */
  dueTimes: number[];
  /** Null unless the reminder repeats and has an end date. */
  occurrenceCount: number | null;
}

/** Returns what would be due after saving `fields`. `state` is absent for a new reminder. */
export function previewSchedule(
  fields: ReminderFormFields,
  state: ReminderState | undefined,
  now: number,
  timeZone: string,
): SchedulePreview {
  const schedule = parseSchedule(
    state ? applyReminderChanges(state, fields, now) : fields,
    timeZone,
  );
  const { openFrom } = applyEvents(schedule, state?.events ?? []);
  const from = Math.max(openFrom, findPreviousOccurrence(schedule, now + 1) ?? now);
  return {
    dueTimes: schedule.isPaused ? [] : listOccurrences(schedule, { from, limit: PREVIEW_LENGTH }),
    occurrenceCount: countCourseDoses(schedule),
  };
}
