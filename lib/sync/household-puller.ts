import { pick } from 'es-toolkit';

import { SECOND_MS } from '@/constants/durations';
import type { ApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/api-error';
import type { SyncPage } from '@/lib/api/types';
import type { ChangeSet } from '@/lib/cache/apply-changes';
import type { HouseholdCache } from '@/lib/cache/household-cache';
import { SyncAbortedError } from '@/lib/sync/connection';
import { collectMissingRecords, type ReceivedIds } from '@/lib/sync/missing-records';
import type { Replica } from '@/lib/sync/replica';

// A longer request was suspended with the app, and its `serverTime` is too old to measure against.
const MAX_ROUND_TRIP_MS = 15 * SECOND_MS;

/**
 * A download of the whole history over an existing cache, after a server restore. The cache keeps
 * `expiredCursor` until the last page, so a restart begins the download again.
 */
interface Redownload extends ReceivedIds {
  expiredCursor: string | null;
  cursor: string | null;
}

/** Downloads one household's changes into its cache. */
export class HouseholdPuller {
  private readonly cache: HouseholdCache;
  private redownload: Redownload | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly householdId: string,
  ) {
    this.cache = replica.caches.getCache(householdId);
  }

  /** Each page is its own exchange, so queued writes are sent between the pages. */
  async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore && this.replica.account.listHouseholdIds().includes(this.householdId)) {
      hasMore = await this.replica.connection.runExchange((apiClient) => this.pullPage(apiClient));
    }
  }

  /** Resolves to true when another page must be requested. */
  private async pullPage(apiClient: ApiClient): Promise<boolean> {
    const storedCursor = await this.cache.getCursor();
    if (this.redownload?.expiredCursor !== storedCursor) this.redownload = null;
    const cursor = this.redownload ? this.redownload.cursor : storedCursor;
    try {
      const page = await this.fetchPage(apiClient, cursor);
      await this.updateMembership(page);
      if (!this.replica.account.canAccessHousehold(this.householdId)) return false;
      await (this.redownload
        ? this.storeRedownloadPage(page, this.redownload)
        : this.storePage(page, storedCursor));
      return page.hasMore;
    } catch (error) {
      if (hasErrorCode(error, 'cursor_expired') && cursor !== null) {
        this.redownload = {
          expiredCursor: storedCursor,
          cursor: null,
          recordIds: new Set(),
          tombstoneIds: new Set(),
        };
        return true;
      }
      if (!hasErrorCode(error, 'not_a_member')) throw error;
      await this.replica.removeHousehold(this.householdId);
      return false;
    }
  }

  private async fetchPage(apiClient: ApiClient, cursor: string | null): Promise<SyncPage> {
    const { account, clock } = this.replica;
    const requestedAt = clock.now();
    const page = await apiClient.getSyncPage(this.householdId, cursor);
    if (clock.now() - requestedAt <= MAX_ROUND_TRIP_MS) {
      // The transfer time makes this an underestimate, which keeps `updatedAt` out of the future.
      await account.saveClockOffset(Date.parse(page.serverTime) - clock.now());
    }
    return page;
  }

  private async updateMembership({ changes }: SyncPage): Promise<void> {
    const { account, userId } = this.replica;
    const [household] = changes.households;
    const member = changes.members.find(({ id }) => id === userId);
    await account.updateHousehold(this.householdId, {
      ...(household && pick(household, ['name', 'timeZone'])),
      ...(member && pick(member, ['role', 'accessExpiresAt'])),
    });
  }

  private async storePage(
    page: ChangeSet & { cursor: string | null; hasMore: boolean },
    previousCursor: string | null,
  ): Promise<void> {
    const completedAt = page.hasMore ? undefined : this.replica.clock.now();
    const isStored = await this.cache.applyPage(page, {
      previousCursor,
      cursor: page.cursor,
      completedAt,
    });
    if (!isStored)
      throw new SyncAbortedError(
        `The cache of household ${this.householdId} was invalidated during the pull`,
      );
  }

  private async storeRedownloadPage(page: SyncPage, redownload: Redownload): Promise<void> {
    const { expiredCursor, recordIds, tombstoneIds } = redownload;
    for (const { id } of Object.values(page.changes).flat()) recordIds.add(id);
    for (const { id } of page.deletions) tombstoneIds.add(id);

    if (page.hasMore) {
      await this.storePage({ ...page, cursor: expiredCursor }, expiredCursor);
      redownload.cursor = page.cursor;
    } else {
      const missingRecords = await collectMissingRecords(
        this.replica,
        this.householdId,
        redownload,
      );
      await this.storePage(
        { ...page, deletions: [...page.deletions, ...missingRecords] },
        expiredCursor,
      );
      this.redownload = null;
    }
  }
}
