import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeightChart } from '@/components/trends/WeightChart';
import { WeightFlagList } from '@/components/trends/WeightFlagList';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import { formatCount, joinDetails } from '@/lib/format/text';
import { CATEGORY_BY_FLAG_KIND, FLAG_CATEGORY_DETAILS } from '@/lib/trends/flag-notices';
import {
  describeChange,
  describeOverallChange,
  describeWeight,
  formatDay,
} from '@/lib/trends/trend-text';
import type { Trends } from '@/lib/trends/trends';
import { buildWeightChart } from '@/lib/trends/weight-chart';
import { findCurrentWeightFlag } from '@/lib/trends/weight-flags';
import type { Weight } from '@/lib/trends/weights';
import { formatWeight } from '@/lib/units/weight';

/** Selects the latest weight initially, and again whenever `weights` changes. */
function useSelectedIndex(weights: readonly Weight[]): [number, (index: number) => void] {
  const [selection, setSelection] = useState<{ weights: readonly Weight[]; index: number }>();
  const selectedIndex = selection?.weights === weights ? selection.index : weights.length - 1;
  return [selectedIndex, (index) => setSelection({ weights, index })];
}

export function WeightTrend({ trends }: { trends: Trends }): ReactElement | null {
  const { weights, weightFlags, history } = trends;
  const textContext = useTrendTextContext();
  const [selectedIndex, selectIndex] = useSelectedIndex(weights);
  const selectedWeight = weights[selectedIndex];
  if (!selectedWeight) return null;

  const { at, day, grams, source } = selectedWeight;
  const isLatestSelected = selectedIndex === weights.length - 1;
  const currentFlag = findCurrentWeightFlag(history.weights, textContext.today);
  const overallChange = describeOverallChange(weights, textContext);

  return (
    <>
      <View style={styles.headline}>
        <View>
          <Text variant="screenTitle">{formatWeight(grams, textContext.units)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails([
              formatDay(day, textContext),
              source === 'vet' ? 'At the vet' : textContext.formatter.formatTime(at),
            ])}
          </Text>
        </View>
        {currentFlag && (
          <View style={[styles.badge, !isLatestSelected && styles.invisible]}>
            <Badge
              tone="warning"
              icon={FLAG_CATEGORY_DETAILS[CATEGORY_BY_FLAG_KIND[currentFlag.kind]].icon}
              label={describeChange(currentFlag, textContext)}
            />
          </View>
        )}
      </View>
      <WeightChart
        chart={buildWeightChart(trends, textContext)}
        selectedIndex={selectedIndex}
        selectedText={describeWeight(selectedWeight, textContext)}
        onSelect={selectIndex}
      />
      <Text variant="bodySmall">
        {overallChange
          ? joinDetails([overallChange, formatCount(weights.length, 'weigh-in')])
          : 'One weigh-in in this period. A second one will show the trend.'}
      </Text>
      <WeightFlagList flags={weightFlags} textContext={textContext} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
  },
  badge: { flexGrow: 1, flexBasis: 110, flexDirection: 'row', justifyContent: 'flex-end' },
  // Retains the layout, so that the chart does not move during a drag.
  invisible: { opacity: 0 },
});
