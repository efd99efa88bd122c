import { Mutex } from 'async-mutex';

import { AccountStorage } from '@/lib/cache/account-storage';
import { Replica, type ReplicaServices } from '@/lib/sync/replica';
import type { SyncOutputs } from '@/lib/sync/sync-outputs';
import { Synchronizer } from '@/lib/sync/synchronizer';

export interface SyncEngineOptions extends ReplicaServices {
  /** The source of retry jitter. Defaults to `Math.random`. */
  getRandom?: () => number;
}

export interface OpenAccount {
  replica: Replica;
  synchronizer: Synchronizer;
}

/** Opens and closes accounts, one at a time. */
export class AccountLifecycle {
  private readonly mutex = new Mutex();
  private lastUserId: string | null = null;
  current: OpenAccount | null = null;

  constructor(
    private readonly options: SyncEngineOptions,
    private readonly outputs: SyncOutputs,
  ) {}

  requireAccount(): OpenAccount {
    if (!this.current) throw new Error('No account is open: call openAccount first');
    return this.current;
  }

  openAccount(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.current?.replica.userId !== userId) {
        await this.closeReplica();
        const replica = new Replica(userId, this.options, this.outputs);
        const synchronizer = new Synchronizer(replica, this.options.getRandom);
        this.lastUserId = userId;
        await replica.loadValues();
        // Subscribers read records as soon as the account is published.
        this.current = { replica, synchronizer };
        replica.publishState();
      }
      this.current.synchronizer.resumeQueue();
    });
  }

  closeAccount(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeReplica());
  }

  /** Erases the account that was opened last. Can be repeated after a storage error. */
  eraseAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeReplica();
      if (!this.lastUserId) return;
      const storage = new AccountStorage(this.options.storage, this.lastUserId, (storageError) =>
        this.outputs.setState({ storageError }),
      );
      await storage.removeValues(await storage.listKeys());
    });
  }

  private async closeReplica(): Promise<void> {
    const account = this.current;
    this.current = null;
    account?.synchronizer.cancelRetry();
    const closing = account?.replica.close();
    this.outputs.setState(this.outputs.store.getInitialState());
    await closing;
  }
}
