import { upperFirst } from 'es-toolkit';

import { type ConfirmOptions, useConfirm } from '@/hooks/ui/useConfirm';
import { useErrorToast, useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { RecordOf, WritableCollection } from '@/lib/api/collections';

/**
 * Returns a function that deletes a record after confirmation and reports whether it did.
 * `recordLabel` names the record to the user, and `options` override the default dialog.
 */
export function useConfirmedDelete<Name extends WritableCollection>(
  collection: Name,
  recordLabel: string,
): (record: RecordOf<Name>, options?: Partial<ConfirmOptions>) => Promise<boolean> {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const { deleteRecord } = useRecordWriter();

  return async (record, options) => {
    const isConfirmed = await confirm({
      title: `Delete this ${recordLabel}?`,
      message: 'It will be removed for everyone in your household. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      ...options,
    });
    if (!isConfirmed) return false;
    try {
      await deleteRecord(collection, record);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({ message: `${upperFirst(recordLabel)} deleted` });
    return true;
  };
}
