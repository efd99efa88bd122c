import type { ReactElement } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { LogRow } from '@/components/logs/LogRow';
import { DayHeading } from '@/components/ui/DayHeading';
import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import type { LogEntry } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';
import { type CalendarDate, groupByDay } from '@/lib/time/calendar';

interface LogListProps {
  /** Newest first. */
  logs: LocalRecord<LogEntry>[];
  onLogPress: (log: LogEntry) => void;
  onEndReached: () => void;
}

type ListItem = CalendarDate | LocalRecord<LogEntry>;

// A log added while the list is scrolled less than this far is brought into view.
const CONTENT_POSITION_CONFIG = { minIndexForVisible: 0, autoscrollToTopThreshold: 100 };

export function LogList({ logs, onLogPress, onEndReached }: LogListProps): ReactElement {
  const { syncEngine } = useServices();
  const { timeZone, formatRelativeDate } = useFormatter();
  const { canModify } = usePermissions();
  const getMemberName = useMemberNames();
  const now = useNow();
  const paddingBottom = useContentBottomPadding({ hasFloatingButton: true });
  const refreshProps = usePullToRefresh(() => syncEngine.syncAll());
  const dayGroups = groupByDay(logs, (log) => Date.parse(log.at), timeZone);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return <DayHeading>{formatRelativeDate(item, now)}</DayHeading>;
    }
    return (
      <LogRow
        log={item}
        authorName={getMemberName(item.authorId)}
        onPress={canModify('logs', item) ? () => onLogPress(item) : undefined}
      />
    );
  }

  return (
    <FlatList
      data={dayGroups.flatMap(({ date, items }) => [date, ...items])}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
