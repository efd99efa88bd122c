import { compact, uniq } from 'es-toolkit';

import { parseWeightGrams } from '@/lib/units/parse-weight';
import { parseTemperatureCelsius } from '@/lib/units/temperature';
import type { UnitSettings } from '@/lib/units/types';
import { parseFrequency } from '@/lib/vet-records/frequency';
import { parseRate, type RateName } from '@/lib/vet-records/vitals';

const BARE_NUMBER_PATTERN = /^[\d.,]+$/;
// Both patterns match whole tokens only, so that a misread "l.847 kg" or "21O" yields no number.
const WEIGHT_PATTERN =
  /(?<![^\s:(=])\.?\d[\d.,]*(?: \d{3})? ?(?:(?:lbs?|pounds?)(?:\.?,? ?[\d.]+ ?oz)?|kgs?|g|grams|oz)\b(?!\/)/gi;
const NUMBER_PATTERN = /(?<![^\s:(=])\d+(?:[.,]\d+)?(?=°?(?:c|f|[br]pm|\/min)?[.,;)]?(?:\s|$))/gi;

/** Lists the valid weights in `text`. A number without a unit yields one for each possible unit. */
export function listPossibleWeights(
  text: string,
  settings: UnitSettings,
): { text: string; grams: number }[] {
  const weightTexts = BARE_NUMBER_PATTERN.test(text)
    ? ['g', 'kg', 'lb'].map((unit) => `${text} ${unit}`)
    : (text.match(WEIGHT_PATTERN) ?? []);
  return weightTexts.flatMap((weightText) => {
    const grams = parseWeightGrams(weightText, settings).value;
    return grams === null ? [] : [{ text: weightText, grams }];
  });
}

/** Lists the valid temperatures in Celsius. The two units' valid ranges do not overlap. */
export function listPossibleTemperatures(text: string, settings: UnitSettings): number[] {
  const degreeTexts = (text.match(NUMBER_PATTERN) ?? []).flatMap((degrees) => [
    `${degrees} C`,
    `${degrees} F`,
  ]);
  return uniq(
    compact(degreeTexts.map((degrees) => parseTemperatureCelsius(degrees, settings).value)),
  );
}

export function listPossibleRates(text: string, name: RateName): number[] {
  return uniq(
    compact((text.match(NUMBER_PATTERN) ?? []).map((rate) => parseRate(name, rate).value)),
  );
}

/**
 * Splits "Give 0.5 ml by mouth twice daily" where its frequency starts. Directions without one
 * plain frequency stay whole, so that a condition or a second dose is never cut off.
 */
export function splitDirections(text: string): { dose: string; frequency: string } {
  const index = parseFrequency(text)?.index ?? 0;
  return {
    dose: (text.slice(0, index) || text).replace(/^give |[ ,(]+$/gi, ''),
    frequency: text.slice(index),
  };
}
