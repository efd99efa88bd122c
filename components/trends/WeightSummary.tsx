import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AxisLabel } from '@/components/trends/AxisLabel';
import { Text } from '@/components/ui/Text';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { SPARKLINE_DAY_COUNT, useRabbitHistory } from '@/hooks/trends/useTrends';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Rabbit } from '@/lib/api/types';
import { buildLinePath, scalePoint } from '@/lib/charts/line-chart';
import { formatDay } from '@/lib/trends/trend-text';
import { listSparklinePoints } from '@/lib/trends/weight-chart';
import { findCurrentWeightFlag } from '@/lib/trends/weight-flags';
import type { Weight } from '@/lib/trends/weights';
import { formatWeight } from '@/lib/units/weight';

const SPARKLINE_WIDTH = 64;
const SPARKLINE_HEIGHT = 28;
const SPARKLINE_BOUNDS = { left: 2, top: 0, right: SPARKLINE_WIDTH - 2, bottom: SPARKLINE_HEIGHT };

/** The latest weight above a sparkline, or above its date when there is no recent trend. */
export function WeightSummary({ rabbit }: { rabbit: Rabbit }): ReactElement | null {
  const textContext = useTrendTextContext();
  const weights = useRabbitHistory(rabbit.id)?.weights ?? [];
  const latestWeight = weights.at(-1);
  if (!latestWeight) return null;

  const { today, units } = textContext;
  const recentWeights = weights.filter(({ day }) => today - day <= SPARKLINE_DAY_COUNT);
  const isFlagged = findCurrentWeightFlag(weights, today) !== undefined;

  return (
    <View style={styles.summary}>
      <Text variant="sectionTitle" maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}>
        {formatWeight(latestWeight.grams, units)}
      </Text>
      {recentWeights.length > 1 ? (
        <Sparkline weights={recentWeights} isFlagged={isFlagged} />
      ) : (
        <AxisLabel>{formatDay(latestWeight.day, textContext)}</AxisLabel>
      )}
    </View>
  );
}

function Sparkline({
  weights,
  isFlagged,
}: {
  weights: Weight[];
  isFlagged: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const points = listSparklinePoints(weights).map((point) => scalePoint(point, SPARKLINE_BOUNDS));
  return (
    <Svg aria-hidden width={SPARKLINE_WIDTH} height={SPARKLINE_HEIGHT}>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={isFlagged ? colors.warning : colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'flex-end' } });
