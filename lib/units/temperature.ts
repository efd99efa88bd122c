import { round } from 'es-toolkit';

import { LIMITS } from '@/lib/api/generated/limits';
import type { TemperatureUnit } from '@/lib/api/types';
import { formatDecimal, normalizeNumericText, parseDecimal } from '@/lib/units/decimal';
import type { ParsedMeasurement, TemperatureSettings } from '@/lib/units/types';

const { minimum: MIN_CELSIUS, maximum: MAX_CELSIUS } = LIMITS.Vitals.tempC;

const TEMPERATURE_PATTERN = /^([\d.,]+) ?(?:°|deg(?:rees)?\.?)? ?(c|celsius|f|fahrenheit)?°?\.?$/;

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

/** Serializable form value of a temperature field. It keeps the unit that its text was typed in. */
export interface TemperatureInput extends TemperatureSettings {
  text: string;
  initialCelsius: number | null;
}

/** Keeps two decimals, so that every tenth of a degree Fahrenheit converts back to itself. */
function toCelsius(degrees: number, unit: TemperatureUnit): number {
  return round(unit === 'celsius' ? degrees : ((degrees - 32) * 5) / 9, 2);
}

function formatDegrees(celsius: number, { temperatureUnit, locale }: TemperatureSettings): string {
  const degrees = temperatureUnit === 'celsius' ? celsius : (celsius * 9) / 5 + 32;
  return formatDecimal(round(degrees, 1), locale);
}

/** Formats `celsius` as "38.5 °C" or "101.3 °F". */
export function formatTemperature(celsius: number, settings: TemperatureSettings): string {
  return `${formatDegrees(celsius, settings)} ${TEMPERATURE_SYMBOLS[settings.temperatureUnit]}`;
}

function isInRange(celsius: number): boolean {
  return celsius >= MIN_CELSIUS && celsius <= MAX_CELSIUS;
}

function buildRangeMessage(degrees: number, settings: TemperatureSettings): string {
  const limits = [MIN_CELSIUS, MAX_CELSIUS].map((limit) => formatTemperature(limit, settings));
  const message = `Enter a temperature between ${limits.join(' and ')}.`;
  // Degrees typed in the other unit.
  const suggestedCelsius = [degrees, toCelsius(degrees, 'fahrenheit')].find(isInRange);
  if (suggestedCelsius === undefined) return message;
  return `${message} Did you mean ${formatTemperature(suggestedCelsius, settings)}?`;
}

function resolveUnit(unitName: string | undefined, defaultUnit: TemperatureUnit): TemperatureUnit {
  if (!unitName) return defaultUnit;
  return unitName.startsWith('c') ? 'celsius' : 'fahrenheit';
}

/** Parses `text` to degrees Celsius. A unit in `text` overrides `settings.temperatureUnit`. */
export function parseTemperatureCelsius(
  text: string,
  settings: TemperatureSettings,
): ParsedMeasurement {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };
  const [, degreesText = '', unitName] = TEMPERATURE_PATTERN.exec(normalizedText) ?? [];
  const degrees = parseDecimal(degreesText);
  if (degrees === null) return { value: null, error: 'Enter the temperature as a number.' };
  const celsius = toCelsius(degrees, resolveUnit(unitName, settings.temperatureUnit));
  if (isInRange(celsius)) return { value: celsius };
  return { value: null, error: buildRangeMessage(degrees, settings) };
}

export function createTemperatureInput(
  initialCelsius: number | null,
  { temperatureUnit, locale }: TemperatureSettings,
): TemperatureInput {
  const settings = { temperatureUnit, locale };
  const text = initialCelsius === null ? '' : formatDegrees(initialCelsius, settings);
  return { ...settings, initialCelsius, text };
}

/** Returns Celsius. Unchanged text returns `initialCelsius`, since the displayed text is rounded. */
export function parseTemperatureInput(input: TemperatureInput): ParsedMeasurement {
  const isUnchanged = input.text === createTemperatureInput(input.initialCelsius, input).text;
  return isUnchanged ? { value: input.initialCelsius } : parseTemperatureCelsius(input.text, input);
}
