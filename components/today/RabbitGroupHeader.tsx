import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import type { Rabbit } from '@/lib/api/types';
import { describeLatestLogs } from '@/lib/logs/describe-latest-logs';
import { formatRabbitNames } from '@/lib/reminders/due-text';

const AVATAR_SIZE = 36;
const SHARED_AVATAR_SIZE = 24;
const MAX_TITLE_NAME_COUNT = 4;

export function RabbitGroupHeader({ rabbit, now }: { rabbit: Rabbit; now: number }): ReactElement {
  const { navigate } = useNavigation();
  const { data: latestLogs } = useHouseholdQuery({
    key: ['latestLogs'],
    collections: ['logs'],
    read: (syncEngine, householdId) => syncEngine.listLatestLogs(householdId),
  });
  const rabbitLogs = latestLogs?.filter((log) => log.rabbitId === rabbit.id);

  return (
    <ListRow
      hasDivider={false}
      leading={
        <View style={styles.avatars}>
          <RabbitAvatar rabbit={rabbit} size={AVATAR_SIZE} />
        </View>
      }
      title={rabbit.name}
      titleVariant="sectionTitle"
      subtitle={rabbitLogs ? describeLatestLogs(rabbitLogs, now) : '…'}
      onPress={() => navigate('RabbitDetail', { rabbitId: rabbit.id })}
    />
  );
}

export function SharedGroupHeader({ rabbits }: { rabbits: readonly Rabbit[] }): ReactElement {
  const names = formatRabbitNames(rabbits);
  const hasNamesInTitle = rabbits.length <= MAX_TITLE_NAME_COUNT;
  return (
    <ListRow
      hasDivider={false}
      leading={
        <View style={styles.avatars}>
          {rabbits.slice(0, 2).map((rabbit, index) => (
            <View key={rabbit.id} style={index > 0 && styles.secondAvatar}>
              <RabbitAvatar rabbit={rabbit} size={SHARED_AVATAR_SIZE} />
            </View>
          ))}
        </View>
      }
      title={hasNamesInTitle ? names : `${rabbits.length} rabbits`}
      titleVariant="sectionTitle"
      subtitle={hasNamesInTitle ? 'Shared reminders' : names}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the name with the titles of the rows, whose icons are narrower.
  avatars: { width: AVATAR_SIZE, height: AVATAR_SIZE, marginHorizontal: -2 },
  secondAvatar: { position: 'absolute', right: 0, bottom: 0 },
});
