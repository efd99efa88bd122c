import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResolutionCaption } from '@/components/alerts/ResolutionCaption';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Text } from '@/components/ui/Text';
import { LOG_TYPE_DETAILS } from '@/constants/log-types';
import { SECTION_EDGE_WIDTH, SPACING } from '@/constants/spacing';
import { useUnits } from '@/hooks/units/useUnits';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { hasUrgentSign } from '@/lib/alerts/urgent-signs';
import type { LogEntry } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { describeLogData } from '@/lib/logs/describe-log';
import type { LocalRecord } from '@/lib/sync/types';

interface LogRowProps {
  log: LocalRecord<LogEntry>;
  authorName: string;
  /** Omitted when the user may not change the log. */
  onPress?: () => void;
}

export function LogRow({ log, authorName, onPress }: LogRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatTime } = useFormatter();
  const units = useUnits();
  const { label, icon } = LOG_TYPE_DETAILS[log.type];
  const isUrgent = hasUrgentSign(log);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors[log.type] }]}>
      <ListRow
        leading={<IconCircle icon={icon} color={log.type} size={36} />}
        title={describeLogData(log, units)}
        subtitle={
          <>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails([label, formatTime(Date.parse(log.at)), authorName])}
            </Text>
            {isUrgent && <ResolutionCaption logId={log.id} />}
            {log.notes !== null && (
              <Text variant="bodySmall" style={styles.notes}>
                {log.notes}
              </Text>
            )}
            {(isUrgent || log.isPending) && (
              <View style={styles.badges}>
                {isUrgent && <Badge tone="error" icon="alert-circle" label="Urgent sign" />}
                {log.isPending && <PendingMarker />}
              </View>
            )}
          </>
        }
        trailing={onPress && <Icon name="ellipsis-horizontal" size={18} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: SECTION_EDGE_WIDTH },
  notes: { marginTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
