import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LogsTab } from '@/components/logs/LogsTab';
import { MilestonesTab } from '@/components/milestones/MilestonesTab';
import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { PhotosTab } from '@/components/photos/PhotosTab';
import { ArchivedBanner } from '@/components/rabbits/ArchivedBanner';
import { RabbitHeader } from '@/components/rabbits/RabbitHeader';
import { RabbitTabBar } from '@/components/rabbits/RabbitTabBar';
import { RemindersTab } from '@/components/reminders/RemindersTab';
import { TrendsTab } from '@/components/trends/TrendsTab';
import { Screen } from '@/components/ui/Screen';
import { VetRecordsTab } from '@/components/vet-records/VetRecordsTab';
import type { RabbitTabName, ScreenProps } from '@/hooks/navigation/routes';
import { useRecords } from '@/hooks/useRecords';
import type { Rabbit } from '@/lib/api/types';

const TAB_COMPONENTS: Record<RabbitTabName, ComponentType<{ rabbit: Rabbit }>> = {
  logs: LogsTab,
  trends: TrendsTab,
  reminders: RemindersTab,
  vet: VetRecordsTab,
  photos: PhotosTab,
  milestones: MilestonesTab,
};

export function RabbitDetailScreen({
  navigation,
  route,
}: ScreenProps<'RabbitDetail'>): ReactElement {
  const { rabbitId, tab: selectedTab = 'logs' } = route.params;
  const query = useRecords('rabbits');
  const rabbit = query.data?.find(({ id }) => id === rabbitId);
  if (!rabbit) return <MissingRecordScreen title="Rabbit" query={query} />;

  const TabContent = TAB_COMPONENTS[selectedTab];

  return (
    <Screen isScrollable={false} header={<RabbitHeader rabbit={rabbit} />}>
      {rabbit.archived && <ArchivedBanner rabbit={rabbit} />}
      <RabbitTabBar selectedTab={selectedTab} onSelect={(tab) => navigation.setParams({ tab })} />
      <View key={rabbit.id} style={styles.tabContent}>
        <TabContent rabbit={rabbit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ tabContent: { flex: 1 } });
