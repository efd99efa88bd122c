import { computeRetryDelayMs } from '@/lib/sync/backoff';

describe('computeRetryDelayMs', () => {
  it.each([
    [1, 1000, 2000],
    [2, 2000, 4000],
    [6, 30_000, 60_000],
    [5000, 30_000, 60_000],
  ])('after failure %i lies between %i and %i ms', (failureCount, minDelayMs, maxDelayMs) => {
    const delays = [0, 1].map((random) => computeRetryDelayMs(failureCount, () => random));

    expect(delays).toEqual([minDelayMs, maxDelayMs]);
  });
});
