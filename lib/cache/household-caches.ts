import { difference, uniq } from 'es-toolkit';

import type { AccountStorage } from '@/lib/cache/account-storage';
import { type CacheListener, HouseholdCache } from '@/lib/cache/household-cache';

const KEY_PREFIX = 'households/';

/** The caches of all of one user's households. */
export class HouseholdCaches {
  private readonly caches = new Map<string, HouseholdCache>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly createListener: (householdId: string) => CacheListener,
  ) {}

  getCache(householdId: string): HouseholdCache {
    const cache =
      this.caches.get(householdId) ??
      new HouseholdCache(
        this.storage,
        `${KEY_PREFIX}${householdId}/`,
        this.createListener(householdId),
      );
    this.caches.set(householdId, cache);
    return cache;
  }

  /** `listRetainedIds` is called after the keys are listed, so a household joined meanwhile stays. */
  async eraseOtherCaches(listRetainedIds: () => string[]): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const storedIds = uniq(
      keys.map((key) => key.slice(KEY_PREFIX.length, key.indexOf('/', KEY_PREFIX.length))),
    );
    await Promise.all(
      difference(storedIds, listRetainedIds()).map((id) => this.getCache(id).erase()),
    );
  }
}
