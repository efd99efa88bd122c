import { FOODS, lookUpFood } from '@/lib/resources/food-lookup';

it.each([
  ['hay', 'Grass hay'],
  ['pellets', 'Rabbit pellets'],
  ['rocket', 'Arugula'],
  [' Courgettes ', 'Zucchini'],
  ['STRAWBERRIES', 'Strawberry'],
  ['tomatoes?', 'Tomato'],
  ['tomato leaf', 'Tomato leaves'],
  ['pak-choi', 'Bok choy'],
  ['sweet corn', 'Corn'],
  ['brussel sprout', 'Brussels sprouts'],
])('matches %j to %s', (query, expectedName) => {
  expect(lookUpFood(query).match?.name).toBe(expectedName);
});

it.each(['cherry leaves', 'apple seeds', 'lettuce', 'plantain', 'chili pepper', 'carrot cake'])(
  'gives the unlisted food %j no rating',
  (query) => {
    expect(lookUpFood(query).match).toBeNull();
  },
);

it('suggests foods for a partly typed name', () => {
  expect(lookUpFood('avo').similarFoods.map(({ name }) => name)).toEqual(['Avocado']);
});

it('matches every name and alias to its own food', () => {
  const mismatchedNames = FOODS.flatMap((food) =>
    [food.name, ...food.aliases].filter((name) => lookUpFood(name).match !== food),
  );

  expect(mismatchedNames).toEqual([]);
});
