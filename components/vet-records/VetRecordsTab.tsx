import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { DraftBanner } from '@/components/vet-records/DraftBanner';
import { VetRecordList } from '@/components/vet-records/VetRecordList';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Rabbit, VetRecord } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';

export function VetRecordsTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  return (
    <QueryState query={useRecords('vetRecords')}>
      {(records) => (
        <VetRecords
          rabbit={rabbit}
          records={records.filter(({ rabbitId }) => rabbitId === rabbit.id)}
        />
      )}
    </QueryState>
  );
}

interface VetRecordsProps {
  rabbit: Rabbit;
  records: readonly LocalRecord<VetRecord>[];
}

function VetRecords({ rabbit, records }: VetRecordsProps): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const canAdd = usePermissions().canCreate('vetRecords');
  const isEmpty = records.length === 0;
  const addAction: ButtonAction = {
    label: 'Add vet record',
    icon: 'add',
    onPress: () => navigation.navigate('VetRecordForm', { rabbitId: rabbit.id }),
  };

  return (
    <>
      {canAdd && <DraftBanner rabbitId={rabbit.id} />}
      {isEmpty ? (
        <ScreenScrollView onRefresh={syncEngine.syncAll}>
          <EmptyState
            illustration="vet"
            title="No vet records yet"
            message={`${rabbit.name}’s visits, medicines and paperwork go here, ready for the next appointment.`}
            action={canAdd ? addAction : undefined}
          />
        </ScreenScrollView>
      ) : (
        <VetRecordList records={records} hasFloatingButton={canAdd} />
      )}
      {canAdd && !isEmpty && <FloatingButton {...addAction} />}
    </>
  );
}
