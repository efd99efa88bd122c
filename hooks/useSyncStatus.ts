import { useStore } from 'zustand';

import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { SyncState } from '@/lib/sync/types';

/** Subscribes to one value of the sync state. `selector` must return a stable reference. */
export function useSyncStatus<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useServices().syncEngine.store, selector);
}

/** Reports whether the current household's first download has finished. */
export function useIsHouseholdDownloaded(): boolean {
  const { id } = useHousehold();
  return useSyncStatus((state) => state.householdStatuses[id]?.isDownloaded ?? false);
}
