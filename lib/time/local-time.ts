// A local time is the epoch milliseconds at which UTC shows the same date and time as the zone.

import { memoize } from 'es-toolkit';
import { IANAZone } from 'luxon';

import { DAY_MS, MINUTE_MS } from '@/constants/durations';

function readOffsetMs(instant: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(instant) * MINUTE_MS;
}

// Luxon calls Intl for every offset, which is slow on Hermes, so one offset per UTC day is cached.
const getDailyOffsetReader = memoize((timeZone: string) =>
  memoize((utcDay: number) => readOffsetMs(utcDay * DAY_MS, timeZone)),
);

function getOffsetMs(instant: number, timeZone: string): number {
  const readDailyOffsetMs = getDailyOffsetReader(timeZone);
  const utcDay = Math.floor(instant / DAY_MS);
  const hasTransition = readDailyOffsetMs(utcDay) !== readDailyOffsetMs(utcDay + 1);
  return hasTransition ? readOffsetMs(instant, timeZone) : readDailyOffsetMs(utcDay);
}

export function toLocalTime(instant: number, timeZone: string): number {
  return instant + getOffsetMs(instant, timeZone);
}

/** A time that DST skips moves forward by the gap. A repeated time takes its first instance. */
export function fromLocalTime(localMs: number, timeZone: string): number {
  const offsetBeforeMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? offsetBeforeMs);
}
