import { array, type InferType, mixed, object } from 'yup';

import type { Reminder, Repeat } from '@/lib/api/types';
import { findNextOccurrence } from '@/lib/reminders/recurrence';
import { reminderFormSchema } from '@/lib/reminders/reminder-form';
import { parseSchedule } from '@/lib/reminders/schedule';
import { combineDateAndTime, type TimeOfDay } from '@/lib/reminders/wall-clock';
import { addDays, type CalendarDate, toIsoString } from '@/lib/time/calendar';

export type RoutineFrequency = 'daily' | 'weekly' | 'occasional';

/** A reminder template with the user's adjustments. */
export interface Routine extends Pick<Reminder, 'title' | 'category' | 'repeat'> {
  frequency: RoutineFrequency;
  time: TimeOfDay;
  startDate: CalendarDate;
  isSelected: boolean;
}

export const routinesFormSchema = object({
  routines: array(mixed<Routine>().required())
    .required()
    .test('selection', 'Choose at least one reminder.', (routines) =>
      routines.some((routine) => routine.isSelected),
    ),
}).concat(reminderFormSchema.pick(['rabbitIds']));

export type RoutinesFormValues = InferType<typeof routinesFormSchema>;

function buildWeeklyRepeat(...weekdays: number[]): Repeat {
  return { kind: 'weekly', weekdays };
}

/** The occasional routines start unselected, because only the user knows their next date. */
export function listDefaultRoutines(today: CalendarDate): Routine[] {
  const daily = {
    frequency: 'daily',
    repeat: { kind: 'daily' },
    startDate: today,
    isSelected: true,
  } as const;
  const weekly = {
    frequency: 'weekly',
    time: '10:00',
    startDate: today,
    isSelected: true,
  } as const;
  const occasional = {
    frequency: 'occasional',
    time: '10:00',
    startDate: addDays(today, 14),
    isSelected: false,
  } as const;
  return [
    { ...daily, title: 'Breakfast', category: 'meal', time: '08:00' },
    { ...daily, title: 'Fresh hay and water', category: 'other', time: '08:00' },
    { ...daily, title: 'Evening greens', category: 'meal', time: '18:00' },
    { ...daily, title: 'Clean the litter box', category: 'cleaning', time: '19:00' },
    { ...weekly, title: 'Brush coat', category: 'grooming', repeat: buildWeeklyRepeat(3, 7) },
    { ...weekly, title: 'Clean the pen', category: 'cleaning', repeat: buildWeeklyRepeat(6) },
    { ...weekly, title: 'Weigh-in', category: 'other', repeat: buildWeeklyRepeat(7) },
    {
      ...occasional,
      title: 'Trim nails',
      category: 'grooming',
      repeat: { kind: 'everyNDays', n: 42 },
    },
    { ...occasional, title: 'Yearly checkup', category: 'checkup', repeat: { kind: 'yearly' } },
    { ...occasional, title: 'Vaccination', category: 'checkup', repeat: { kind: 'yearly' } },
  ];
}

/** A daily or weekly routine starts after `now`, so that it is not already late when it is added. */
export function getRoutineStartAt(
  { frequency, repeat, startDate, time }: Routine,
  now: number,
  timeZone: string,
): string {
  const earliest = combineDateAndTime(startDate, time, timeZone);
  if (frequency === 'occasional') return toIsoString(earliest);
  const schedule = parseSchedule({ repeat, startAt: toIsoString(earliest) }, timeZone);
  return toIsoString(findNextOccurrence(schedule, now) ?? earliest);
}

/** Returns those of `rabbitIds` that have no reminder with the routine's title yet. */
export function listRabbitsWithoutRoutine(
  routine: Routine,
  rabbitIds: readonly string[],
  reminders: readonly Reminder[],
): string[] {
  const coveredIds = reminders
    .filter((reminder) => reminder.title.toLowerCase() === routine.title.toLowerCase())
    .flatMap((reminder) => reminder.rabbitIds);
  return rabbitIds.filter((rabbitId) => !coveredIds.includes(rabbitId));
}

/** Returns one reminder for each selected routine that some selected rabbit lacks. */
export function buildRoutineReminders(
  { routines, rabbitIds }: RoutinesFormValues,
  existingReminders: readonly Reminder[],
  now: number,
  timeZone: string,
): Pick<Reminder, 'title' | 'category' | 'repeat' | 'startAt' | 'rabbitIds'>[] {
  return routines
    .filter((routine) => routine.isSelected)
    .map((routine) => ({
      title: routine.title,
      category: routine.category,
      repeat: routine.repeat,
      startAt: getRoutineStartAt(routine, now, timeZone),
      rabbitIds: listRabbitsWithoutRoutine(routine, rabbitIds, existingReminders),
    }))
    .filter((reminder) => reminder.rabbitIds.length > 0);
}
