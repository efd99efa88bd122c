import { uniq } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { Reminder, Repeat } from '@/lib/api/types';
import {
  type EpochDay,
  getIsoWeekday,
  parseTimeOfDay,
  toEpochDay,
  toInstant,
  toWallClock,
  type WallClock,
} from '@/lib/reminders/wall-clock';

export type ScheduleFields = Pick<Reminder, 'startAt' | 'repeat'> &
  Partial<Pick<Reminder, 'endDate' | 'scheduleEffectiveAt' | 'paused'>>;

/** The parsed fields of a reminder and its household that determine occurrences. */
export interface Schedule {
  timeZone: string;
  startAt: number;
  start: WallClock;
  kind: Repeat['kind'];
  /** `repeat.n` for `everyNDays`, otherwise 1. */
  dayStep: number;
  /** Ascending and never empty. Applies only to `weekly`. */
  weekdays: number[];
  /** The ascending wall-clock times of one day's occurrences. Never empty. */
  timesMs: number[];
  /** Inclusive. `Infinity` without an end date. */
  endDay: EpochDay;
  /** `-Infinity` until the schedule is first changed. */
  effectiveAt: number;
  isPaused: boolean;
}

const MIN_PERIOD_DAYS = { none: 1, daily: 1, monthly: 28, yearly: 365 };

function sortUnique(values: readonly number[]): number[] {
  return uniq(values).sort((left, right) => left - right);
}

export function parseSchedule(fields: ScheduleFields, timeZone: string): Schedule {
  const { kind, n = 1, weekdays = [], timesOfDay = [] } = fields.repeat;
  const startAt = Date.parse(fields.startAt);
  const start = toWallClock(startAt, timeZone);
  const usesTimesOfDay = kind !== 'none' && timesOfDay.length > 0;
  return {
    timeZone,
    startAt,
    start,
    kind,
    dayStep: kind === 'everyNDays' ? n : 1,
    weekdays: weekdays.length > 0 ? sortUnique(weekdays) : [getIsoWeekday(start.day)],
    timesMs: usesTimesOfDay ? sortUnique(timesOfDay.map(parseTimeOfDay)) : [start.timeMs],
    endDay: fields.endDate ? toEpochDay(fields.endDate) : Infinity,
    effectiveAt: fields.scheduleEffectiveAt ? Date.parse(fields.scheduleEffectiveAt) : -Infinity,
    isPaused: fields.paused ?? false,
  };
}

export function getLocalDay({ timeZone }: Pick<Schedule, 'timeZone'>, instant: number): EpochDay {
  return toWallClock(instant, timeZone).day;
}

export function getLocalDayStart({ timeZone }: Pick<Schedule, 'timeZone'>, day: EpochDay): number {
  return toInstant({ day, timeMs: 0 }, timeZone);
}

/** Resolves `timesMs` on `day`, whether or not the repeat selects that day. */
export function listInstantsOn({ timesMs, timeZone }: Schedule, day: EpochDay): number[] {
  return sortUnique(timesMs.map((timeMs) => toInstant({ day, timeMs }, timeZone)));
}

/** Returns the smallest gap between ascending `values` that recur every `period`. */
function getSmallestGap(values: readonly number[], period: number): number {
  const nextCycleStart = Math.min(...values) + period;
  return Math.min(...values.map((value, index) => (values[index + 1] ?? nextCycleStart) - value));
}

function getMinPeriodDays({ kind, dayStep, weekdays }: Schedule): number {
  if (kind === 'everyNDays') return dayStep;
  return kind === 'weekly' ? getSmallestGap(weekdays, 7) : MIN_PERIOD_DAYS[kind];
}

/** Returns the shortest wall-clock time between two consecutive occurrences. */
export function getShortestIntervalMs(schedule: Schedule): number {
  return getSmallestGap(schedule.timesMs, getMinPeriodDays(schedule) * DAY_MS);
}
