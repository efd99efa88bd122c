import { DAY_MS } from '@/constants/durations';
import { type CalendarDate, toIsoString } from '@/lib/time/calendar';
import { fromLocalTime, toLocalTime } from '@/lib/time/local-time';

/** A calendar date as days since 1970-01-01, so that date arithmetic is integer arithmetic. */
export type EpochDay = number;

/** An `HH:mm` string. */
export type TimeOfDay = string;

export interface WallClock {
  day: EpochDay;
  /** Milliseconds since 00:00. */
  timeMs: number;
}

export function toWallClock(instant: number, timeZone: string): WallClock {
  const localMs = toLocalTime(instant, timeZone);
  const day = Math.floor(localMs / DAY_MS);
  return { day, timeMs: localMs - day * DAY_MS };
}

export function toInstant({ day, timeMs }: WallClock, timeZone: string): number {
  return fromLocalTime(day * DAY_MS + timeMs, timeZone);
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
