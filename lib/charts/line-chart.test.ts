import { range } from 'es-toolkit';

import { computeChartLayout, findNearestIndex, type LineChart } from '@/lib/charts/line-chart';

const BOUNDS = { left: 10, top: 0, right: 310, bottom: 100 };
const CHART: LineChart = {
  points: [
    { x: 0, y: 1 },
    { x: 0.5, y: 0.8 },
    { x: 1, y: 0 },
  ],
  highlights: [{ startIndex: 1, endIndex: 2 }],
  gridLines: [],
  startLabel: 'Dec 10',
  endLabel: 'Jan 9',
};

it('scales the line to the bounds, with higher values nearer the top', () => {
  expect(computeChartLayout(CHART, BOUNDS).linePath).toBe('M10.0 0.0L160.0 20.0L310.0 100.0');
});

it('builds a path for each highlight', () => {
  expect(computeChartLayout(CHART, BOUNDS).highlightPaths).toEqual(['M160.0 20.0L310.0 100.0']);
});

it.each([
  [1, true],
  [31, true],
  [1000, false],
])('with %i points, sets showsMarkers to %s', (pointCount, expected) => {
  const points = range(pointCount).map((index) => ({ x: index / pointCount, y: 0.5 }));

  expect(computeChartLayout({ ...CHART, points }, BOUNDS).showsMarkers).toBe(expected);
});

it.each([
  [-5, 0],
  [0.7, 1],
  [5, 2],
])('finds the point nearest to x = %d at index %i', (x, expectedIndex) => {
  expect(findNearestIndex(CHART.points, x)).toBe(expectedIndex);
});
