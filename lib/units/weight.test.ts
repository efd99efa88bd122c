import type { WeightUnit } from '@/lib/api/types';
import { formatWeight } from '@/lib/units/weight';

describe('formatWeight', () => {
  it.each<[number, WeightUnit, string, string]>([
    [1034, 'g', 'en-US', '1,034 g'],
    [1034, 'g', 'de-DE', '1.034 g'],
    [1034, 'kg', 'en-US', '1.034 kg'],
    [1750, 'kg', 'de-DE', '1,75 kg'],
    [1034, 'lbOz', 'en-US', '2 lb 4.5 oz'],
    [1984, 'lbOz', 'en-US', '4 lb 6 oz'],
    [1814, 'lbOz', 'en-US', '4 lb'],
    [250, 'lbOz', 'en-US', '8.8 oz'],
  ])('formats %i g in %s for %s as %s', (grams, weightUnit, locale, expectedText) => {
    expect(formatWeight(grams, { weightUnit, locale })).toBe(expectedText);
  });
});
