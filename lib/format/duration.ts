import { DateTime } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { formatCount } from '@/lib/format/text';
import { type CalendarDate, countDaysBetween } from '@/lib/time/calendar';

/** Returns "41 min", "3 h" or "2 days", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** Returns "just now" or "2 h ago". A future `instant` is treated as clock skew. */
export function formatTimeAgo(instant: number, now: number): string {
  const elapsedMs = now - instant;
  return elapsedMs < MINUTE_MS ? 'just now' : `${formatDuration(elapsedMs)} ago`;
}

/** Returns "5 days", "7 weeks", "18 months" or "3 years". */
export function formatAge(birthDate: CalendarDate, today: CalendarDate): string {
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  const birth = DateTime.fromISO(birthDate, { zone: 'utc' });
  const { months } = DateTime.fromISO(today, { zone: 'utc' }).diff(birth, ['months', 'days']);
  if (months >= 24) return formatCount(Math.floor(months / 12), 'year');
  if (months >= 3) return formatCount(months, 'month');
  if (dayCount >= 14) return formatCount(Math.floor(dayCount / 7), 'week');
  return formatCount(dayCount, 'day');
}
