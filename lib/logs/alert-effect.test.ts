import { buildLog, buildRabbit } from '@/dev/testing/factories';
import { describeAlertEffect } from '@/lib/logs/alert-effect';

const CLOVER = buildRabbit();
const PEPPER = buildRabbit({ id: 'pepper', name: 'Pepper' });
const ATE_NONE = buildLog({ type: 'feeding', data: { appetite: 'none' } });
const ATE_ALL = buildLog({ type: 'feeding', data: { appetite: 'all' } });
const OPEN_ALERTS = [{ rabbit: CLOVER, logs: [ATE_NONE] }];

it('names every rabbit that gets an urgent sign', () => {
  expect(describeAlertEffect(ATE_NONE, [CLOVER, PEPPER], [])).toBe(
    'This records an urgent sign for Clover and Pepper.',
  );
});

it('names only the rabbit whose alert a normal value closes', () => {
  expect(describeAlertEffect(ATE_ALL, [CLOVER, PEPPER], OPEN_ALERTS)).toBe(
    'This can end the urgent alert for Clover.',
  );
});

it.each([
  ['a feeding without an appetite', { type: 'feeding', data: {} }],
  ['a normal value of another field', { type: 'litter', data: { fecalOutput: 'normal' } }],
])('returns null for %s', (_description, log) => {
  expect(describeAlertEffect(log, [CLOVER, PEPPER], OPEN_ALERTS)).toBeNull();
});
