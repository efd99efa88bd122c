import { memoize } from 'es-toolkit';

import { ApiError } from '@/lib/api/api-error';
import { StorageError } from '@/lib/cache/account-storage';
import { coalesceCalls } from '@/lib/sync/coalesce-calls';
import { SyncAbortedError } from '@/lib/sync/connection';
import { HouseholdPuller } from '@/lib/sync/household-puller';
import { QueueFlusher } from '@/lib/sync/queue-flusher';
import type { Replica } from '@/lib/sync/replica';
import { RetryTimer } from '@/lib/sync/retry-timer';
import type { SyncResult } from '@/lib/sync/types';

/** Resolves to whether the step succeeded. Never rejects. */
type SyncStep = () => Promise<boolean>;

const EXPECTED_ERRORS = [ApiError, StorageError, SyncAbortedError];

async function downloadAccount(replica: Replica): Promise<void> {
  const { account, connection } = replica;
  await connection.runExchange(async (apiClient) => {
    await account.saveValues({ account: await apiClient.getAccount() });
    await replica.eraseInaccessibleCaches();
  });
  await connection.runExchange(async (apiClient) =>
    account.saveValues({ articleNotes: await apiClient.listArticleNotes() }),
  );
}

/** Runs one replica's sync steps in order, and schedules a retry when one fails. */
export class Synchronizer {
  readonly flushQueue: SyncStep;
  private readonly pullAccount: SyncStep;
  private readonly getPullStep: (householdId: string) => SyncStep;
  private readonly retryTimer: RetryTimer;
  private runningSyncCount = 0;
  private failureCount = 0;

  constructor(
    private readonly replica: Replica,
    getRandom?: () => number,
  ) {
    const flusher = new QueueFlusher(replica);
    this.flushQueue = this.createStep(() => flusher.flushQueue());
    this.pullAccount = this.createStep(() => downloadAccount(replica));
    this.getPullStep = memoize((householdId: string) => {
      const puller = new HouseholdPuller(replica, householdId);
      return this.createStep(() => puller.pullChanges());
    });
    this.retryTimer = new RetryTimer(replica.clock, () => void this.syncAll(), getRandom);
    replica.corruptions.subscribe(() => this.recordFailure());
  }

  async refreshAccount(): Promise<SyncResult> {
    return { isSynced: await this.pullAccount() };
  }

  syncHousehold(householdId: string): Promise<SyncResult> {
    const { account } = this.replica;
    return this.trackSync(async () => {
      await this.flushQueue();
      if (!account.listHouseholdIds().includes(householdId)) await this.pullAccount();
      return (await this.getPullStep(householdId)()) && account.canAccessHousehold(householdId);
    });
  }

  syncAll(): Promise<SyncResult> {
    // Timers do not run while the app is suspended.
    this.replica.enforceAccessExpiry();
    return this.trackSync(async () => {
      const previousFailureCount = this.failureCount;
      await this.flushQueue();
      const isAccountSynced = await this.pullAccount();
      const householdIds = this.replica.account.listHouseholdIds();
      const results = await Promise.all(householdIds.map((id) => this.getPullStep(id)()));
      if (this.failureCount === previousFailureCount) this.retryTimer.resetBackoff();
      return isAccountSynced && results.every(Boolean);
    });
  }

  resumeQueue(): void {
    this.replica.connection.isPaused = false;
    this.replica.setState({ isSessionExpired: false });
    void this.flushQueue();
  }

  cancelRetry(): void {
    this.retryTimer.resetBackoff();
  }

  private createStep(runStep: () => Promise<void>): SyncStep {
    return coalesceCalls(async () => {
      try {
        await runStep();
        return true;
      } catch (error) {
        // The store already shows the expected errors.
        if (!EXPECTED_ERRORS.some((type) => error instanceof type))
          console.error('Sync step failed', error);
        this.recordFailure();
        return false;
      }
    });
  }

  private recordFailure(): void {
    this.failureCount += 1;
    if (!this.replica.connection.isPaused) this.retryTimer.scheduleRetry();
  }

  private async trackSync(runSync: SyncStep): Promise<SyncResult> {
    const { store } = this.replica.outputs;
    const previousError = store.getState().storageError;
    this.runningSyncCount += 1;
    this.replica.setState({ isSyncing: true });

    const isSynced = await runSync();

    this.runningSyncCount -= 1;
    const hasRecovered = isSynced && store.getState().storageError === previousError;
    this.replica.setState({
      isSyncing: this.runningSyncCount > 0,
      ...(hasRecovered && { storageError: null }),
    });
    return { isSynced };
  }
}
