import { useMediaState } from '@/hooks/media/useMediaState';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { countFailedUploads, countPendingUploads } from '@/lib/media/upload-counts';

/** Counts the writes and uploads that exist only on this phone. */
export function useUnsavedCounts(): { pendingCount: number; failedCount: number } {
  return {
    pendingCount:
      useSyncStatus((state) => state.pendingWriteCount) + useMediaState(countPendingUploads),
    failedCount:
      useSyncStatus((state) => state.rejectedWrites.length) + useMediaState(countFailedUploads),
  };
}
