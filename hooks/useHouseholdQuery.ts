import {
  keepPreviousData,
  type QueryClient,
  type QueryFilters,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { Collection } from '@/lib/api/collections';
import type { ChangeEvent, SyncEngine } from '@/lib/sync/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { collections: readonly Collection[] };
  }
}

interface HouseholdQueryOptions<Data> {
  /** Identifies the query within the household. Must include every input of `read`. */
  key: readonly unknown[];
  /** A change to any of these reruns `read`. */
  collections: readonly Collection[];
  read(syncEngine: SyncEngine, householdId: string): Promise<Data>;
  /** Keeps the previous result visible while a changed `key` loads, as for paging. */
  keepsPreviousData?: boolean;
}

/** Reads the current household's local cache and follows its changes. */
export function useHouseholdQuery<Data>({
  key,
  collections,
  read,
  keepsPreviousData,
}: HouseholdQueryOptions<Data>): UseQueryResult<Data> {
  const { syncEngine } = useServices();
  const { id: householdId } = useHousehold();
  return useQuery({
    queryKey: [householdId, ...key],
    queryFn: () => read(syncEngine, householdId),
    meta: { collections },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  // Invalidation alone does not restart a first read, which may have begun before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function buildChangeFilters({ householdId, collections }: ChangeEvent): QueryFilters {
  return {
    queryKey: [householdId],
    predicate: ({ meta }) =>
      collections.some((collection) => meta?.collections.includes(collection)),
  };
}
