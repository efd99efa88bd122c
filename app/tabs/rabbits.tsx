import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoRabbitsState } from '@/components/rabbits/NoRabbitsState';
import { RabbitCard } from '@/components/rabbits/RabbitCard';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useHousehold } from '@/hooks/useHousehold';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';

export function RabbitsScreen(): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const household = useHousehold();
  const { canCreate } = usePermissions();
  const { query, activeRabbits, archivedRabbits } = useRabbits();
  const addButton = canCreate('rabbits') && (
    <Button
      isCompact
      icon="add"
      label="Add"
      aria-label="Add a rabbit"
      onPress={() => navigation.navigate('RabbitForm')}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Rabbits" caption={household.name} accessory={addButton} />}
      onRefresh={() => syncEngine.syncAll()}
    >
      <QueryState query={query}>
        {() =>
          activeRabbits.length === 0 ? (
            <NoRabbitsState />
          ) : (
            activeRabbits.map((rabbit) => <RabbitCard key={rabbit.id} rabbit={rabbit} />)
          )
        }
      </QueryState>
      {archivedRabbits.length > 0 && (
        <ListRow
          hasDivider={false}
          icon="archive-outline"
          title={`Archived (${archivedRabbits.length})`}
          titleVariant="body"
          titleColor="onSurfaceVariant"
          onPress={() => navigation.navigate('ArchivedRabbits')}
        />
      )}
    </Screen>
  );
}
