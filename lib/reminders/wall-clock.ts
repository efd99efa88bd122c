import { memoize } from 'es-toolkit';
import { IANAZone } from 'luxon';

import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { type CalendarDate, toIsoString } from '@/lib/time/calendar';

/** A calendar date as days since 1970-01-01, so that date arithmetic is integer arithmetic. */
export type EpochDay = number;

/** An `HH:mm` string. */
export type TimeOfDay = string;

export interface WallClock {
  day: EpochDay;
  /** Milliseconds since 00:00. */
  timeMs: number;
}

function readOffsetMs(instant: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(instant) * MINUTE_MS;
}

// Luxon calls Intl for every offset, which is slow on Hermes, so one offset per UTC day is cached.
const getDailyOffsetReader = memoize((timeZone: string) =>
  memoize((utcDay: EpochDay) => readOffsetMs(utcDay * DAY_MS, timeZone)),
);

function getOffsetMs(instant: number, timeZone: string): number {
  const readDailyOffsetMs = getDailyOffsetReader(timeZone);
  const utcDay = Math.floor(instant / DAY_MS);
  const hasTransition = readDailyOffsetMs(utcDay) !== readDailyOffsetMs(utcDay + 1);
  return hasTransition ? readOffsetMs(instant, timeZone) : readDailyOffsetMs(utcDay);
}

export function toWallClock(instant: number, timeZone: string): WallClock {
  const localMs = instant + getOffsetMs(instant, timeZone);
  const day = Math.floor(localMs / DAY_MS);
  return { day, timeMs: localMs - day * DAY_MS };
}

/** A time that DST skips moves forward by the gap. A repeated time takes its first instance. */
export function toInstant({ day, timeMs }: WallClock, timeZone: string): number {
  const localMs = day * DAY_MS + timeMs;
  const offsetBeforeMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? offsetBeforeMs);
}

export function combineDateAndTime(date: CalendarDate, time: TimeOfDay, timeZone: string): number {
  return toInstant({ day: toEpochDay(date), timeMs: parseTimeOfDay(time) }, timeZone);
}

export function toEpochDay(date: CalendarDate): EpochDay {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(day: EpochDay): CalendarDate {
  return toIsoString(day * DAY_MS).slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(day: EpochDay): number {
  return new Date(day * DAY_MS).getUTCDay() || 7;
}

export function parseTimeOfDay(time: TimeOfDay): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

export function toTimeOfDay(timeMs: number): TimeOfDay {
  return toIsoString(timeMs).slice(11, 16);
}
