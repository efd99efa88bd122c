import { buildLog } from '@/dev/testing/factories';
import type { LogEntry } from '@/lib/api/types';
import { describeLog } from '@/lib/logs/describe-log';

describe('describeLog', () => {
  it.each<[string, Partial<LogEntry>]>([
    [
      'Feeding: Romaine, 1 cup · Ate some',
      { type: 'feeding', data: { food: 'Romaine', amount: '1 cup', appetite: 'some' } },
    ],
    ['Feeding: Fed', { type: 'feeding', data: {} }],
    ['Water: None left', { type: 'water', data: { level: 'none' } }],
    ['Hay: Refilled', { type: 'hay', data: { level: 'refilled' } }],
    ['Litter: Changed', { type: 'litter', data: { state: 'changed' } }],
    [
      'Litter: Clean · No droppings',
      { type: 'litter', data: { state: 'clean', fecalOutput: 'none' } },
    ],
    [
      'Behavior: Happy (4 of 5) · Binkies',
      { type: 'behavior', data: { mood: 4, tags: ['binkies'] } },
    ],
    ['Weight: 1.034 kg', { type: 'weight', data: { weightGrams: 1034 } }],
    [
      'Health: Not eating, Sore paw · Mild',
      { type: 'health', data: { tags: ['notEating', 'sore paw'], severity: 'mild' } },
    ],
  ])('returns %p', (expected, fields) => {
    expect(describeLog(buildLog(fields), { weightUnit: 'kg', locale: 'en-US' })).toBe(expected);
  });
});
