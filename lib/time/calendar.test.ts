import { HOUR_MS } from '@/constants/durations';
import { addDays, getDayRange, groupByDay } from '@/lib/time/calendar';

it('groups instants on either side of local midnight into two days', () => {
  const instants = ['2027-03-29T00:30:00+02:00', '2027-03-28T23:30:00+02:00'];

  const groups = groupByDay(instants, Date.parse, 'Europe/Berlin');

  expect(groups.map(({ date }) => date)).toEqual(['2027-03-29', '2027-03-28']);
});

it('returns a 23-hour range for the day on which DST starts', () => {
  const { from, to } = getDayRange('2027-03-28', 'Europe/Berlin');

  expect(to - from).toBe(23 * HOUR_MS);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
