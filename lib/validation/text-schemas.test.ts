import { buildRequiredTextSchema } from '@/lib/validation/text-schemas';

const schema = buildRequiredTextSchema(3, 'Required');

it.each([
  [' Zoë ', 'Zoë'],
  ['🐰🐰🐰', '🐰🐰🐰'],
  ['うさぎ', 'うさぎ'],
  ['a\0b\uD83D', 'ab'],
])('accepts %j as %j', (input, expected) => {
  expect(schema.validateSync(input)).toBe(expected);
});

it.each([
  ['   ', 'Required'],
  ['abcd', 'Use 3 characters or fewer.'],
])('refuses %j with %j', (input, expectedMessage) => {
  expect(() => schema.validateSync(input)).toThrow(expectedMessage);
});
