import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRabbits } from '@/hooks/rabbits/useRabbits';

export function EmergencyCardLinks(): ReactElement | null {
  const navigation = useNavigation();
  const { activeRabbits } = useRabbits();
  if (activeRabbits.length === 0) return null;
  return (
    <Section color="rabbits" title="Show the vet">
      {activeRabbits.map((rabbit) => (
        <ListRow
          key={rabbit.id}
          leading={<RabbitAvatar rabbit={rabbit} size={36} />}
          title={`${rabbit.name}’s emergency card`}
          subtitle="Weight, medicines, last food and droppings"
          onPress={() => navigation.navigate('EmergencyCard', { rabbitId: rabbit.id })}
        />
      ))}
    </Section>
  );
}
