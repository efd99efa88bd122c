import type { MediaContext } from '@/lib/media/types';
import { coalesceCalls } from '@/lib/sync/coalesce-calls';
import { RetryTimer } from '@/lib/sync/retry-timer';

/**
 * Returns a function that runs `operation` serially and never rejects. A run that returns false or
 * rejects is repeated with backoff until `signal` aborts.
 */
export function createRetryingTask(
  { clock, signal }: MediaContext,
  operation: () => Promise<boolean>,
): () => Promise<void> {
  const retryTimer = new RetryTimer(clock, () => void runTask());
  const runTask = coalesceCalls(async () => {
    if (signal.aborted) return;
    const isComplete = await operation().catch(() => false);
    if (isComplete || signal.aborted) retryTimer.resetBackoff();
    else retryTimer.scheduleRetry();
  });
  signal.addEventListener('abort', () => retryTimer.resetBackoff());
  return runTask;
}
