import { computeRetryDelayMs } from '@/lib/sync/backoff';
import type { Clock } from '@/lib/time/clock';

/** Calls `onRetry` after a delay that grows with each consecutive failure. */
export class RetryTimer {
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onRetry: () => void,
    private readonly getRandom?: () => number,
  ) {}

  /** Does nothing while a retry is already scheduled. */
  scheduleRetry(): void {
    if (this.cancelTimer) return;
    this.failureCount += 1;
    const delayMs = computeRetryDelayMs(this.failureCount, this.getRandom);
    this.cancelTimer = this.clock.setTimer(() => {
      this.cancelTimer = null;
      this.onRetry();
    }, delayMs);
  }

  resetBackoff(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.failureCount = 0;
  }
}
