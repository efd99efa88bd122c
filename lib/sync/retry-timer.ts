import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { Clock } from '@/lib/time/clock';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;

/** Calls `onRetry` after an exponential backoff with jitter. */
export class RetryTimer {
  private attemptCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onRetry: () => void,
    private readonly getRandom: () => number = Math.random,
  ) {}

  /** Does nothing while a retry is already scheduled. */
  scheduleRetry(): void {
    if (this.cancelTimer) return;
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    const delayMs = Math.round((maxDelayMs * (1 + this.getRandom())) / 2);
    this.attemptCount += 1;
    this.cancelTimer = this.clock.setTimer(() => {
      this.cancelTimer = null;
      this.onRetry();
    }, delayMs);
  }

  resetBackoff(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.attemptCount = 0;
  }
}
