import { useState } from 'react';

import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { useServices } from '@/hooks/useServices';
import type { LogEntry } from '@/lib/api/types';
import { readLogHistory } from '@/lib/logs/log-history';

/**
 * Returns the recent logs as of mounting, or undefined while they load. They supply only defaults
 * and suggestions, so a failed read returns none instead of preventing a new log.
 */
export function useLogHistory(): LogEntry[] | undefined {
  const { clock } = useServices();
  const { data = [], isFetching } = useHouseholdQuery({
    key: ['logHistory'],
    collections: ['logs'],
    read: (syncEngine, householdId) => readLogHistory(syncEngine, householdId, clock.now()),
  });
  const [history, setHistory] = useState<LogEntry[]>();
  if (!history && !isFetching) setHistory(data);
  return history;
}
