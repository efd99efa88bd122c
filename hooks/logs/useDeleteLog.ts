import { useConfirm } from '@/hooks/ui/useConfirm';
import { useToast } from '@/hooks/ui/useToast';
import { useAccount } from '@/hooks/useAccount';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import type { CreateBodies } from '@/lib/api/collections';
import type { LogEntry } from '@/lib/api/types';
import { generateId } from '@/lib/ids';

export function useDeleteLog(): (log: LogEntry) => Promise<void> {
  const { id: userId } = useAccount();
  const { createRecord, deleteRecord } = useRecordWriter();
  const confirm = useConfirm();
  const showToast = useToast();

  function createCopy({ rabbitId, type, at, data, notes, createdAt }: LogEntry): Promise<unknown> {
    const body = { id: generateId(), rabbitId, type, at, data, notes, createdAt };
    return createRecord('logs', body as CreateBodies['logs']);
  }

  function confirmDeletion(): Promise<boolean> {
    return confirm({
      title: 'Delete this log?',
      message: 'It will be removed for everyone in the household. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return async (log) => {
    // Undo creates a copy, which would reattribute another member's log or raise an alert again.
    const canUndo = log.authorId === userId && !isUrgentLog(log);
    if (!canUndo && !(await confirmDeletion())) return;
    await deleteRecord('logs', log);
    showToast({
      message: 'Log deleted',
      actions: canUndo ? [{ label: 'Undo', onPress: () => createCopy(log) }] : undefined,
    });
  };
}
