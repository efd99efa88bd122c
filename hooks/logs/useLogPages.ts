import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import type { LogEntry, LogType } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';

const LOG_PAGE_SIZE = 50;

interface LogPages {
  query: UseQueryResult<LocalRecord<LogEntry>[]>;
  loadNextPage: () => void;
}

/** Reads a rabbit's logs, newest first. A null `type` includes every type. */
export function useLogPages(rabbitId: string, type: LogType | null): LogPages {
  const [limit, setLimit] = useState(LOG_PAGE_SIZE);
  const query = useHouseholdQuery({
    key: ['logPages', rabbitId, type, limit],
    collections: ['logs'],
    read: (syncEngine, householdId) =>
      syncEngine.listLogs(householdId, { rabbitId, types: type ? [type] : undefined, limit }),
    keepsPreviousData: true,
  });

  function loadNextPage(): void {
    if (query.data?.length === limit) setLimit(limit + LOG_PAGE_SIZE);
  }

  return { query, loadNextPage };
}
