import { range } from 'es-toolkit';

import type { GridLine, IndexRange, LineChart, Point } from '@/lib/charts/line-chart';
import { toInstant } from '@/lib/reminders/wall-clock';
import { formatDay, type TrendTextContext } from '@/lib/trends/trend-text';
import type { Trends } from '@/lib/trends/trends';
import type { WeightChange } from '@/lib/trends/weight-flags';
import type { Weight } from '@/lib/trends/weights';
import type { WeightSettings } from '@/lib/units/types';
import { formatWeight, GRAMS_PER_OUNCE } from '@/lib/units/weight';

interface Domain {
  min: number;
  max: number;
}

// Without a minimum span relative to the weight, a change of 10 g would fill the chart's height.
const MIN_SPAN_RATIO = 0.16;
const SPAN_PADDING_RATIO = 1.35;
const MAX_GRID_LINE_COUNT = 4;
const METRIC_STEPS_GRAMS = [5, 10, 20, 25, 50, 100, 200, 250, 500, 1000, 2000, 2500, 5000];
const IMPERIAL_STEPS_GRAMS = [0.2, 0.4, 0.5, 1, 2, 4, 8, 16, 32, 64, 80, 160].map(
  (ounces) => ounces * GRAMS_PER_OUNCE,
);

function computeExtent(values: readonly number[]): Domain {
  return { min: Math.min(...values), max: Math.max(...values) };
}

function normalizeValue(value: number, { min, max }: Domain): number {
  return max === min ? 1 : (value - min) / (max - min);
}

function computeGramsDomain(weights: readonly Weight[]): Domain {
  const { min, max } = computeExtent(weights.map(({ grams }) => grams));
  const center = (min + max) / 2;
  const span = Math.max((max - min) * SPAN_PADDING_RATIO, center * MIN_SPAN_RATIO);
  return { min: Math.max(0, center - span / 2), max: center + span / 2 };
}

function listPoints(weights: readonly Weight[], timeDomain: Domain): Point[] {
  const gramsDomain = computeGramsDomain(weights);
  return weights.map(({ at, grams }) => ({
    x: normalizeValue(at, timeDomain),
    y: normalizeValue(grams, gramsDomain),
  }));
}

/** Places the lines on round values of the user's unit. */
function listGridLines(domain: Domain, units: WeightSettings): GridLine[] {
  const minStep = (domain.max - domain.min) / MAX_GRID_LINE_COUNT;
  const steps = units.weightUnit === 'lbOz' ? IMPERIAL_STEPS_GRAMS : METRIC_STEPS_GRAMS;
  const step = steps.find((candidate) => candidate > minStep) ?? minStep;
  return range(Math.ceil(domain.min / step), Math.floor(domain.max / step) + 1).map((index) => ({
    y: normalizeValue(index * step, domain),
    label: formatWeight(index * step, units),
  }));
}

function findIndexRange(weights: readonly Weight[], { start, end }: WeightChange): IndexRange {
  return {
    startIndex: weights.findIndex(({ at }) => at >= start.at),
    endIndex: weights.findLastIndex(({ at }) => at <= end.at),
  };
}

/** `weights` must not be empty. */
export function buildWeightChart(
  { window, weights, weightFlags }: Pick<Trends, 'window' | 'weights' | 'weightFlags'>,
  context: TrendTextContext,
): LineChart {
  const dayStarts = [window.startDay, window.endDay].map((day) =>
    toInstant({ day, timeMs: 0 }, context.formatter.timeZone),
  );
  return {
    points: listPoints(weights, computeExtent([...dayStarts, ...weights.map(({ at }) => at)])),
    highlights: weightFlags.map((flag) => findIndexRange(weights, flag)),
    gridLines: listGridLines(computeGramsDomain(weights), context.units),
    startLabel: formatDay(window.startDay, context),
    endLabel: formatDay(window.endDay, context),
  };
}

export function listSparklinePoints(weights: readonly Weight[]): Point[] {
  return listPoints(weights, computeExtent(weights.map(({ at }) => at)));
}
