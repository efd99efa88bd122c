import { compact, maxBy, minBy, orderBy } from 'es-toolkit';

import type { EpochDay } from '@/lib/reminders/wall-clock';
import type { Weight } from '@/lib/trends/weights';

export interface WeightChange {
  start: Weight;
  end: Weight;
}

export interface WeightFlag extends WeightChange {
  kind: 'rapidLoss' | 'gradualLoss' | 'rapidGain';
}

/** The longest time between the two weights of a flag, in calendar days. */
export const MAX_SPAN_DAYS = { rapidLoss: 14, gradualLoss: 90, rapidGain: 14 };

const THRESHOLD_PERCENT = 10;

/** How long after the latest weighing a flag is current. */
const LIFETIME_DAYS = { rapidLoss: 14, gradualLoss: 14, rapidGain: 3 };

/** A gradual loss within this many percentage points of a rapid loss only repeats it. */
const REDUNDANCY_MARGIN_PERCENT = 2;

export function computePercentChange({ start, end }: WeightChange): number {
  return ((end.grams - start.grams) * 100) / start.grams;
}

function computeMagnitude(change: WeightChange): number {
  return Math.abs(computePercentChange(change));
}

function hasOverlap(first: WeightChange, second: WeightChange): boolean {
  return first.start.at < second.end.at && second.start.at < first.end.at;
}

/** Compares the last of `weights` with the highest or lowest one in the span of `kind`. */
function findFlag(kind: WeightFlag['kind'], weights: readonly Weight[]): WeightFlag | undefined {
  const end = weights.at(-1);
  if (!end) return undefined;
  // Newest first, so that equal weights give the shortest span.
  const candidates = weights.filter(({ day }) => end.day - day <= MAX_SPAN_DAYS[kind]).reverse();
  const findExtreme = kind === 'rapidGain' ? minBy : maxBy;
  const start = findExtreme(candidates, ({ grams }) => grams) ?? end;
  const isFlagged = Math.abs(end.grams - start.grams) * 100 >= start.grams * THRESHOLD_PERCENT;
  return isFlagged ? { kind, start, end } : undefined;
}

/** Of overlapping changes, returns only the largest. */
function listRapidFlags(
  kind: 'rapidLoss' | 'rapidGain',
  weights: readonly Weight[],
  startDay: EpochDay,
): WeightFlag[] {
  const candidates = compact(
    weights.map(({ day }, index) => day >= startDay && findFlag(kind, weights.slice(0, index + 1))),
  );
  const flags: WeightFlag[] = [];
  for (const candidate of orderBy(candidates, [computeMagnitude], ['desc'])) {
    if (!flags.some((flag) => hasOverlap(flag, candidate))) flags.push(candidate);
  }
  return flags;
}

function isRedundant(gradualLoss: WeightFlag, rapidLosses: readonly WeightFlag[]): boolean {
  return rapidLosses.some(
    (rapidLoss) =>
      hasOverlap(rapidLoss, gradualLoss) &&
      computeMagnitude(gradualLoss) - computeMagnitude(rapidLoss) < REDUNDANCY_MARGIN_PERCENT,
  );
}

/** Lists the flagged changes that end on or after `startDay`, newest first. */
export function listWeightFlags(weights: readonly Weight[], startDay: EpochDay): WeightFlag[] {
  const losses = listRapidFlags('rapidLoss', weights, startDay);
  const gradualLoss = findFlag('gradualLoss', weights);
  if (gradualLoss && gradualLoss.end.day >= startDay && !isRedundant(gradualLoss, losses)) {
    losses.push(gradualLoss);
  }
  const gains = listRapidFlags('rapidGain', weights, startDay);
  return orderBy([...losses, ...gains], [(flag) => flag.end.at], ['desc']);
}

/** Returns the most serious flag that the latest weight raises, unless it has expired. */
export function findCurrentWeightFlag(
  weights: readonly Weight[],
  today: EpochDay,
): WeightFlag | undefined {
  const flag =
    findFlag('rapidLoss', weights) ??
    findFlag('gradualLoss', weights) ??
    findFlag('rapidGain', weights);
  return flag && today - flag.end.day <= LIFETIME_DAYS[flag.kind] ? flag : undefined;
}
