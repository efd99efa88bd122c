import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionBody } from '@/components/ui/Section';
import type { ConfirmOptions } from '@/hooks/ui/useConfirm';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import type { RecordOf, WritableCollection } from '@/lib/api/collections';

interface DeleteRecordButtonProps<Name extends WritableCollection> {
  collection: Name;
  record: RecordOf<Name>;
  /** The lowercase user-facing name of the record type. */
  recordLabel: string;
  confirmOptions?: Partial<ConfirmOptions>;
  /** Called after the deletion, before the screen closes. */
  onDeleted?: () => void;
}

/** Deletes `record` after confirmation, then closes the screen. */
export function DeleteRecordButton<Name extends WritableCollection>({
  collection,
  record,
  recordLabel,
  confirmOptions,
  onDeleted,
}: DeleteRecordButtonProps<Name>): ReactElement {
  const navigation = useNavigation();
  const confirmDelete = useConfirmedDelete(collection, recordLabel);

  async function deleteAndClose(): Promise<void> {
    if (!(await confirmDelete(record, confirmOptions))) return;
    onDeleted?.();
    navigation.goBack();
  }

  return (
    <SectionBody>
      <Button
        isDestructive
        variant="text"
        icon="trash-outline"
        label={`Delete ${recordLabel}`}
        onPress={deleteAndClose}
      />
    </SectionBody>
  );
}
