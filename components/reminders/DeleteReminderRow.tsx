import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useErrorToast, useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Reminder } from '@/lib/api/types';

interface DeleteReminderRowProps {
  reminder: Reminder;
  onDeleted: () => void;
}

export function DeleteReminderRow({ reminder, onDeleted }: DeleteReminderRowProps): ReactElement {
  const { deleteRecord } = useRecordWriter();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  async function deleteReminder(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${reminder.title}?`,
      message:
        'This removes the reminder and its history for everyone. To keep the history, pause it instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('reminders', reminder);
    showToast({ message: `${reminder.title} deleted` });
    onDeleted();
  }

  return (
    <ListRow
      icon="trash-outline"
      iconColor="error"
      title="Delete reminder"
      titleColor="error"
      onPress={() => deleteReminder().catch(showError)}
    />
  );
}
