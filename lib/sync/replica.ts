import { noop } from 'es-toolkit';

import type { ApiClient } from '@/lib/api/api-client';
import { AccountStorage } from '@/lib/cache/account-storage';
import type { CacheListener } from '@/lib/cache/household-cache';
import { HouseholdCaches } from '@/lib/cache/household-caches';
import { ALL_COLLECTIONS, isParentCollection } from '@/lib/cache/tables';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { Connection } from '@/lib/sync/connection';
import { createEventEmitter } from '@/lib/sync/event-emitter';
import { LocalAccount } from '@/lib/sync/local-account';
import type { SyncOutputs } from '@/lib/sync/sync-outputs';
import type { SyncState, Write } from '@/lib/sync/types';
import { isRecordWrite, WriteQueue } from '@/lib/sync/write-queue';
import type { Clock } from '@/lib/time/clock';

export interface ReplicaServices {
  storage: KeyValueStorage;
  apiClient: ApiClient;
  clock: Clock;
}

/** Everything that the device holds for one open account. Publishes its changes to `outputs`. */
export class Replica {
  readonly clock: Clock;
  readonly queue: WriteQueue;
  readonly account: LocalAccount;
  readonly caches: HouseholdCaches;
  readonly connection: Connection;
  readonly corruptions = createEventEmitter<void>();
  private readonly storage: AccountStorage;
  private cancelExpiryTimer: () => void = noop;
  private isClosed = false;

  constructor(
    readonly userId: string,
    { storage, apiClient, clock }: ReplicaServices,
    readonly outputs: SyncOutputs,
  ) {
    this.clock = clock;
    this.storage = new AccountStorage(storage, userId, (storageError) =>
      this.setState({ storageError }),
    );
    this.queue = new WriteQueue(this.storage, clock, (write) => this.publishWrite(write));
    this.account = new LocalAccount(this.storage, this.queue, clock, (changes) =>
      changes.articleNotes ? outputs.articleNoteChanges.emit() : this.publishAccount(),
    );
    this.caches = new HouseholdCaches(this.storage, (householdId) =>
      this.createCacheListener(householdId),
    );
    this.connection = new Connection(apiClient, (state) => this.setState(state));
  }

  async loadValues(): Promise<void> {
    await Promise.all([this.queue.loadItems(), this.account.loadValues()]);
    // Loading a manifest publishes the household's status.
    const householdIds = this.account.listAccessibleHouseholdIds();
    await Promise.all(householdIds.map((id) => this.caches.getCache(id).getCursor()));
  }

  publishState(): void {
    this.publishQueue();
    this.enforceAccessExpiry();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.connection.isPaused = true;
    this.cancelExpiryTimer();
    await this.storage.close();
  }

  setState(changes: Partial<SyncState>): void {
    if (!this.isClosed) this.outputs.setState(changes);
  }

  /** Hides the households whose access has ended, and starts erasing their caches. */
  enforceAccessExpiry(): void {
    this.publishAccount();
    const hasExpiredHousehold = this.account
      .listHouseholdIds()
      .some((id) => !this.account.canAccessHousehold(id));
    // A failure is published as `storageError`, and the next sync erases again.
    if (hasExpiredHousehold) this.eraseInaccessibleCaches().catch(noop);
  }

  eraseInaccessibleCaches(): Promise<void> {
    return this.caches.eraseOtherCaches(() => this.account.listAccessibleHouseholdIds());
  }

  async removeHousehold(householdId: string): Promise<void> {
    await this.account.removeHousehold(householdId);
    await this.eraseInaccessibleCaches();
  }

  private publishAccount(): void {
    this.cancelExpiryTimer();
    const delayMs = this.account.getNextExpiryDelayMs();
    if (delayMs < Infinity && !this.isClosed) {
      this.cancelExpiryTimer = this.clock.setTimer(() => this.enforceAccessExpiry(), delayMs);
    }
    this.setState({ account: this.account.getAccount() });
  }

  private publishQueue(): void {
    this.setState({
      pendingWriteCount: this.queue.listPendingWrites().length,
      rejectedWrites: this.queue.listRejectedWrites(),
    });
  }

  private publishWrite(write: Write): void {
    this.publishQueue();
    if (isRecordWrite(write)) {
      const hasCascade = write.kind === 'delete' && isParentCollection(write.collection);
      const collections = hasCascade ? ALL_COLLECTIONS : [write.collection];
      this.outputs.recordChanges.emit({ householdId: write.householdId, collections });
    } else if (write.kind === 'saveArticleNote') {
      this.outputs.articleNoteChanges.emit();
    } else {
      this.publishAccount();
    }
  }

  private createCacheListener(householdId: string): CacheListener {
    return {
      onRecordsChange: (collections) =>
        this.outputs.recordChanges.emit({ householdId, collections }),
      onStatusChange: (lastSyncedAt) => {
        const { householdStatuses } = this.outputs.store.getState();
        const status = { lastSyncedAt, isDownloaded: lastSyncedAt !== null };
        this.setState({ householdStatuses: { ...householdStatuses, [householdId]: status } });
      },
      onCorruption: () => this.corruptions.emit(),
    };
  }
}
