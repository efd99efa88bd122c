import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import type { Reminder } from '@/lib/api/types';

interface DeleteReminderRowProps {
  reminder: Reminder;
  onDeleted: () => void;
}

export function DeleteReminderRow({ reminder, onDeleted }: DeleteReminderRowProps): ReactElement {
  const confirmDelete = useConfirmedDelete('reminders', reminder.title);

  async function deleteReminder(): Promise<void> {
    const isDeleted = await confirmDelete(reminder, {
      title: `Delete ${reminder.title}?`,
      message:
        'This removes the reminder and its history for everyone. To keep the history, pause it instead.',
    });
    if (isDeleted) onDeleted();
  }

  return (
    <ListRow
      icon="trash-outline"
      iconColor="error"
      title="Delete reminder"
      titleColor="error"
      onPress={deleteReminder}
    />
  );
}
