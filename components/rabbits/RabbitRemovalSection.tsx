import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSetArchived } from '@/hooks/rabbits/useSetArchived';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import type { Rabbit } from '@/lib/api/types';

interface RabbitRemovalSectionProps {
  rabbit: Rabbit;
  onArchivedChange: () => void;
  onDeleted: () => void;
}

export function RabbitRemovalSection({
  rabbit,
  onArchivedChange,
  onDeleted,
}: RabbitRemovalSectionProps): ReactElement {
  const setArchived = useSetArchived();
  const confirmDelete = useConfirmedDelete('rabbits', rabbit.name);

  const { runAction: toggleArchived } = useAsyncAction(async () => {
    await setArchived(rabbit, !rabbit.archived);
    onArchivedChange();
  });

  async function deleteRabbit(): Promise<void> {
    const isDeleted = await confirmDelete(rabbit, {
      title: `Delete ${rabbit.name}?`,
      message: `This removes ${rabbit.name}’s logs, reminders, vet records, photos and milestones for everyone. It can’t be undone.`,
      confirmationText: rabbit.name,
    });
    if (isDeleted) onDeleted();
  }

  return (
    <Section color="error">
      <ListRow
        hasDivider={false}
        icon="archive-outline"
        title={rabbit.archived ? 'Unarchive' : 'Archive'}
        subtitle={
          rabbit.archived
            ? 'Lists this rabbit again and resumes their reminders.'
            : 'Hides this rabbit and silences their reminders. The history is kept.'
        }
        onPress={toggleArchived}
      />
      <ListRow
        icon="trash-outline"
        iconColor="error"
        title="Delete"
        titleColor="error"
        subtitle="Removes this rabbit and their whole history."
        onPress={deleteRabbit}
      />
    </Section>
  );
}
