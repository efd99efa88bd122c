import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/hooks/useFormatter';
import type { VetRecord } from '@/lib/api/types';
import { formatCount, joinDetails } from '@/lib/format/text';
import type { LocalRecord } from '@/lib/sync/types';
import type { CalendarDate } from '@/lib/time/calendar';
import { getVetRecordTitle } from '@/lib/vet-records/describe-record';
import { findSearchExcerpt } from '@/lib/vet-records/search';

interface VetRecordCardProps {
  record: LocalRecord<VetRecord>;
  searchText: string;
  today: CalendarDate;
}

export function VetRecordCard({ record, searchText, today }: VetRecordCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { followUpAt, attachmentKeys } = record;
  const hasUpcomingFollowUp = followUpAt !== null && followUpAt >= today;

  return (
    <Section
      color={hasUpcomingFollowUp ? 'hay' : 'health'}
      onPress={() => navigation.navigate('VetRecord', { vetRecordId: record.id })}
    >
      <View style={styles.card}>
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="sectionTitle" numberOfLines={2}>
              {getVetRecordTitle(record)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails([formatDate(record.date), record.clinic ?? record.vet])}
            </Text>
          </View>
          {record.isPending && <PendingMarker />}
          <Icon name="chevron-forward" size={18} />
        </View>
        <DetailLine {...VET_SECTIONS.diagnoses} text={record.diagnoses.join(', ')} />
        <DetailLine {...VET_SECTIONS.procedures} text={record.procedures.join(', ')} />
        <DetailLine
          {...VET_SECTIONS.medications}
          text={record.medications.map(({ name }) => name).join(', ')}
        />
        {attachmentKeys.length > 0 && (
          <DetailLine
            icon="attach"
            color="primary"
            text={formatCount(attachmentKeys.length, 'attachment')}
          />
        )}
        <DetailLine icon="search" color="primary" text={findSearchExcerpt(record, searchText)} />
        {hasUpcomingFollowUp && (
          <Badge
            tone="warning"
            icon="calendar"
            label={`Follow-up ${formatDate(followUpAt, 'weekdayDayMonth')}`}
          />
        )}
      </View>
    </Section>
  );
}

interface DetailLineProps {
  icon: IconName;
  color: ColorToken;
  text: string | undefined;
}

function DetailLine({ icon, color, text }: DetailLineProps): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodySmall" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
