import type { TemperatureUnit, WeightUnit } from '@/lib/api/types';

/** The account's display units and the phone's locale. Storage is always grams and Celsius. */
export interface UnitSettings {
  weightUnit: WeightUnit;
  temperatureUnit: TemperatureUnit;
  locale: string;
}

export type WeightSettings = Pick<UnitSettings, 'weightUnit' | 'locale'>;
export type TemperatureSettings = Pick<UnitSettings, 'temperatureUnit' | 'locale'>;

/** `value` is null for blank or invalid input; `error` is user text, set only for invalid input. */
export type ParsedMeasurement =
  { value: number | null; error?: undefined } | { value: null; error: string };
