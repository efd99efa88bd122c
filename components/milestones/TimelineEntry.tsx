import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UploadBadge } from '@/components/media/UploadBadge';
import { MilestonePhoto } from '@/components/milestones/MilestonePhoto';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { MILESTONE_CATEGORY_DETAILS } from '@/constants/milestone-categories';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import { usePermissions } from '@/hooks/usePermissions';
import type { Milestone, Rabbit } from '@/lib/api/types';
import { describeMilestone } from '@/lib/milestones/timeline';
import type { LocalRecord } from '@/lib/sync/types';

interface TimelineEntryProps {
  milestone: LocalRecord<Milestone>;
  rabbit: Rabbit;
  /** Draws the line that leads to the next entry. */
  hasConnector: boolean;
}

export function TimelineEntry({
  milestone,
  rabbit,
  hasConnector,
}: TimelineEntryProps): ReactElement {
  const { colors } = useAppTheme();
  const getMemberName = useMemberNames();
  const { icon, color } = MILESTONE_CATEGORY_DETAILS[milestone.category];
  return (
    <View role="group" aria-label={milestone.title} style={styles.entry}>
      <View style={styles.axis}>
        <IconCircle icon={icon} color={color} />
        {hasConnector && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
      </View>
      <View style={styles.content}>
        <EntryHeader milestone={milestone} rabbit={rabbit} />
        {milestone.note !== null && <Text variant="bodySmall">{milestone.note}</Text>}
        {milestone.photoKey !== null && (
          <MilestonePhoto mediaKey={milestone.photoKey} title={milestone.title} />
        )}
        <View style={styles.footer}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
          >{`Added by ${getMemberName(milestone.authorId)}`}</Text>
          <UploadBadge mediaKey={milestone.photoKey} isRecordPending={milestone.isPending} />
        </View>
      </View>
    </View>
  );
}

function EntryHeader({
  milestone,
  rabbit,
}: Omit<TimelineEntryProps, 'hasConnector'>): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canModify = usePermissions().canModify('milestones', milestone);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="sectionTitle">{milestone.title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {describeMilestone(milestone, rabbit, formatter)}
        </Text>
      </View>
      {canModify && (
        <IconButton
          icon="create-outline"
          label={`Edit ${milestone.title}`}
          onPress={() =>
            navigation.navigate('MilestoneForm', { rabbitId: rabbit.id, milestoneId: milestone.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  axis: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, borderRadius: 1 },
  content: { flex: 1, gap: 6, paddingBottom: 20 },
  header: { flexDirection: 'row', marginRight: -SPACING.sm },
  titles: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
