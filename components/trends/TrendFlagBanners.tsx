import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRabbitHistories } from '@/hooks/trends/useTrends';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import { useNow } from '@/hooks/useNow';
import {
  FLAG_CATEGORY_DETAILS,
  type FlagNotice,
  type FlagNoticeGroup,
  listFlagNoticeGroups,
} from '@/lib/trends/flag-notices';

export function TrendFlagBanners(): ReactNode {
  const groups = listFlagNoticeGroups(useRabbitHistories(), useNow(), useTrendTextContext());
  return groups.map((group) => <FlagBanner key={group.category} group={group} />);
}

function FlagBanner({ group }: { group: FlagNoticeGroup }): ReactElement {
  const { category, title, subtitle, notices } = group;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyNotice = notices.length === 1 ? notices[0] : undefined;

  function openTrends({ rabbit }: FlagNotice): void {
    navigation.navigate('RabbitDetail', { rabbitId: rabbit.id, tab: 'trends' });
  }

  return (
    <Section color="warning">
      <ListRow
        hasDivider={false}
        icon={FLAG_CATEGORY_DETAILS[category].icon}
        iconColor="warning"
        title={title}
        subtitle={subtitle}
        onPress={() => (onlyNotice ? openTrends(onlyNotice) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ActionSheet
          title={title}
          options={notices.map((notice) => ({
            label: notice.rabbit.name,
            description: notice.summary,
            leading: <RabbitAvatar rabbit={notice.rabbit} size={36} />,
            onPress: () => openTrends(notice),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
