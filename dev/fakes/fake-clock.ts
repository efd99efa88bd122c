import { minBy } from 'es-toolkit';

import type { Clock } from '@/lib/time/clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Saturday 2027-01-09, 09:41 in Europe/Berlin. */
export const DEFAULT_NOW = Date.parse('2027-01-09T08:41:00Z');

export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private instant: number = DEFAULT_NOW) {}

  now(): number {
    return this.instant;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAt: this.instant + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Advances the clock by `durationMs` and runs the timers that become due, in order. */
  advanceBy(durationMs: number): void {
    this.advanceTo(this.instant + durationMs);
  }

  advanceTo(instant: number): void {
    for (let timer = this.findDueTimer(instant); timer; timer = this.findDueTimer(instant)) {
      this.timers.delete(timer);
      this.instant = timer.dueAt;
      timer.callback();
    }
    this.instant = instant;
  }

  private findDueTimer(instant: number): Timer | undefined {
    const dueTimers = [...this.timers].filter((timer) => timer.dueAt <= instant);
    return minBy(dueTimers, (timer) => timer.dueAt);
  }
}
