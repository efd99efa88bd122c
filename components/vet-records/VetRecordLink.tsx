import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';

/** Renders nothing when `vetRecordId` is null or its record has been deleted. */
export function VetRecordLink({
  vetRecordId,
}: {
  vetRecordId: string | null;
}): ReactElement | null {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const record = useRecords('vetRecords').data?.find(({ id }) => id === vetRecordId);
  if (!record) return null;
  return (
    <Section
      color="health"
      icon="medkit"
      title="Vet record"
      accessory={formatDate(record.date)}
      onPress={() => navigation.navigate('VetRecord', { vetRecordId: record.id })}
    />
  );
}
