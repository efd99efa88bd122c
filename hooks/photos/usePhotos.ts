import type { UseQueryResult } from '@tanstack/react-query';

import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import type { Photo } from '@/lib/api/types';
import { selectRabbitPhotos } from '@/lib/photos/photo-grid';
import type { LocalRecord } from '@/lib/sync/types';

/** Returns the photos of one rabbit, newest first. */
export function usePhotos(rabbitId: string): UseQueryResult<LocalRecord<Photo>[]> {
  return useHouseholdQuery({
    key: ['photos', rabbitId],
    collections: ['photos'],
    read: async (syncEngine, householdId) =>
      selectRabbitPhotos(await syncEngine.listRecords(householdId, 'photos'), rabbitId),
  });
}
