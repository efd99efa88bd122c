import { range } from 'es-toolkit';

import { buildRabbit } from '@/dev/testing/factories';
import { getRabbitAccentColor, getRabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

describe('getRabbitAppearance', () => {
  it.each([
    ['Holland Lop', true],
    ['minilop', true],
    ['Mini Rex', false],
    [null, false],
  ])('maps breed %p to hasLopEars %p', (breed, expected) => {
    expect(getRabbitAppearance(buildRabbit({ breed })).hasLopEars).toBe(expected);
  });

  it.each([
    ['GREY', { coat: 'gray', marking: 'none' }],
    ['Blue-eyed white', { coat: 'white', marking: 'none' }],
    ['white & black', { coat: 'black', marking: 'blaze' }],
    ['Broken orange', { coat: 'ginger', marking: 'patch' }],
    ['cream colored', { coat: 'cream', marking: 'none' }],
  ])('recognizes the color %p', (color, expected) => {
    expect(getRabbitAppearance(buildRabbit({ color }))).toMatchObject(expected);
  });

  it('keeps the default coat when the color is not recognized', () => {
    const appearance = getRabbitAppearance(buildRabbit({ color: '茶色' }));

    expect(appearance).toEqual(getRabbitAppearance(buildRabbit({ color: null })));
  });
});

describe('getRabbitAccentColor', () => {
  it('distributes ids over all seven accent colors', () => {
    const colors = range(30).map((index) => getRabbitAccentColor(`rabbit-${index}`));

    expect(new Set(colors).size).toBe(7);
  });
});
