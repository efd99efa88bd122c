import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { METRIC_UNITS } from '@/dev/testing/vet-records';
import { createBlankLogValues, toLogFields } from '@/lib/logs/log-form-values';

it('stores an urgent sign typed in a behavior log as its tag', () => {
  const values = {
    ...createBlankLogValues('behavior', METRIC_UNITS),
    mood: 1,
    behaviorText: 'Hunched',
  };

  expect(toLogFields(values, DEFAULT_NOW).data).toEqual({ mood: 1, tags: ['hunched'] });
});
