import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatCount } from '@/lib/format/text';
import { describeChange, describeEndpoints, type TrendTextContext } from '@/lib/trends/trend-text';
import type { WeightFlag } from '@/lib/trends/weight-flags';

interface WeightFlagListProps {
  flags: readonly WeightFlag[];
  textContext: TrendTextContext;
}

const MAX_FLAG_COUNT = 3;

export function WeightFlagList({ flags, textContext }: WeightFlagListProps): ReactElement {
  const omittedCount = flags.length - MAX_FLAG_COUNT;
  return (
    <>
      {flags.slice(0, MAX_FLAG_COUNT).map((flag, index) => (
        <View key={index} style={styles.row}>
          <Icon name="flag" size={16} color="warning" />
          <View style={styles.text}>
            <Text variant="labelStrong" color="warning">
              {flag.kind === 'gradualLoss' ? 'Gradual' : 'Rapid'}{' '}
              {describeChange(flag, textContext)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {describeEndpoints(flag, textContext)}
            </Text>
          </View>
        </View>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          The chart marks {formatCount(omittedCount, 'earlier flag')} too.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
