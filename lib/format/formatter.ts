import { memoize, once } from 'es-toolkit';

import { type CalendarDate, countDaysBetween, toCalendarDate } from '@/lib/time/calendar';

export interface FormatterOptions {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  /** Jan 9 */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Jan 9, 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat, Jan 9 */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday, January 9 */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Saturday */
  weekday: { weekday: 'long' },
  /** Sat */
  shortWeekday: { weekday: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export interface Formatter extends FormatterOptions {
  /** Returns "8:00 AM" or "08:00". */
  formatTime(instant: number): string;
  /** Formats an `HH:mm` wall-clock time like `formatTime`. */
  formatTimeOfDay(timeOfDay: string): string;
  /** `style` defaults to `dayMonthYear`. */
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** Returns "Today", "Yesterday", "Tomorrow", "Sat, Jan 9", or "Jan 9, 2026" in another year. */
  formatRelativeDate(date: CalendarDate, now: number): string;
  /** Returns "Tomorrow, 8:00 AM". */
  formatRelativeDateTime(instant: number, now: number): string;
  /** Returns "Jan 9, 2027, 8:00 AM". */
  formatDateTime(instant: number, style?: DateStyle): string;
}

// Constructing an Intl formatter is slow on Hermes, so each is created on first use and retained.
export function createFormatter(options: FormatterOptions): Formatter {
  const { locale, timeZone, uses24HourClock } = options;
  const timeStyle: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  const getTimeFormat = once(() => new Intl.DateTimeFormat(locale, { ...timeStyle, timeZone }));
  const getUtcTimeFormat = once(
    () => new Intl.DateTimeFormat(locale, { ...timeStyle, timeZone: 'UTC' }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  function formatTime(instant: number): string {
    return getTimeFormat().format(instant);
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'dayMonthYear'): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  function formatRelativeDate(date: CalendarDate, now: number): string {
    const today = toCalendarDate(now, timeZone);
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return (
      RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ??
      formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear')
    );
  }

  return {
    ...options,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatTimeOfDay: (timeOfDay) =>
      getUtcTimeFormat().format(Date.parse(`2000-01-01T${timeOfDay}:00Z`)),
    formatRelativeDateTime: (instant, now) =>
      `${formatRelativeDate(toCalendarDate(instant, timeZone), now)}, ${formatTime(instant)}`,
    formatDateTime: (instant, style) =>
      `${formatDate(toCalendarDate(instant, timeZone), style)}, ${formatTime(instant)}`,
  };
}

/** Returns one shared formatter per distinct `options`. */
export const getFormatter: (options: FormatterOptions) => Formatter = memoize(createFormatter, {
  getCacheKey: ({ locale, timeZone, uses24HourClock }) =>
    `${locale} ${timeZone} ${uses24HourClock}`,
});
