import { LIMITS } from '@/lib/api/generated/limits';
import { normalizeNumericText, parseDecimal, parseGroupedDecimal } from '@/lib/units/decimal';
import type { ParsedMeasurement, WeightSettings } from '@/lib/units/types';
import {
  formatWeight,
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  OUNCES_PER_POUND,
} from '@/lib/units/weight';

const { minimum: MIN_GRAMS, maximum: MAX_GRAMS } = LIMITS.WeightData.weightGrams;

const GRAMS = { pattern: /^(g|gr|gms?|gram(me?)?s?)$/, grams: 1 };
const KILOGRAMS = { pattern: /^(kgs?|kilos?|kilogram(me?)?s?)$/, grams: GRAMS_PER_KILOGRAM };
const POUNDS = { pattern: /^(lbs?|pounds?|#)$/, grams: GRAMS_PER_POUND };
const OUNCES = { pattern: /^(ozs?|ounces?)$/, grams: GRAMS_PER_OUNCE };
const DEFAULT_UNITS = { g: GRAMS, kg: KILOGRAMS, lbOz: POUNDS };

// Amount, unit, second amount and second unit, as in "4 lbs., 6 oz".
const WEIGHT_PATTERN = /^([\d.,'/ ]+)(?:([a-z#]+)\.?(?:,| and)?(?:([\d.,/ ]+)([a-z]+)?\.?)?)?$/;

const NOT_A_WEIGHT = { value: null, error: 'Enter the weight as a number.' };

type MassUnit = typeof GRAMS;

function findUnit(name: string): MassUnit | undefined {
  return [GRAMS, KILOGRAMS, POUNDS, OUNCES].find(({ pattern }) => pattern.test(name));
}

function addOunces(pounds: number, ouncesText: string, unitName = 'oz'): ParsedMeasurement {
  const ounces = parseDecimal(ouncesText);
  if (ounces === null || findUnit(unitName) !== OUNCES) return NOT_A_WEIGHT;
  if (ounces > 0 && !Number.isInteger(pounds)) {
    return { value: null, error: 'Use whole pounds with ounces, or leave the ounces empty.' };
  }
  if (pounds > 0 && ounces >= OUNCES_PER_POUND) {
    return { value: null, error: 'Enter fewer than 16 ounces. 16 ounces make a pound.' };
  }
  return { value: pounds * GRAMS_PER_POUND + ounces * GRAMS_PER_OUNCE };
}

function addGrams(kilograms: number, gramsText: string, unitName?: string): ParsedMeasurement {
  // "1 kg 75" could mean 1,075 g or 1,750 g, so an omitted unit requires three digits.
  const isGrams = unitName ? findUnit(unitName) === GRAMS : gramsText.length === 3;
  if (!isGrams || !/^\d{1,3}$/.test(gramsText) || !Number.isInteger(kilograms)) {
    return { value: null, error: 'Enter the weight as one number, in kilograms or in grams.' };
  }
  return { value: kilograms * GRAMS_PER_KILOGRAM + Number(gramsText) };
}

function convertToGrams(text: string, defaultUnit: MassUnit): ParsedMeasurement {
  const [, amountText = '', unitName, remainderText, remainderUnitName] =
    WEIGHT_PATTERN.exec(text) ?? [];
  const unit = unitName ? findUnit(unitName) : defaultUnit;
  const amount = (unit === GRAMS ? parseGroupedDecimal : parseDecimal)(amountText.trim());
  if (!unit || amount === null) return NOT_A_WEIGHT;
  if (!remainderText) return { value: amount * unit.grams };
  if (unit === POUNDS) return addOunces(amount, remainderText.trim(), remainderUnitName);
  if (unit === KILOGRAMS) return addGrams(amount, remainderText.trim(), remainderUnitName);
  return NOT_A_WEIGHT;
}

function isInRange(grams: number): boolean {
  return grams >= MIN_GRAMS && grams <= MAX_GRAMS;
}

/** Imperial limits round inward to whole ounces, so that each displayed limit is itself valid. */
function getDisplayedLimits({ weightUnit }: WeightSettings): number[] {
  if (weightUnit !== 'lbOz') return [MIN_GRAMS, MAX_GRAMS];
  return [
    Math.ceil(MIN_GRAMS / GRAMS_PER_OUNCE) * GRAMS_PER_OUNCE,
    Math.floor(MAX_GRAMS / GRAMS_PER_OUNCE) * GRAMS_PER_OUNCE,
  ];
}

function buildRangeMessage(grams: number, settings: WeightSettings): string {
  const limits = getDisplayedLimits(settings).map((limit) => formatWeight(limit, settings));
  const message = `Enter a weight between ${limits.join(' and ')}.`;
  if (settings.weightUnit === 'lbOz') return message;
  // Kilograms typed as grams, or grams typed as kilograms.
  const suggestedGrams = [grams * GRAMS_PER_KILOGRAM, grams / GRAMS_PER_KILOGRAM]
    .map(Math.round)
    .find(isInRange);
  if (suggestedGrams === undefined) return message;
  return `${message} Did you mean ${formatWeight(suggestedGrams, settings)}?`;
}

/** Parses `text` to whole grams. A unit in `text` overrides `settings.weightUnit`. */
export function parseWeightGrams(text: string, settings: WeightSettings): ParsedMeasurement {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };
  const converted = convertToGrams(normalizedText, DEFAULT_UNITS[settings.weightUnit]);
  if (converted.value === null) return converted;
  const grams = Math.round(converted.value);
  if (isInRange(grams)) return { value: grams };
  return { value: null, error: buildRangeMessage(converted.value, settings) };
}
