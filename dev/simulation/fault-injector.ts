import type { SeededRandom } from '@/dev/simulation/random';

/** The probability of each fault per message or storage operation. */
const FAULT_PROBABILITIES = {
  lostRequest: 0.06,
  lostResponse: 0.06,
  duplicateRequest: 0.06,
  gatewayResponse: 0.04,
  tokenExpiry: 0.01,
  storageError: 0.02,
  crash: 0.015,
};

export type Counts = Record<string, number>;

export function addCount(counts: Counts, name: string, increment = 1): void {
  counts[name] = (counts[name] ?? 0) + increment;
}

export class FaultInjector {
  isEnabled = false;
  readonly counts: Counts = {};

  constructor(private readonly random: SeededRandom) {}

  /** Returns true when the caller must simulate `fault`. */
  injectFault(fault: keyof typeof FAULT_PROBABILITIES): boolean {
    const isInjected = this.isEnabled && this.random.drawBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) addCount(this.counts, fault);
    return isInjected;
  }
}
