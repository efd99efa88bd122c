import { capitalize } from 'es-toolkit';

import { useConfirm } from '@/hooks/ui/useConfirm';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { RecordOf, WritableCollection } from '@/lib/api/collections';
import { describeError } from '@/lib/api/describe-error';

/**
 * Returns a function that deletes a record after confirmation and reports whether it did.
 * `recordLabel` is the lowercase user-facing name of the record type.
 */
export function useConfirmedDelete<Name extends WritableCollection>(
  collection: Name,
  recordLabel: string,
): (record: RecordOf<Name>) => Promise<boolean> {
  const confirm = useConfirm();
  const showToast = useToast();
  const { deleteRecord } = useRecordWriter();

  return async (record) => {
    const isConfirmed = await confirm({
      title: `Delete this ${recordLabel}?`,
      message: 'It will be removed for everyone in your household. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteRecord(collection, record);
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
      return false;
    }
    showToast({ message: `${capitalize(recordLabel)} deleted` });
    return true;
  };
}
