import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { useRabbits } from '@/hooks/rabbits/useRabbits';

export function EmergencyCardLinks(): ReactElement | null {
  const navigation = useNavigation();
  const { activeRabbits } = useRabbits();
  if (activeRabbits.length === 0) return null;
  return (
    <Section isPadded color="rabbits" title="Show the vet" accessory="Emergency cards">
      <ChipRow isScrollable>
        {activeRabbits.map((rabbit) => (
          <Chip
            key={rabbit.id}
            leading={<RabbitAvatar rabbit={rabbit} size={26} />}
            label={rabbit.name}
            aria-label={`${rabbit.name}’s emergency card`}
            onPress={() => navigation.navigate('EmergencyCard', { rabbitId: rabbit.id })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
