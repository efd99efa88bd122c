import { buildWeights, TEXT_CONTEXT, TODAY } from '@/dev/testing/trends';
import { describeOverallChange, formatDay } from '@/lib/trends/trend-text';

it.each<[Record<number, number>, string | null]>([
  [{}, null],
  [{ 0: 2000 }, null],
  [{ 10: 2000, 5: 2200, 0: 1950 }, 'Down 2.5% since Dec 30'],
  [{ 10: 2000, 0: 2100 }, 'Up 5% since Dec 30'],
  [{ 10: 2000, 5: 1700, 0: 2000 }, 'Same as on Dec 30'],
])('describes the overall change of %j as %s', (gramsByDaysAgo, expectedText) => {
  expect(describeOverallChange(buildWeights(gramsByDaysAgo), TEXT_CONTEXT)).toBe(expectedText);
});

it('includes the year of an old day', () => {
  expect(formatDay(TODAY - 365, TEXT_CONTEXT)).toBe('Jan 9, 2026');
});
