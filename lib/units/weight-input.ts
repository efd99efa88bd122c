import { isEqual } from 'es-toolkit';

import { formatDecimal } from '@/lib/units/decimal';
import { parseWeightGrams } from '@/lib/units/parse-weight';
import type { ParsedMeasurement, WeightSettings } from '@/lib/units/types';
import { GRAMS_PER_KILOGRAM, toPoundsAndOunces } from '@/lib/units/weight';

/** Serializable form value of a weight field. It keeps the unit that its text was typed in. */
export interface WeightInput extends WeightSettings {
  /** Grams, kilograms or pounds, according to `weightUnit`. */
  text: string;
  ouncesText: string;
  initialGrams: number | null;
}

export function createWeightInput(
  initialGrams: number | null,
  { weightUnit, locale }: WeightSettings,
): WeightInput {
  const blankInput = { weightUnit, locale, initialGrams, text: '', ouncesText: '' };
  if (initialGrams === null) return blankInput;
  if (weightUnit === 'g') return { ...blankInput, text: String(initialGrams) };
  if (weightUnit === 'kg') {
    return { ...blankInput, text: formatDecimal(initialGrams / GRAMS_PER_KILOGRAM, locale) };
  }
  const { pounds, ounces } = toPoundsAndOunces(initialGrams);
  return { ...blankInput, text: String(pounds), ouncesText: formatDecimal(ounces, locale) };
}

function joinPoundsAndOunces({ text, ouncesText }: WeightInput): string {
  if (ouncesText.trim() === '') return text;
  const hasUnit = /[a-z#]/i.test(text);
  return hasUnit ? `${text} ${ouncesText}` : `${text.trim() || '0'} lb ${ouncesText}`;
}

/** Returns grams. Unchanged text returns `initialGrams`, since the displayed ounces are rounded. */
export function parseWeightInput(input: WeightInput): ParsedMeasurement {
  const isUnchanged = isEqual(input, createWeightInput(input.initialGrams, input));
  if (isUnchanged) return { value: input.initialGrams };
  return parseWeightGrams(joinPoundsAndOunces(input), input);
}
