import fc from 'fast-check';

import { buildWeights, TEXT_CONTEXT, TODAY } from '@/dev/testing/trends';
import { describeChange } from '@/lib/trends/trend-text';
import { findCurrentWeightFlag, listWeightFlags } from '@/lib/trends/weight-flags';

type GramsByDaysAgo = Record<number, number>;

describe('listWeightFlags', () => {
  it.each<[string, GramsByDaysAgo, string[]]>([
    ['no weights', {}, []],
    ['one weight', { 0: 2000 }, []],
    ['a loss of exactly 10%', { 10: 2000, 0: 1800 }, ['10% loss in 10 days']],
    ['a loss just under 10%', { 10: 2000, 0: 1801 }, []],
    ['a gain just under 10%', { 10: 2000, 0: 2199 }, []],
    ['a gain over 14 calendar days', { 14.2: 2000, 0: 2200 }, ['10% gain in 14 days']],
    ['a gain over 15 days', { 15: 2000, 0: 2200 }, []],
    ['two weights on one day', { 0.2: 2000, 0: 1800 }, ['10% loss within a day']],
    [
      'a peak between similar weights',
      { 10: 2000, 5: 2200, 0: 1950 },
      ['11.4% loss in 5 days', '10% gain in 5 days'],
    ],
    ['overlapping losses', { 10: 2000, 5: 1790, 0: 1750 }, ['12.5% loss in 10 days']],
    ['a repeated high', { 10: 2000, 5: 2000, 0: 1750 }, ['12.5% loss in 5 days']],
    ['a loss that starts before the window', { 35: 2000, 28: 1750 }, ['12.5% loss in 7 days']],
    ['a loss that ends before the window', { 40: 2000, 31: 1750 }, []],
    ['a gradual loss', { 42: 2000, 28: 1930, 14: 1860, 0: 1800 }, ['10% loss in 42 days']],
    ['a high 90 days earlier', { 90: 2000, 0: 1800 }, ['10% loss in 90 days']],
    ['a high 91 days earlier', { 91: 2000, 0: 1800 }, []],
    ['a rapid loss after a similar high', { 60: 2010, 10: 2000, 0: 1800 }, ['10% loss in 10 days']],
    [
      'a rapid loss within a larger gradual one',
      { 60: 2400, 10: 2000, 0: 1800 },
      ['10% loss in 10 days', '25% loss in 60 days'],
    ],
  ])('handles %s', (_, gramsByDaysAgo, expectedDescriptions) => {
    const flags = listWeightFlags(buildWeights(gramsByDaysAgo), TODAY - 30);

    expect(flags.map((flag) => describeChange(flag, TEXT_CONTEXT))).toEqual(expectedDescriptions);
  });

  it('reports a rapid change exactly when some pair within 14 days differs by 10%', () => {
    const entries = fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 1750, max: 2150 })));

    fc.assert(
      fc.property(entries, (gramsByDaysAgo) => {
        const weights = buildWeights(Object.fromEntries(gramsByDaysAgo));
        const hasFlaggedPair = weights.some((start, index) =>
          weights
            .slice(index)
            .filter((end) => end.day - start.day <= 14)
            .some((end) => Math.abs(end.grams - start.grams) * 10 >= start.grams),
        );

        const flags = listWeightFlags(weights, TODAY - 90);

        expect(flags.some(({ kind }) => kind !== 'gradualLoss')).toBe(hasFlaggedPair);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findCurrentWeightFlag', () => {
  it.each<[string, GramsByDaysAgo, string | undefined]>([
    ['retains a loss for 14 days', { 20: 2000, 14: 1750 }, 'rapidLoss'],
    ['drops a loss after 14 days', { 20: 2000, 15: 1750 }, undefined],
    ['retains a gain for 3 days', { 10: 1750, 3: 2000 }, 'rapidGain'],
    ['drops a gain after 3 days', { 10: 1750, 4: 2000 }, undefined],
    ['drops a loss once the weight recovers', { 10: 2000, 5: 1780, 0: 1900 }, undefined],
    ['continues a lasting loss as gradual', { 30: 2000, 20: 1750, 0: 1750 }, 'gradualLoss'],
    ['prefers a loss to a partial recovery', { 30: 2400, 5: 1800, 0: 2000 }, 'gradualLoss'],
  ])('%s', (_, gramsByDaysAgo, expectedKind) => {
    expect(findCurrentWeightFlag(buildWeights(gramsByDaysAgo), TODAY)?.kind).toBe(expectedKind);
  });
});
