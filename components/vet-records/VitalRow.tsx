import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/units/useUnits';
import {
  describeDeviation,
  describeUsualRange,
  formatVital,
  VITAL_LABELS,
  type VitalName,
} from '@/lib/vet-records/vitals';

export function VitalRow({ name, value }: { name: VitalName; value: number }): ReactElement {
  const units = useUnits();
  const deviation = describeDeviation(name, value);
  return (
    <ListRow
      title={VITAL_LABELS[name]}
      subtitle={describeUsualRange(name, units)}
      trailing={
        <View style={styles.value}>
          <Text variant="sectionTitle">{formatVital(name, value, units)}</Text>
          {deviation !== null && (
            <Text variant="captionStrong" color="warning" align="right">
              {deviation}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%', alignItems: 'flex-end' } });
