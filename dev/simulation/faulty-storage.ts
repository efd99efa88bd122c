import { noop } from 'es-toolkit';

import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import type { FaultInjector } from '@/dev/simulation/fault-injector';
import type { SeededRandom } from '@/dev/simulation/random';

const MAX_MICROTASK_DELAY = 8;

/** The storage as one run of the app sees it. After a crash, no operation completes. */
export class FaultyStorage extends InMemoryStorage {
  hasCrashed = false;

  constructor(
    values: Map<string, string>,
    private readonly random: SeededRandom,
    private readonly faults: FaultInjector,
  ) {
    super(values);
  }

  override getItem(key: string): Promise<string | null> {
    return this.runOperation(() => super.getItem(key));
  }

  override setItem(key: string, value: string): Promise<void> {
    return this.runOperation(() => super.setItem(key, value));
  }

  override removeItem(key: string): Promise<void> {
    return this.runOperation(() => super.removeItem(key));
  }

  private async runOperation<Result>(operate: () => Promise<Result>): Promise<Result> {
    // A varying delay changes how concurrent reads, saves and pulls interleave.
    for (let delay = this.random.drawInteger(0, MAX_MICROTASK_DELAY); delay > 0; delay--)
      await Promise.resolve();

    this.hasCrashed ||= this.faults.injectFault('crash');
    if (this.hasCrashed) return new Promise(noop);
    if (!this.faults.injectFault('storageError')) return operate();

    // A failed operation may still have taken effect.
    if (this.random.drawBoolean(0.5)) await operate();
    throw new Error('Injected storage error');
  }
}
