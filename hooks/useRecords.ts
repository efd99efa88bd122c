import type { UseQueryResult } from '@tanstack/react-query';

import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import type { RecordOf } from '@/lib/api/collections';
import type { ListableCollection, LocalRecord } from '@/lib/sync/types';

/** Returns every record of `collection` in the current household, oldest first. */
export function useRecords<Name extends ListableCollection>(
  collection: Name,
): UseQueryResult<LocalRecord<RecordOf<Name>>[]> {
  return useHouseholdQuery({
    key: [collection],
    collections: [collection],
    read: (syncEngine, householdId) => syncEngine.listRecords(householdId, collection),
  });
}
