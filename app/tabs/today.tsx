import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { HouseholdSwitcher } from '@/components/household/HouseholdSwitcher';
import { QuickLogBar } from '@/components/logs/QuickLogBar';
import { OccurrenceActionsProvider } from '@/components/reminders/OccurrenceActionsProvider';
import { SyncStatusIndicator } from '@/components/sync/SyncStatusIndicator';
import { AgendaFooter } from '@/components/today/AgendaFooter';
import { AgendaSection } from '@/components/today/AgendaSection';
import { DailyProgressChart } from '@/components/today/DailyProgressChart';
import { TodayBanners } from '@/components/today/TodayBanners';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/spacing';
import { useLinkedHousehold } from '@/hooks/navigation/useLinkedHousehold';
import { useAgenda } from '@/hooks/reminders/useAgenda';
import { useReminderTextContext } from '@/hooks/reminders/useReminderTextContext';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useServices } from '@/hooks/useServices';
import type { AgendaGroup } from '@/lib/reminders/agenda';
import { getDayRange, toCalendarDate } from '@/lib/time/calendar';

export function TodayScreen(): ReactElement {
  const { syncEngine } = useServices();
  const textContext = useReminderTextContext();
  const { formatter, now } = textContext;
  const today = toCalendarDate(now, formatter.timeZone);
  const query = useAgenda(today, now);
  const refreshProps = usePullToRefresh(syncEngine.syncAll);
  const listRef = useRef<FlatList<AgendaGroup>>(null);
  useScrollToTop(listRef);
  useLinkedHousehold();

  const header = (
    <TabHeader
      caption={formatter.formatDate(today, 'long')}
      title={<HouseholdSwitcher />}
      accessory={<SyncStatusIndicator />}
    >
      {query.data?.hasReminders && (
        <DailyProgressChart
          items={query.data.progressItems}
          day={getDayRange(today, formatter.timeZone)}
          now={now}
        />
      )}
    </TabHeader>
  );

  return (
    <OccurrenceActionsProvider>
      <Screen isScrollable={false} header={header} footer={<QuickLogBar />}>
        <FlatList
          ref={listRef}
          data={query.data?.groups}
          renderItem={({ item }) => <AgendaSection group={item} textContext={textContext} />}
          initialNumToRender={5}
          windowSize={7}
          ListHeaderComponent={<TodayBanners textContext={textContext} />}
          ListFooterComponent={
            <QueryState query={query}>
              {(agenda) => <AgendaFooter agenda={agenda} textContext={textContext} />}
            </QueryState>
          }
          ListFooterComponentStyle={styles.footer}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.content}
        />
      </Screen>
    </OccurrenceActionsProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.md },
  footer: { flexGrow: 1 },
});
