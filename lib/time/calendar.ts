import { DAY_MS } from '@/constants/durations';
import { fromLocalTime, toLocalTime } from '@/lib/time/local-time';

/** A `YYYY-MM-DD` string. It has no time zone and sorts chronologically. */
export type CalendarDate = string;

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}

export function toCalendarDate(instant: number, timeZone: string): CalendarDate {
  const localMs = toLocalTime(instant, timeZone);
  if (Number.isNaN(localMs)) {
    throw new RangeError(`Cannot convert instant ${instant} in timeZone ${timeZone}`);
  }
  return toIsoString(localMs).slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getDayStart(date: CalendarDate, timeZone: string): number {
  return fromLocalTime(Date.parse(date), timeZone);
}

export function getDayRange(date: CalendarDate, timeZone: string): TimeRange {
  return { from: getDayStart(date, timeZone), to: getDayStart(addDays(date, 1), timeZone) };
}

export interface DayGroup<Item> {
  date: CalendarDate;
  items: Item[];
}

/** Groups `sortedItems` (either direction) by day, with one time zone conversion per day. */
export function groupByDay<Item>(
  sortedItems: readonly Item[],
  getInstant: (item: Item) => number,
  timeZone: string,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  let range: TimeRange = { from: 0, to: 0 };
  let items: Item[] = [];
  for (const item of sortedItems) {
    const instant = getInstant(item);
    if (instant < range.from || instant >= range.to) {
      const date = toCalendarDate(instant, timeZone);
      range = getDayRange(date, timeZone);
      items = [];
      groups.push({ date, items });
    }
    items.push(item);
  }
  return groups;
}
