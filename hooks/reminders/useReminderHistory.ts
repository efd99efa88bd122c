import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { REMINDER_STATE_COLLECTIONS } from '@/hooks/reminders/useReminderStates';
import { useHousehold } from '@/hooks/useHousehold';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { type HistoryPage, loadHistory } from '@/lib/reminders/history';

const PAGE_SIZE = 60;

interface ReminderHistory {
  query: UseQueryResult<HistoryPage>;
  loadMore(): void;
}

/** Reads the history of one reminder, or of the household without `reminderId`. */
export function useReminderHistory(reminderId: string | undefined): ReminderHistory {
  const { timeZone } = useHousehold();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useHouseholdQuery({
    key: ['reminderHistory', timeZone, reminderId, limit],
    collections: REMINDER_STATE_COLLECTIONS,
    read: (syncEngine, id) => loadHistory(syncEngine, { id, timeZone }, { reminderId, limit }),
    keepsPreviousData: true,
  });

  function loadMore(): void {
    if (query.data?.hasMore) setLimit(query.data.entries.length + PAGE_SIZE);
  }

  return { query, loadMore };
}
