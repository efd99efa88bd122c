import { round } from 'es-toolkit';

import { formatDecimal } from '@/lib/units/decimal';
import type { WeightSettings } from '@/lib/units/types';

export const GRAMS_PER_KILOGRAM = 1000;
export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;
export const GRAMS_PER_POUND = GRAMS_PER_OUNCE * OUNCES_PER_POUND;

/** Rounds to 0.1 oz before splitting, so that `ounces` is never 16. */
export function toPoundsAndOunces(grams: number): { pounds: number; ounces: number } {
  const totalOunces = round(grams / GRAMS_PER_OUNCE, 1);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: round(totalOunces % OUNCES_PER_POUND, 1),
  };
}

function formatPoundsAndOunces(grams: number, locale: string): string {
  const { pounds, ounces } = toPoundsAndOunces(grams);
  const poundsText = `${formatDecimal(pounds, locale)} lb`;
  const ouncesText = `${formatDecimal(ounces, locale)} oz`;
  if (pounds === 0) return ouncesText;
  return ounces === 0 ? poundsText : `${poundsText} ${ouncesText}`;
}

/** Formats non-negative `grams` as "1,034 g", "1.034 kg" or "2 lb 4.5 oz". */
export function formatWeight(grams: number, { weightUnit, locale }: WeightSettings): string {
  switch (weightUnit) {
    case 'g':
      return `${formatDecimal(grams, locale)} g`;
    case 'kg':
      return `${formatDecimal(grams / GRAMS_PER_KILOGRAM, locale)} kg`;
    case 'lbOz':
      return formatPoundsAndOunces(grams, locale);
  }
}
