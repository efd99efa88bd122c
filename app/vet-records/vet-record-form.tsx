import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { RecordLoader } from '@/components/navigation/RecordLoader';
import { VetRecordForm } from '@/components/vet-records/form/VetRecordForm';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useVetRecordDraft } from '@/hooks/vet-records/useVetRecordDraft';

const TITLE = 'Vet record';

export function VetRecordFormScreen({ route }: ScreenProps<'VetRecordForm'>): ReactElement {
  const { rabbitId, vetRecordId } = route.params;
  const { draftQuery } = useVetRecordDraft(route.params);
  if (draftQuery.isPending) return <MissingRecordScreen title={TITLE} query={draftQuery} />;
  return (
    <RecordLoader collection="vetRecords" recordId={vetRecordId} title={TITLE}>
      {(record) => (
        <VetRecordForm rabbitId={rabbitId} record={record} initialDraft={draftQuery.data ?? null} />
      )}
    </RecordLoader>
  );
}
