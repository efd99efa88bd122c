import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSetArchived } from '@/hooks/rabbits/useSetArchived';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissions } from '@/hooks/usePermissions';
import type { Rabbit } from '@/lib/api/types';

export function ArchivedBanner({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const { isOwner } = usePermissions();
  const setArchived = useSetArchived();
  const { runAction: unarchiveRabbit } = useAsyncAction(() => setArchived(rabbit, false));
  const action = { label: 'Unarchive', onPress: unarchiveRabbit };
  return (
    <Banner
      icon="archive-outline"
      message="Archived. Reminders are silent."
      action={isOwner ? action : undefined}
    />
  );
}
