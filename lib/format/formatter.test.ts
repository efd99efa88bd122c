import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildFormatter } from '@/dev/testing/factories';

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'does not shift a calendar date in %s',
  (timeZone) => {
    expect(buildFormatter({ locale: 'en-GB', timeZone }).formatDate('2024-03-01')).toBe(
      '1 Mar 2024',
    );
  },
);

it.each([
  [true, /^18:05$/],
  [false, /^6:05\sPM$/],
])('formats a time with uses24HourClock %s', (uses24HourClock, expected) => {
  expect(buildFormatter({ uses24HourClock }).formatTime(Date.parse('2027-01-09T17:05Z'))).toMatch(
    expected,
  );
});

it.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-12', 'Tue, Jan 12'],
  ['2026-12-24', 'Dec 24, 2026'],
])('formats %s relative to today as %s', (date, expected) => {
  expect(buildFormatter().formatRelativeDate(date, DEFAULT_NOW)).toBe(expected);
});
