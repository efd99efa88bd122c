import type { WeightUnit } from '@/lib/api/types';
import { parseWeightGrams } from '@/lib/units/parse-weight';

const parseIn = (weightUnit: WeightUnit, text: string) =>
  parseWeightGrams(text, { weightUnit, locale: 'en-US' });

describe('parseWeightGrams', () => {
  it.each([
    '1750',
    '1,750',
    '1.750',
    '1 750',
    '1, 750',
    '1750 g',
    ' 1750G ',
    '1750 grams',
    '1\u00a0750',
    '1\u202f750\u00a0g',
    '1’750',
    '１７５０',
    '１，７５０ｇ',
    '١٧٥٠',
    '१७५०',
    '\u200e1750',
    '1750.',
    '1750.4',
    '1,750.0',
    '1.750,0',
    '1.75 kg',
    '1 kg 750',
    '1kg750g',
  ])('parses %j as 1750 g in grams', (text) => {
    expect(parseIn('g', text)).toEqual({ value: 1750 });
  });

  it.each(['1,75', '1.75', '1,750', '1.75 kilos', '１．７５㎏', '١٫٧٥', '1¾', '1,750 g'])(
    'parses %j as 1750 g in kilograms',
    (text) => {
      expect(parseIn('kg', text)).toEqual({ value: 1750 });
    },
  );

  it.each([
    ['4.6', 2087],
    ['4,6 lb', 2087],
    ['4 lb 6 oz', 1984],
    ['4lbs6', 1984],
    ['4 lbs., 6 oz.', 1984],
    ['4 pounds and 6 ounces', 1984],
    ['70 oz', 1984],
    ['4½', 2041],
    ['4 1/2 lb', 2041],
  ])('parses %j as %i g in pounds', (text, expectedGrams) => {
    expect(parseIn('lbOz', text)).toEqual({ value: expectedGrams });
  });

  it('returns no value and no error for blank text', () => {
    expect(parseIn('g', ' \u00a0')).toEqual({ value: null });
  });

  it.each(['heavy', '-1750', '1e3', '1.7.5', '17 50', '1750 ml', '1700-1800', '1/0', '4 oz 6 lb'])(
    'rejects %j as not a number',
    (text) => {
      expect(parseIn('g', text).error).toBe('Enter the weight as a number.');
    },
  );

  it.each([
    ['1 kg 75', 'Enter the weight as one number, in kilograms or in grams.'],
    ['4.6 lb 6 oz', 'Use whole pounds with ounces, or leave the ounces empty.'],
    ['4 lb 60 oz', 'Enter fewer than 16 ounces. 16 ounces make a pound.'],
  ])('names the cause for ambiguous %j', (text, expectedError) => {
    expect(parseIn('g', text).error).toBe(expectedError);
  });

  it.each<[WeightUnit, string, string]>([
    ['g', '50', 'Enter a weight between 100 g and 12,000 g.'],
    ['g', '12001', 'Enter a weight between 100 g and 12,000 g.'],
    ['g', '1.75', 'Enter a weight between 100 g and 12,000 g. Did you mean 1,750 g?'],
    ['kg', '1750', 'Enter a weight between 0.1 kg and 12 kg. Did you mean 1.75 kg?'],
    ['lbOz', '1750', 'Enter a weight between 4 oz and 26 lb 7 oz.'],
  ])('states the range in %s for %j', (weightUnit, text, expectedError) => {
    expect(parseIn(weightUnit, text).error).toBe(expectedError);
  });

  it.each(['100 g', '12,000 g', '0.1 kg', '12 kg', '4 oz', '26 lb 7 oz'])(
    'accepts the displayed limit %s',
    (text) => {
      expect(parseIn('g', text).error).toBeUndefined();
    },
  );
});
