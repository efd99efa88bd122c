import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { formatAge, formatTimeAgo } from '@/lib/format/duration';

it.each([
  [-3 * MINUTE_MS, 'just now'],
  [41 * MINUTE_MS, '41 min ago'],
  [47 * HOUR_MS, '47 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('formats %d elapsed milliseconds as %s', (elapsedMs, expected) => {
  expect(formatTimeAgo(0, elapsedMs)).toBe(expected);
});

it.each([
  ['2027-01-08', '1 day'],
  ['2026-11-20', '7 weeks'],
  ['2025-01-10', '23 months'],
  ['2025-01-09', '2 years'],
])('formats the age for birth date %s as %s', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-01-09')).toBe(expected);
});
