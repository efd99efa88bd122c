import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUnsavedCounts } from '@/hooks/useUnsavedCounts';
import type { SyncState } from '@/lib/sync/types';

interface SyncSummary {
  label: string;
  icon: IconName;
  color: ColorToken;
}

function hasIncompleteDownload({ account, householdStatuses }: SyncState): boolean {
  return account?.households.some(({ id }) => !householdStatuses[id]?.isDownloaded) ?? false;
}

export function useSyncSummary(): SyncSummary {
  const { pendingCount, failedCount } = useUnsavedCounts();
  const isOffline = useSyncStatus((state) => state.isOffline);
  const hasStorageError = useSyncStatus((state) => state.storageError !== null);
  const isDownloading = useSyncStatus(hasIncompleteDownload);

  if (failedCount > 0 || hasStorageError)
    return { label: 'Not saved', icon: 'alert-circle', color: 'error' };
  if (isOffline) {
    const label = pendingCount > 0 ? `${pendingCount} pending` : 'Offline';
    return { label, icon: 'cloud-offline-outline', color: 'warning' };
  }
  if (pendingCount > 0 || isDownloading)
    return { label: 'Syncing', icon: 'sync', color: 'onSurfaceVariant' };
  return { label: 'Synced', icon: 'cloud-done-outline', color: 'onSurfaceVariant' };
}
