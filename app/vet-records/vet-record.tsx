import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { DeleteRecordButton } from '@/components/records/DeleteRecordButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { DraftBanner } from '@/components/vet-records/DraftBanner';
import { VetRecordDetails } from '@/components/vet-records/VetRecordDetails';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useRabbit } from '@/hooks/rabbits/useRabbits';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { buildScreenTitle, describeDeletion } from '@/lib/vet-records/describe-record';

export function VetRecordScreen({ navigation, route }: ScreenProps<'VetRecord'>): ReactElement {
  const query = useRecords('vetRecords');
  const record = query.data?.find(({ id }) => id === route.params.vetRecordId);
  const title = buildScreenTitle(useRabbit(record?.rabbitId));
  const { data: reminders = [] } = useRecords('reminders');
  const { canModify } = usePermissions();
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

  return (
    <Screen header={<StackHeader title={title} accessory={canEdit && editButton} />}>
      {canEdit && <DraftBanner {...formParams} />}
      <VetRecordDetails record={record} />
      {canEdit && (
        <DeleteRecordButton
          collection="vetRecords"
          record={record}
          recordLabel="vet record"
          confirmOptions={{ message: describeDeletion(record, reminders) }}
        />
      )}
    </Screen>
  );
}
