import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { MILESTONE_CATEGORY_DETAILS } from '@/constants/milestone-categories';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { describeAnniversary, listAnniversaries } from '@/lib/milestones/anniversaries';

export function AnniversaryBanners(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { activeRabbits } = useRabbits();
  const { data: milestones = [] } = useRecords('milestones');

  return listAnniversaries(activeRabbits, milestones, today).map((anniversary) => {
    const { rabbit, category } = anniversary;
    const { icon, color } = MILESTONE_CATEGORY_DETAILS[category];
    return (
      <Section key={`${rabbit.id}:${category}`} color={color}>
        <ListRow
          {...describeAnniversary(anniversary, formatter)}
          hasDivider={false}
          leading={<IconCircle icon={icon} color={color} size={32} />}
          onPress={() =>
            navigation.navigate('RabbitDetail', { rabbitId: rabbit.id, tab: 'milestones' })
          }
        />
      </Section>
    );
  });
}
