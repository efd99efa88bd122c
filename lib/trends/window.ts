import { type EpochDay, toEpochDay } from '@/lib/reminders/wall-clock';
import type { CalendarDate } from '@/lib/time/calendar';

/** Today and the `dayCount` days before it. Both bounds are inclusive. */
export interface TrendWindow {
  dayCount: number;
  startDay: EpochDay;
  endDay: EpochDay;
}

export function createTrendWindow(today: CalendarDate, dayCount: number): TrendWindow {
  const endDay = toEpochDay(today);
  return { dayCount, startDay: endDay - dayCount, endDay };
}
