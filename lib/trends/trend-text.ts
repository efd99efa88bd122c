import { round } from 'es-toolkit';

import type { Formatter } from '@/lib/format/formatter';
import { formatCount } from '@/lib/format/text';
import { type EpochDay, fromEpochDay } from '@/lib/reminders/wall-clock';
import { computePercentChange, type WeightChange } from '@/lib/trends/weight-flags';
import type { Weight } from '@/lib/trends/weights';
import { formatDecimal } from '@/lib/units/decimal';
import type { UnitSettings } from '@/lib/units/types';
import { formatWeight } from '@/lib/units/weight';

export interface TrendTextContext {
  formatter: Formatter;
  units: UnitSettings;
  today: EpochDay;
}

export const FEEDING_FLAG_TITLE = 'No feeding logged in 24 h';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns "Jan 9", or "Jan 9, 2026" for a day so old that the year is not obvious. */
export function formatDay(day: EpochDay, { formatter, today }: TrendTextContext): string {
  const style = today - day > MAX_DAYS_WITHOUT_YEAR ? 'dayMonthYear' : 'dayMonth';
  return formatter.formatDate(fromEpochDay(day), style);
}

/** Returns the unsigned change, such as "12.5%". */
export function formatPercentChange(change: WeightChange, { formatter }: TrendTextContext): string {
  const percent = round(Math.abs(computePercentChange(change)), 1);
  return `${formatDecimal(percent, formatter.locale)}%`;
}

/** Returns "in 10 days". */
export function describeSpan({ start, end }: WeightChange): string {
  return end.day === start.day ? 'within a day' : `in ${formatCount(end.day - start.day, 'day')}`;
}

/** Returns "12.5% loss in 10 days". */
export function describeChange(change: WeightChange, context: TrendTextContext): string {
  const direction = change.end.grams < change.start.grams ? 'loss' : 'gain';
  return `${formatPercentChange(change, context)} ${direction} ${describeSpan(change)}`;
}

/** Returns "1,750 g on Jan 9", followed by "(vet)" for a weight from a vet record. */
export function describeWeight({ grams, day, source }: Weight, context: TrendTextContext): string {
  const description = `${formatWeight(grams, context.units)} on ${formatDay(day, context)}`;
  return source === 'vet' ? `${description} (vet)` : description;
}

/** Returns "2,000 g on Dec 30 to 1,750 g on Jan 9". */
export function describeEndpoints({ start, end }: WeightChange, context: TrendTextContext): string {
  return `${describeWeight(start, context)} to ${describeWeight(end, context)}`;
}

/** Returns "Down 12.5% since Dec 30" for the first and last of `weights`, or null for under two. */
export function describeOverallChange(
  weights: readonly Weight[],
  context: TrendTextContext,
): string | null {
  const [start] = weights;
  const end = weights.at(-1);
  if (!start || !end || weights.length < 2) return null;
  const startDate = formatDay(start.day, context);
  if (start.grams === end.grams) return `Same as on ${startDate}`;
  const direction = end.grams < start.grams ? 'Down' : 'Up';
  return `${direction} ${formatPercentChange({ start, end }, context)} since ${startDate}`;
}
