import { useToast } from '@/hooks/ui/useToast';
import { useAccount } from '@/hooks/useAccount';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import type { CreateBodies } from '@/lib/api/collections';
import type { LogEntry } from '@/lib/api/types';
import { generateId } from '@/lib/ids';

export function useDeleteLog(): (log: LogEntry) => Promise<unknown> {
  const { id: userId } = useAccount();
  const { createRecord, deleteRecord } = useRecordWriter();
  const deleteAfterConfirmation = useConfirmedDelete('logs', 'log');
  const showToast = useToast();

  function createCopy({ rabbitId, type, at, data, notes, createdAt }: LogEntry): Promise<unknown> {
    const body = { id: generateId(), rabbitId, type, at, data, notes, createdAt };
    return createRecord('logs', body as CreateBodies['logs']);
  }

  async function deleteWithUndo(log: LogEntry): Promise<void> {
    await deleteRecord('logs', log);
    showToast({
      message: 'Log deleted',
      actions: [{ label: 'Undo', onPress: () => createCopy(log) }],
    });
  }

  return (log) => {
    // Undo creates a copy, which would reattribute another member's log or raise an alert again.
    const canUndo = log.authorId === userId && !isUrgentLog(log);
    return canUndo ? deleteWithUndo(log) : deleteAfterConfirmation(log);
  };
}
