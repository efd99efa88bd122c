import { buildInstant } from '@/dev/testing/reminder-state';
import { getArcFraction, layOutMarkers, spreadFractions } from '@/lib/reminders/progress-arc';

describe('getArcFraction', () => {
  it.each([
    [8, '20:00', 0],
    [9, '14:00', 0.5],
    [9, '23:30', 1],
  ])('maps day %i at %s to %d', (day, time, expected) => {
    const today = { from: buildInstant(9, '00:00'), to: buildInstant(10, '00:00') };

    expect(getArcFraction(buildInstant(day, time), today)).toBe(expected);
  });
});

describe('spreadFractions', () => {
  it.each([
    ['keeps a single position', [0.5], [0.5]],
    ['separates equal positions', [0.25, 0.25], [0.25, 0.5]],
    ['moves positions back from the end', [1, 1], [0.75, 1]],
  ])('%s', (_name, fractions, expected) => {
    expect(spreadFractions(fractions, 0.25)).toEqual(expected);
  });

  it('reduces the gap when the positions do not fit', () => {
    expect(spreadFractions([0.5, 0.5, 0.5], 0.9)).toEqual([0, 0.5, 1]);
  });
});

describe('layOutMarkers', () => {
  it('keeps the sun clear of the dots on both sides', () => {
    expect(layOutMarkers([0.25, 0.375], 0.25, 0.125)).toEqual({
      dotFractions: [0.25, 0.625],
      sunFraction: 0.4375,
    });
  });
});
