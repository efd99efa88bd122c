import fc from 'fast-check';

import { buildWeights, TEXT_CONTEXT } from '@/dev/testing/trends';
import type { WeightUnit } from '@/lib/api/types';
import { buildWeightChart } from '@/lib/trends/weight-chart';
import { listWeightFlags } from '@/lib/trends/weight-flags';
import { createTrendWindow } from '@/lib/trends/window';

function buildChart(gramsByDaysAgo: Record<number, number>, weightUnit: WeightUnit = 'g') {
  const window = createTrendWindow('2027-01-09', 30);
  const allWeights = buildWeights(gramsByDaysAgo);
  const trends = {
    window,
    weights: allWeights.filter(({ day }) => day >= window.startDay),
    weightFlags: listWeightFlags(allWeights, window.startDay),
  };
  return buildWeightChart(trends, {
    ...TEXT_CONTEXT,
    units: { ...TEXT_CONTEXT.units, weightUnit },
  });
}

const charts = fc
  .tuple(
    fc.array(fc.tuple(fc.nat(30), fc.integer({ min: 100, max: 12_000 })), { minLength: 1 }),
    fc.constantFrom<WeightUnit>('g', 'kg', 'lbOz'),
  )
  .map(([entries, weightUnit]) => buildChart(Object.fromEntries(entries), weightUnit));

it('centers a single weight vertically', () => {
  expect(buildChart({ 0: 2000 }).points).toEqual([{ x: 1, y: 0.5 }]);
});

it('draws a change of 1% nearly flat', () => {
  const heights = buildChart({ 10: 2000, 0: 1980 }).points.map(({ y }) => y);

  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.1);
});

it.each([
  ['g', ['1,800 g', '1,900 g', '2,000 g']],
  ['kg', ['1.8 kg', '1.9 kg', '2 kg']],
  ['lbOz', ['4 lb', '4 lb 4 oz', '4 lb 8 oz']],
] as const)('labels round values in %s', (weightUnit, expectedLabels) => {
  const { gridLines } = buildChart({ 10: 2000, 0: 1750 }, weightUnit);

  expect(gridLines.map(({ label }) => label)).toEqual(expectedLabels);
});

it('highlights the points of a flagged change', () => {
  const { highlights } = buildChart({ 25: 1990, 10: 2000, 5: 1880, 0: 1750 });

  expect(highlights).toEqual([{ startIndex: 1, endIndex: 3 }]);
});

it('highlights from the first point when a flag starts before the window', () => {
  const { highlights } = buildChart({ 60: 2000, 20: 1850, 0: 1800 });

  expect(highlights).toEqual([{ startIndex: 0, endIndex: 1 }]);
});

it('keeps every point inside the chart', () => {
  fc.assert(
    fc.property(charts, ({ points }) => {
      const coordinates = points.flatMap(({ x, y }) => [x, y]);
      expect(coordinates.every((value) => value >= 0 && value <= 1)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('always has two to four grid lines', () => {
  fc.assert(
    fc.property(charts, ({ gridLines }) => {
      expect([2, 3, 4]).toContain(gridLines.length);
    }),
    { seed: 1 },
  );
});
