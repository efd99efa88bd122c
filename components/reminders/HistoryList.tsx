import type { ReactElement } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { HistoryRow } from '@/components/reminders/HistoryRow';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useReminderHistory } from '@/hooks/reminders/useReminderHistory';
import { useReminderTextContext } from '@/hooks/reminders/useReminderTextContext';
import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useServices } from '@/hooks/useServices';
import type { HistoryEntry } from '@/lib/reminders/history';
import { type CalendarDate, groupByDay } from '@/lib/time/calendar';

interface HistoryListProps {
  /** Omitted for the history of the whole household. */
  reminderId?: string;
  header?: ReactElement;
}

export function HistoryList({ reminderId, header }: HistoryListProps): ReactElement {
  const { syncEngine } = useServices();
  const { query, loadMore } = useReminderHistory(reminderId);
  const textContext = useReminderTextContext();
  const { formatter, now } = textContext;
  const paddingBottom = useContentBottomPadding();
  const refreshProps = usePullToRefresh(syncEngine.syncAll);
  const days = groupByDay(query.data?.entries ?? [], (entry) => entry.dueAt, formatter.timeZone);

  function renderItem({ item }: { item: CalendarDate | HistoryEntry }): ReactElement {
    if (typeof item !== 'string')
      return <HistoryRow entry={item} showsReminder={!reminderId} textContext={textContext} />;
    return <DayHeading>{formatter.formatRelativeDate(item, now)}</DayHeading>;
  }

  return (
    <FlatList
      data={days.flatMap(({ date, items }) => [date, ...items])}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              isCompact={Boolean(header)}
              illustration="reminders"
              title="No history yet"
              message="What is done, snoozed, skipped or missed will show here, with who and when."
            />
          )}
        </QueryState>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
