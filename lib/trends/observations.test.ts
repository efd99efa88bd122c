import { buildLog } from '@/dev/testing/factories';
import { buildFeedingLog } from '@/dev/testing/trends';
import type { Appetite } from '@/lib/logs/describe-log';
import {
  describeObservations,
  findMostSeriousLevel,
  listAppetiteObservations,
  listFecalObservations,
} from '@/lib/trends/observations';

function buildObservations(...appetites: Appetite[]) {
  return listAppetiteObservations(appetites.map((appetite) => buildFeedingLog(1, { appetite })));
}

it('infers no appetite from a feeding log without one', () => {
  expect(listAppetiteObservations([buildFeedingLog(1, { food: 'Basil' })])).toEqual([]);
});

it.each([
  ['normal', 'usual'],
  ['small', 'unusual'],
  ['watery', 'urgent'],
  ['none', 'urgent'],
] as const)('classifies fecalOutput %s as %s', (fecalOutput, level) => {
  const log = buildLog({ type: 'litter', data: { state: 'changed', fecalOutput } });

  expect(listFecalObservations([log])).toMatchObject([{ level }]);
});

it('represents several observations by the most serious', () => {
  expect(findMostSeriousLevel(buildObservations('all', 'none', 'some'))).toBe('urgent');
});

it('counts equal observations, the most frequent first', () => {
  expect(describeObservations(buildObservations('some', 'all', 'all'))).toBe(
    'Ate all ×2 · Ate some',
  );
});
