import { maxBy, uniq } from 'es-toolkit';
import { array, number, object, type ObjectSchema, string } from 'yup';

import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Reminder, Repeat } from '@/lib/api/types';
import { findNextOccurrence } from '@/lib/reminders/recurrence';
import { parseSchedule, type ScheduleFields } from '@/lib/reminders/schedule';
import {
  combineDateAndTime,
  fromEpochDay,
  parseTimeOfDay,
  type TimeOfDay,
  toTimeOfDay,
} from '@/lib/reminders/wall-clock';
import { type CalendarDate, toIsoString } from '@/lib/time/calendar';

export interface ScheduleFormValues {
  kind: Repeat['kind'];
  /** The typed text of `repeat.n`. */
  dayStep: string;
  weekdays: number[];
  startDate: CalendarDate;
  /** In the order entered. A reminder that does not repeat uses only the first. */
  times: TimeOfDay[];
  /** The index, in the sorted `times`, of the first occurrence on `startDate`. */
  firstTimeIndex: number;
  endDate: CalendarDate | null;
}

export const MAX_TIMES_PER_DAY = LIMITS.Repeat.timesOfDay.maxItems;

const MAX_DAY_STEP = LIMITS.Repeat.n.maximum;
const DEFAULT_DAY_STEP = 2;

export function listSortedTimes({
  kind,
  times,
}: Pick<ScheduleFormValues, 'kind' | 'times'>): TimeOfDay[] {
  return kind === 'none' ? times.slice(0, 1) : [...times].sort();
}

export function toScheduleFields(
  values: ScheduleFormValues,
  timeZone: string,
): Pick<Reminder, 'startAt' | 'repeat' | 'endDate'> {
  const { kind } = values;
  const times = listSortedTimes(values);
  const firstTime = times[values.firstTimeIndex] ?? times[0] ?? '00:00';
  return {
    startAt: toIsoString(combineDateAndTime(values.startDate, firstTime, timeZone)),
    repeat: {
      kind,
      ...(kind === 'everyNDays' && { n: Number(values.dayStep) }),
      ...(kind === 'weekly' && { weekdays: [...values.weekdays].sort() }),
      ...(times.length > 1 && { timesOfDay: times }),
    },
    endDate: kind === 'none' ? null : values.endDate,
  };
}

export function toScheduleFormValues(fields: ScheduleFields, timeZone: string): ScheduleFormValues {
  const { kind, start, timesMs, weekdays } = parseSchedule(fields, timeZone);
  const firstTimeIndex = timesMs.findIndex((timeMs) => timeMs >= start.timeMs);
  const startsNextDay = firstTimeIndex < 0;
  return {
    kind,
    dayStep: String(fields.repeat.n ?? DEFAULT_DAY_STEP),
    weekdays,
    startDate: fromEpochDay(startsNextDay ? start.day + 1 : start.day),
    times: timesMs.map(toTimeOfDay),
    firstTimeIndex: startsNextDay ? 0 : firstTimeIndex,
    endDate: fields.endDate ?? null,
  };
}

/** Returns the full hour nearest to the middle of the longest gap between `times`. */
export function suggestAdditionalTime(times: readonly TimeOfDay[]): TimeOfDay {
  const timesMs = [...times].sort().map(parseTimeOfDay);
  const gaps = timesMs.map((from, index) => ({
    from,
    to: timesMs[index + 1] ?? Math.min(...timesMs) + DAY_MS,
  }));
  const { from, to } = maxBy(gaps, (gap) => gap.to - gap.from) ?? { from: 0, to: DAY_MS };
  return toTimeOfDay(Math.round((from + to) / 2 / HOUR_MS) * HOUR_MS);
}

function isValidDayStep(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_DAY_STEP;
}

function hasWeeklyOccurrence(values: ScheduleFormValues): boolean {
  // The selected dates are the same in every time zone.
  return findNextOccurrence(parseSchedule(toScheduleFields(values, 'UTC'), 'UTC')) !== null;
}

export const scheduleFormSchema: ObjectSchema<ScheduleFormValues> = object({
  kind: string<Repeat['kind']>().required(),
  dayStep: string()
    .trim()
    .defined()
    .when('kind', {
      is: 'everyNDays',
      then: (schema) =>
        schema.test('range', `Enter a whole number from 1 to ${MAX_DAY_STEP}.`, isValidDayStep),
    }),
  weekdays: array(number().required())
    .required()
    .when('kind', { is: 'weekly', then: (schema) => schema.min(1, 'Choose at least one day.') }),
  startDate: string().required(),
  times: array(string().required())
    .required()
    .test(
      'unique',
      'Two of the times are the same.',
      (times, { parent: values }) => values.kind === 'none' || uniq(times).length === times.length,
    ),
  firstTimeIndex: number().required(),
  endDate: string()
    .nullable()
    .defined()
    .test('range', (endDate, { parent: values, createError }) => {
      if (endDate === null || values.kind === 'none') return true;
      if (endDate < values.startDate)
        return createError({ message: 'The end date is before the start date.' });
      if (values.kind !== 'weekly' || hasWeeklyOccurrence(values)) return true;
      return createError({ message: 'None of the chosen days falls between these dates.' });
    }),
});

export function isValidSchedule(values: ScheduleFormValues): boolean {
  return scheduleFormSchema.isValidSync(values);
}
