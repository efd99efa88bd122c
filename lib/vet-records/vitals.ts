import { LIMITS } from '@/lib/api/generated/limits';
import type { Vitals } from '@/lib/api/types';
import { normalizeNumericText } from '@/lib/units/decimal';
import { formatTemperature } from '@/lib/units/temperature';
import type { ParsedMeasurement, UnitSettings } from '@/lib/units/types';
import { formatWeight } from '@/lib/units/weight';

export type VitalName = keyof Vitals;
export type RateName = 'heartRate' | 'respRate';

export const VITAL_LABELS: Record<VitalName, string> = {
  weightGrams: 'Weight',
  tempC: 'Temperature',
  heartRate: 'Heart rate',
  respRate: 'Breathing rate',
};

const VITAL_NAMES = Object.keys(VITAL_LABELS) as VitalName[];

const USUAL_RANGES: Partial<Record<VitalName, { minimum: number; maximum: number }>> = {
  tempC: { minimum: 38.5, maximum: 40 },
  heartRate: { minimum: 130, maximum: 325 },
  respRate: { minimum: 30, maximum: 60 },
};

export function listRecordedVitals(vitals: Vitals): { name: VitalName; value: number }[] {
  return VITAL_NAMES.flatMap((name) => {
    const value = vitals[name];
    return value ? [{ name, value }] : [];
  });
}

export function formatVital(name: VitalName, value: number, settings: UnitSettings): string {
  if (name === 'weightGrams') return formatWeight(value, settings);
  if (name === 'tempC') return formatTemperature(value, settings);
  return `${value} /min`;
}

/** Returns "Usually 38.5–40 °C", or undefined for a vital without a usual range. */
export function describeUsualRange(name: VitalName, settings: UnitSettings): string | undefined {
  const range = USUAL_RANGES[name];
  if (!range) return undefined;
  const [minimumText] = formatVital(name, range.minimum, settings).split(' ');
  return `Usually ${minimumText}–${formatVital(name, range.maximum, settings)}`;
}

export function describeDeviation(name: VitalName, value: number): string | null {
  const range = USUAL_RANGES[name];
  if (!range) return null;
  if (value < range.minimum) return 'Below usual';
  return value > range.maximum ? 'Above usual' : null;
}

/** Parses a count per minute, such as "180" or "180 bpm". */
export function parseRate(name: RateName, text: string): ParsedMeasurement {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };
  const { minimum, maximum } = LIMITS.Vitals[name];
  const rate = Number(
    /^(\d+) ?([br]pm|(beats|breaths)? ?(\/|per) ?min(ute)?)?$/.exec(normalizedText)?.[1],
  );
  if (rate >= minimum && rate <= maximum) return { value: rate };
  return { value: null, error: `Enter a whole number between ${minimum} and ${maximum}.` };
}
