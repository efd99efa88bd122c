import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/ui/FieldRow';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import type { VetRecord } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';
import { getVetRecordTitle } from '@/lib/vet-records/describe-record';

export function VisitSummary({ record }: { record: LocalRecord<VetRecord> }): ReactElement {
  const { formatDate, formatDateTime } = useFormatter();
  const getMemberName = useMemberNames();
  return (
    <Section isPadded {...VET_SECTIONS.visit} accessory={formatDate(record.date)}>
      <Text selectable variant="heading">
        {getVetRecordTitle(record)}
      </Text>
      <FieldRow>
        <LabeledValue label="Clinic" value={record.clinic} />
        <LabeledValue label="Vet" value={record.vet} />
      </FieldRow>
      <View style={styles.footer}>
        <Text variant="caption" color="onSurfaceVariant">
          Added by {getMemberName(record.authorId)} · {formatDateTime(Date.parse(record.createdAt))}
        </Text>
        {record.isPending && <PendingMarker />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
