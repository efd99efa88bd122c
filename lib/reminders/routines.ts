import type { Reminder, Repeat } from '@/lib/api/types';
import { findNextOccurrence } from '@/lib/reminders/recurrence';
import { parseSchedule } from '@/lib/reminders/schedule';
import { combineDateAndTime, type TimeOfDay } from '@/lib/reminders/wall-clock';
import { addDays, toCalendarDate, toIsoString } from '@/lib/time/calendar';

export interface RoutineTemplate extends Pick<Reminder, 'title' | 'category' | 'repeat'> {
  time: TimeOfDay;
  /** Days from today to the earliest first occurrence. */
  startDayOffset?: number;
}

export interface RoutineGroup {
  title: string;
  templates: RoutineTemplate[];
}

const DAILY: Repeat = { kind: 'daily' };
const YEARLY: Repeat = { kind: 'yearly' };

export const ROUTINE_GROUPS: RoutineGroup[] = [
  {
    title: 'Every day',
    templates: [
      { title: 'Breakfast', category: 'meal', repeat: DAILY, time: '08:00' },
      { title: 'Fresh hay and water', category: 'other', repeat: DAILY, time: '08:00' },
      { title: 'Evening greens', category: 'meal', repeat: DAILY, time: '18:00' },
      { title: 'Clean the litter box', category: 'cleaning', repeat: DAILY, time: '19:00' },
    ],
  },
  {
    title: 'Every week',
    templates: [
      {
        title: 'Brush coat',
        category: 'grooming',
        repeat: { kind: 'weekly', weekdays: [3, 7] },
        time: '19:00',
      },
      {
        title: 'Clean the enclosure',
        category: 'cleaning',
        repeat: { kind: 'weekly', weekdays: [6] },
        time: '10:00',
      },
      {
        title: 'Weigh-in',
        category: 'other',
        repeat: { kind: 'weekly', weekdays: [7] },
        time: '10:00',
      },
    ],
  },
  {
    title: 'Less often',
    templates: [
      {
        title: 'Trim nails',
        category: 'grooming',
        repeat: { kind: 'everyNDays', n: 42 },
        time: '10:00',
        startDayOffset: 7,
      },
      {
        title: 'Yearly checkup',
        category: 'checkup',
        repeat: YEARLY,
        time: '09:00',
        startDayOffset: 30,
      },
      {
        title: 'Vaccination',
        category: 'checkup',
        repeat: YEARLY,
        time: '09:00',
        startDayOffset: 30,
      },
    ],
  },
];

export const ROUTINE_TEMPLATES = ROUTINE_GROUPS.flatMap((group) => group.templates);

/** Starts at the first occurrence after `now`, so that a new routine is never already late. */
export function buildRoutineFields(
  { time, startDayOffset = 0, ...fields }: RoutineTemplate,
  now: number,
  timeZone: string,
): Pick<Reminder, 'title' | 'category' | 'repeat' | 'startAt'> {
  const startDate = addDays(toCalendarDate(now, timeZone), startDayOffset);
  const earliest = combineDateAndTime(startDate, time, timeZone);
  const schedule = parseSchedule(
    { repeat: fields.repeat, startAt: toIsoString(earliest) },
    timeZone,
  );
  return { ...fields, startAt: toIsoString(findNextOccurrence(schedule, now) ?? earliest) };
}

/** Returns those of `rabbitIds` that have no reminder with the template's title yet. */
export function listRabbitsWithoutRoutine(
  template: RoutineTemplate,
  rabbitIds: readonly string[],
  reminders: readonly Reminder[],
): string[] {
  const coveredIds = reminders
    .filter((reminder) => reminder.title.toLowerCase() === template.title.toLowerCase())
    .flatMap((reminder) => reminder.rabbitIds);
  return rabbitIds.filter((rabbitId) => !coveredIds.includes(rabbitId));
}
