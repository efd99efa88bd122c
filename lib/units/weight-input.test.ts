import fc from 'fast-check';

import { optionalWeightSchema, requiredWeightSchema } from '@/lib/units/schemas';
import { createWeightInput, parseWeightInput } from '@/lib/units/weight-input';

const IMPERIAL = { weightUnit: 'lbOz', locale: 'en-US' } as const;
const BLANK_INPUT = createWeightInput(null, IMPERIAL);

describe('parseWeightInput', () => {
  it.each([
    ['4', '6', 1984],
    ['4 lb', '6 oz', 1984],
    ['', '70', 1984],
    ['4.6', '', 2087],
    ['4.6', '0', 2087],
  ])('parses pounds %j and ounces %j as %i g', (text, ouncesText, expectedGrams) => {
    expect(parseWeightInput({ ...BLANK_INPUT, text, ouncesText }).value).toBe(expectedGrams);
  });

  it('returns the initial grams for unchanged text in every unit and locale', () => {
    const settings = fc.record({
      weightUnit: fc.constantFrom('g', 'kg', 'lbOz'),
      locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG'),
    });

    fc.assert(
      fc.property(fc.integer({ min: 100, max: 12000 }), settings, (grams, weightSettings) => {
        expect(parseWeightInput(createWeightInput(grams, weightSettings)).value).toBe(grams);
      }),
      { seed: 1 },
    );
  });

  it('converts edited text', () => {
    const input = { ...createWeightInput(1034, IMPERIAL), ouncesText: '5' };

    expect(parseWeightInput(input).value).toBe(1049);
  });
});

describe('weight schemas', () => {
  it('accepts a blank optional weight', () => {
    expect(optionalWeightSchema.isValidSync(BLANK_INPUT)).toBe(true);
  });

  it('rejects a blank required weight', () => {
    expect(() => requiredWeightSchema.validateSync(BLANK_INPUT)).toThrow('Enter a weight.');
  });

  it('reports the parse error', () => {
    expect(() => requiredWeightSchema.validateSync({ ...BLANK_INPUT, text: '90' })).toThrow(
      'Enter a weight between 4 oz and 26 lb 7 oz.',
    );
  });
});
