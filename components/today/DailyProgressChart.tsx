import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import { OBJECT_COLORS } from '@/constants/illustration-colors';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';
import { type AgendaItem, getItemKey } from '@/lib/reminders/agenda';
import {
  buildArcPath,
  getArcFraction,
  getArcPoint,
  layOutMarkers,
} from '@/lib/reminders/progress-arc';
import type { TimeRange } from '@/lib/time/calendar';

interface DailyProgressChartProps {
  /** Ordered by `dueAt`. */
  items: readonly AgendaItem[];
  day: TimeRange;
  now: number;
}

const DOT_COLORS: Record<AgendaItem['status'], { stroke: ColorToken; fill: ColorToken }> = {
  completed: { stroke: 'primary', fill: 'primary' },
  late: { stroke: 'warning', fill: 'warning' },
  overdue: { stroke: 'error', fill: 'error' },
  upcoming: { stroke: 'primary', fill: 'headerGradientEnd' },
  snoozed: { stroke: 'onSurfaceVariant', fill: 'headerGradientEnd' },
  skipped: { stroke: 'onSurfaceVariant', fill: 'onSurfaceVariant' },
};

const DOT_RADIUS = 5.5;
const DOT_SPACING = 16;
const SUN_RADIUS = 9;
const SUN_GLOW_RADIUS = 15;
const SHORT_WINDOW_HEIGHT = 700;

function describeProgress(items: readonly AgendaItem[]): string {
  const doneCount = items.filter((item) => item.status === 'completed').length;
  if (items.length === 0) return 'Nothing due today';
  return doneCount === items.length ? 'All done for today' : `${doneCount} of ${items.length} done`;
}

/** The day's reminders as dots along the path of the sun, which marks the current time. */
export function DailyProgressChart(props: DailyProgressChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const height = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 62 : 74;
  return (
    <View
      style={[styles.chart, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {width > 0 && <ProgressArc {...props} width={width} height={height} />}
      </View>
      <Text variant="sectionTitle" align="center" maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}>
        {describeProgress(props.items)}
      </Text>
    </View>
  );
}

function ProgressArc({
  items,
  day,
  now,
  width,
  height,
}: DailyProgressChartProps & { width: number; height: number }): ReactElement {
  const { colors } = useAppTheme();
  const inset = SUN_GLOW_RADIUS;
  const bounds = { left: inset, right: width - inset, top: inset, bottom: height - inset };
  const arcWidth = bounds.right - bounds.left;
  const { dotFractions, sunFraction } = layOutMarkers(
    items.map((item) => getArcFraction(item.dueAt, day)),
    getArcFraction(now, day),
    DOT_SPACING / arcWidth,
  );
  const sun = getArcPoint(bounds, sunFraction);
  const dotScale = Math.min(1, arcWidth / (items.length * DOT_SPACING));

  return (
    <Svg width={width} height={height} fill="none" strokeLinecap="round">
      <Path
        d={buildArcPath(bounds, 1)}
        stroke={colors.onSurfaceVariant}
        strokeOpacity={0.55}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      <Path d={buildArcPath(bounds, sunFraction)} stroke={colors.today} strokeWidth={3} />
      <Circle cx={sun.x} cy={sun.y} r={SUN_GLOW_RADIUS} fill={OBJECT_COLORS.straw} opacity={0.28} />
      <Circle cx={sun.x} cy={sun.y} r={SUN_RADIUS} fill={OBJECT_COLORS.straw} />
      {items.map((item, index) => {
        const { x, y } = getArcPoint(bounds, dotFractions[index] ?? 0);
        const { stroke, fill } = DOT_COLORS[item.status];
        return (
          <Circle
            key={getItemKey(item)}
            cx={x}
            cy={y}
            r={DOT_RADIUS * dotScale}
            fill={colors[fill]}
            stroke={colors[stroke]}
            strokeWidth={2 * dotScale}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the space that the arc reserves for the sun's glow.
  chart: { justifyContent: 'flex-end', paddingBottom: 8, marginHorizontal: -8, marginBottom: -10 },
});
