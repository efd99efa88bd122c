import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { useEffect } from 'react';

import { refreshQueries } from '@/hooks/useHouseholdQuery';
import { useServices } from '@/hooks/useServices';
import type { ArticleNote } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';

const QUERY_KEY = ['articleNotes'];

/** Returns the user's notes by article id. */
export function useArticleNotes(): UseQueryResult<Record<string, LocalRecord<ArticleNote>>> {
  const { syncEngine } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      syncEngine.subscribeToArticleNotes(
        () => void refreshQueries(queryClient, { queryKey: QUERY_KEY }),
      ),
    [syncEngine, queryClient],
  );
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => keyBy(await syncEngine.listArticleNotes(), ({ articleId }) => articleId),
    // No subscription refreshes the result once its last observer has unmounted.
    gcTime: 0,
  });
}
