import type { ReactElement } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section, SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { getRabbitAccentColor } from '@/lib/rabbits/rabbit-appearance';

export function ArchivedRabbitsScreen({
  navigation,
}: ScreenProps<'ArchivedRabbits'>): ReactElement {
  const { query, archivedRabbits } = useRabbits();

  function renderContent(): ReactElement {
    if (archivedRabbits.length === 0)
      return <EmptyState illustration="rabbits" message="No rabbits are archived." />;
    return (
      <>
        {archivedRabbits.map((rabbit) => (
          <Section key={rabbit.id} color={getRabbitAccentColor(rabbit.id)}>
            <ListRow
              hasDivider={false}
              leading={<RabbitAvatar rabbit={rabbit} size={56} />}
              title={rabbit.name}
              titleVariant="sectionTitle"
              subtitle={rabbit.breed}
              onPress={() => navigation.navigate('RabbitDetail', { rabbitId: rabbit.id })}
            />
          </Section>
        ))}
        <SectionBody>
          <Text variant="bodySmall" color="onSurfaceVariant">
            Archived rabbits keep their whole history. They are hidden from Today, and their
            reminders are silent.
          </Text>
        </SectionBody>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title="Archived" />}>
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
