import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useRabbitHistory } from '@/hooks/trends/useTrends';
import { useHousehold } from '@/hooks/useHousehold';
import { useNow } from '@/hooks/useNow';
import type { Rabbit } from '@/lib/api/types';
import { CATEGORY_BY_FLAG_KIND, FLAG_CATEGORY_DETAILS } from '@/lib/trends/flag-notices';
import { listCurrentFlags } from '@/lib/trends/flags';

export function TrendFlagBadges({ rabbit }: { rabbit: Rabbit }): ReactNode {
  const { timeZone } = useHousehold();
  const history = useRabbitHistory(rabbit.id);
  const now = useNow();
  if (!history) return null;

  return listCurrentFlags(history, now, timeZone).map(({ kind }) => (
    <Badge key={kind} tone="warning" {...FLAG_CATEGORY_DETAILS[CATEGORY_BY_FLAG_KIND[kind]]} />
  ));
}
