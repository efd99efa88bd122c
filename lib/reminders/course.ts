import { computeNextDueAt } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import { createRepeatDays } from '@/lib/reminders/repeat-days';
import { getLocalDay, listInstantsOn, type Schedule } from '@/lib/reminders/schedule';
import type { EpochDay } from '@/lib/reminders/wall-clock';

export interface CourseProgress {
  /** Counts from 1. */
  doseNumber: number;
  doseCount: number;
}

/** Counts from `startAt` rather than `effectiveAt`, so that editing a time keeps the numbering. */
function countDosesBefore(schedule: Schedule, day: EpochDay): number {
  const excludedCount = schedule.timesMs.filter((timeMs) => timeMs < schedule.start.timeMs).length;
  return createRepeatDays(schedule).countBefore(day) * schedule.timesMs.length - excludedCount;
}

/** Returns null unless `schedule` repeats and has an end date. */
export function countCourseDoses(schedule: Schedule): number | null {
  const isCourse = schedule.kind !== 'none' && schedule.endDay !== Infinity;
  return isCourse ? countDosesBefore(schedule, schedule.endDay + 1) : null;
}

/** Returns the position of the occurrence at `dueAt` in a medication course. */
export function getCourseProgress(
  { reminder, schedule }: ReminderState,
  dueAt: number,
): CourseProgress | null {
  const doseCount = countCourseDoses(schedule);
  const day = getLocalDay(schedule, dueAt);
  const timeIndex = listInstantsOn(schedule, day).indexOf(dueAt);
  if (reminder.category !== 'medication' || doseCount === null || timeIndex < 0) return null;
  const doseNumber = countDosesBefore(schedule, day) + timeIndex + 1;
  return doseNumber >= 1 && doseNumber <= doseCount ? { doseNumber, doseCount } : null;
}

/** Returns "Dose 5 of 14". */
export function describeCourseProgress(state: ReminderState, dueAt: number): string | null {
  const progress = getCourseProgress(state, dueAt);
  return progress && `Dose ${progress.doseNumber} of ${progress.doseCount}`;
}

/** Reports whether `state` is a medication that has started, is not paused and has not ended. */
export function isCurrentMedication(state: ReminderState, now: number): boolean {
  const { reminder, schedule } = state;
  const today = getLocalDay(schedule, now);
  if (reminder.category !== 'medication' || schedule.isPaused || today < schedule.start.day) {
    return false;
  }
  return schedule.kind === 'none'
    ? today === schedule.start.day || computeNextDueAt(state) !== null
    : today <= schedule.endDay;
}
