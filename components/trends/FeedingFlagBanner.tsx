import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { FLAG_CATEGORY_DETAILS } from '@/lib/trends/flag-notices';
import { findFeedingFlag } from '@/lib/trends/flags';
import type { RabbitHistory } from '@/lib/trends/history';

export function FeedingFlagBanner({ history }: { history: RabbitHistory }): ReactElement | null {
  const { formatRelativeDateTime } = useFormatter();
  const now = useNow();
  const flag = findFeedingFlag(history, now);
  if (!flag) return null;

  const { label, icon } = FLAG_CATEGORY_DETAILS.feeding;
  return (
    <Section color="warning">
      <ListRow
        hasDivider={false}
        icon={icon}
        iconColor="warning"
        title={label}
        subtitle={`Last logged: ${formatRelativeDateTime(flag.lastFeedingAt, now)}`}
      />
    </Section>
  );
}
