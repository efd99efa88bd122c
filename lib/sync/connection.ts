import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/lib/api/api-client';
import { ApiError } from '@/lib/api/api-error';
import type { SyncState } from '@/lib/sync/types';

/** Ends a sync step that has nothing to report. */
export class SyncAbortedError extends Error {
  override name = 'SyncAbortedError';
}

type ConnectionState = Partial<Pick<SyncState, 'isOffline' | 'isSessionExpired'>>;

/**
 * Runs one exchange at a time: a request and the storing of its response. Each response is
 * therefore at least as new as the cache, and can overwrite it without comparing versions.
 */
export class Connection {
  private readonly mutex = new Mutex();
  /** True after a 401 and after the account is closed. */
  isPaused = false;
  successCount = 0;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly setState: (state: ConnectionState) => void,
  ) {}

  runExchange<Result>(exchange: (apiClient: ApiClient) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isPaused) throw new SyncAbortedError('The connection is paused');
      try {
        const result = await exchange(this.apiClient);
        this.successCount += 1;
        this.setState({ isOffline: false });
        return result;
      } catch (error) {
        if (error instanceof ApiError) this.recordFailure(error);
        throw error;
      }
    });
  }

  private recordFailure({ kind }: ApiError): void {
    const isSessionExpired = kind === 'unauthenticated';
    if (isSessionExpired) this.isPaused = true;
    this.setState({
      isOffline: kind === 'unreachable' || kind === 'unavailable',
      isSessionExpired,
    });
  }
}
