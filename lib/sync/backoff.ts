import { MINUTE_MS, SECOND_MS } from '@/constants/durations';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Exponential backoff, shortened by a jitter of up to half. `failureCount` starts at 1. */
export function computeRetryDelayMs(failureCount: number, getRandom = Math.random): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round((delayMs * (1 + getRandom())) / 2);
}
