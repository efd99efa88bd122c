import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import type { LogType } from '@/lib/api/types';
import { buildLogFormSchema } from '@/lib/logs/log-form-schema';
import { createBlankLogValues, type LogFormValues } from '@/lib/logs/log-form-values';

function validateLog(type: LogType, overrides: Partial<LogFormValues>) {
  const values = {
    ...createBlankLogValues(type, { weightUnit: 'g', locale: 'en-US' }),
    rabbitIds: ['clover'],
    ...overrides,
  };
  return buildLogFormSchema(type, DEFAULT_NOW).validateSync(values);
}

describe('buildLogFormSchema', () => {
  it('accepts a time three minutes ahead', () => {
    const at = DEFAULT_NOW + 3 * MINUTE_MS;

    expect(validateLog('hay', { at }).at).toBe(at);
  });

  it('refuses a time more than a day ahead', () => {
    expect(() => validateLog('hay', { at: DEFAULT_NOW + DAY_MS + 1 })).toThrow(
      'more than a day ahead',
    );
  });

  it('trims notes and removes NUL characters', () => {
    expect(validateLog('hay', { notes: ' New\0 bale ' }).notes).toBe('New bale');
  });

  it('refuses over-long notes', () => {
    expect(() => validateLog('hay', { notes: 'a'.repeat(100_000) })).toThrow('characters or fewer');
  });

  it('ignores invalid input in the fields of another type', () => {
    expect(() => validateLog('hay', { food: 'a'.repeat(1000) })).not.toThrow();
  });

  it('accepts a health log described only by notes', () => {
    expect(() =>
      validateLog('health', { severity: 'mild', notes: 'Favoring a paw' }),
    ).not.toThrow();
  });

  it('refuses an over-long typed tag', () => {
    expect(() => validateLog('health', { severity: 'mild', symptomText: 'a'.repeat(300) })).toThrow(
      'Keep each to',
    );
  });
});
