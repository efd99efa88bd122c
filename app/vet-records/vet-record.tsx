import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { DraftBanner } from '@/components/vet-records/DraftBanner';
import { VetRecordDetails } from '@/components/vet-records/VetRecordDetails';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useRabbit } from '@/hooks/rabbits/useRabbits';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { buildScreenTitle, describeDeletion } from '@/lib/vet-records/describe-record';

export function VetRecordScreen({ navigation, route }: ScreenProps<'VetRecord'>): ReactElement {
  const query = useRecords('vetRecords');
  const record = query.data?.find(({ id }) => id === route.params.vetRecordId);
  const title = buildScreenTitle(useRabbit(record?.rabbitId));
  const { data: reminders = [] } = useRecords('reminders');
  const { canModify } = usePermissions();
  const confirmDelete = useConfirmedDelete('vetRecords', 'vet record');
  if (!record) return <MissingRecordScreen title={title} query={query} />;

  const canEdit = canModify('vetRecords', record);
  const formParams = { rabbitId: record.rabbitId, vetRecordId: record.id };
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit vet record"
      color="onSurface"
      onPress={() => navigation.navigate('VetRecordForm', formParams)}
    />
  );
  const deleteRecord = async (): Promise<void> => {
    const message = describeDeletion(record, reminders);
    if (await confirmDelete(record, { message })) navigation.goBack();
  };

  return (
    <Screen header={<StackHeader title={title} accessory={canEdit && editButton} />}>
      {canEdit && <DraftBanner {...formParams} />}
      <VetRecordDetails record={record} />
      {canEdit && (
        <SectionBody>
          <Button
            isDestructive
            variant="text"
            icon="trash-outline"
            label="Delete vet record"
            onPress={deleteRecord}
          />
        </SectionBody>
      )}
    </Screen>
  );
}
