import { range } from 'es-toolkit';

import {
  createTemperatureInput,
  formatTemperature,
  parseTemperatureCelsius,
  parseTemperatureInput,
} from '@/lib/units/temperature';

const CELSIUS = { temperatureUnit: 'celsius', locale: 'en-US' } as const;
const FAHRENHEIT = { temperatureUnit: 'fahrenheit', locale: 'en-US' } as const;

describe('parseTemperatureCelsius', () => {
  it.each([
    '38,5',
    '38.5',
    '38.5C',
    '38,5\u00a0°C',
    '38.5ºC',
    '３８．５℃',
    '38.5 degrees',
    '101.3 °F',
  ])('parses %j as 38.5 °C in Celsius', (text) => {
    expect(parseTemperatureCelsius(text, CELSIUS)).toEqual({ value: 38.5 });
  });

  it.each(['101.3', '101,3°', '101.3℉', '38.5 C'])('parses %j as 38.5 °C in Fahrenheit', (text) => {
    expect(parseTemperatureCelsius(text, FAHRENHEIT)).toEqual({ value: 38.5 });
  });

  it.each(['warm', '38.5.1', '38-39', '311 K'])('rejects %j as not a number', (text) => {
    expect(parseTemperatureCelsius(text, CELSIUS).error).toBe('Enter the temperature as a number.');
  });

  it('states the range in the selected unit', () => {
    expect(parseTemperatureCelsius('385', FAHRENHEIT).error).toBe(
      'Enter a temperature between 77 °F and 113 °F.',
    );
  });

  it('suggests the conversion of degrees typed in the other unit', () => {
    expect(parseTemperatureCelsius('101.3', CELSIUS).error).toContain('Did you mean 38.5 °C?');
  });

  it('preserves every tenth of a degree Fahrenheit through storage', () => {
    const typedTexts = range(950, 1090).map((tenths) => `${tenths / 10} °F`);

    const displayedTexts = typedTexts.map((text) =>
      formatTemperature(Number(parseTemperatureCelsius(text, FAHRENHEIT).value), FAHRENHEIT),
    );

    expect(displayedTexts).toEqual(typedTexts);
  });
});

describe('parseTemperatureInput', () => {
  it('returns the initial value for unchanged text', () => {
    expect(parseTemperatureInput(createTemperatureInput(38.9, FAHRENHEIT)).value).toBe(38.9);
  });

  it('returns no value for cleared text', () => {
    const input = { ...createTemperatureInput(38.9, CELSIUS), text: '' };

    expect(parseTemperatureInput(input)).toEqual({ value: null });
  });
});
