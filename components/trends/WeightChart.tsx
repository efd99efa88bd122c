import { clamp } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AxisLabel } from '@/components/trends/AxisLabel';
import { LineChartCanvas } from '@/components/trends/LineChartCanvas';
import { computeChartLayout, findNearestIndex, type LineChart } from '@/lib/charts/line-chart';

interface WeightChartProps {
  chart: LineChart;
  selectedIndex: number;
  /** What screen readers announce for the selected point. */
  selectedText: string;
  onSelect: (index: number) => void;
}

const CANVAS_HEIGHT = 140;
// Leaves room for the selected marker at the edges.
const CANVAS_PADDING = 12;
const GRID_LABEL_HEIGHT = 22;

export function WeightChart({
  chart,
  selectedIndex,
  selectedText,
  onSelect,
}: WeightChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const lastIndex = chart.points.length - 1;
  const layout = computeChartLayout(chart, {
    left: CANVAS_PADDING,
    top: CANVAS_PADDING,
    right: width - CANVAS_PADDING,
    bottom: CANVAS_HEIGHT - 1,
  });

  function selectNearestPoint({ x }: { x: number }): void {
    const index = findNearestIndex(layout.markers, x);
    if (index === selectedIndex) return;
    void selectionAsync();
    onSelect(index);
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(selectedIndex + step, 0, lastIndex));
  }

  // A drag that starts vertically fails the pan, which leaves it to the enclosing scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-8, 8])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(selectNearestPoint),
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Weight chart"
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={selectAdjacentPoint}
      style={styles.chart}
    >
      <View>
        {layout.gridLines.map(({ label, y }) => (
          <View key={label} style={[styles.gridLabel, { top: y - GRID_LABEL_HEIGHT / 2 }]}>
            <AxisLabel>{label}</AxisLabel>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.canvas}
          >
            {width > 0 && <LineChartCanvas layout={layout} selectedIndex={selectedIndex} />}
          </View>
        </GestureDetector>
        <View style={styles.timeAxis}>
          <AxisLabel>{chart.startLabel}</AxisLabel>
          <AxisLabel>Today</AxisLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  // Unlike absolute positioning, the negative margin lets the widest label set the column's width.
  gridLabel: {
    height: GRID_LABEL_HEIGHT,
    marginBottom: -GRID_LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  plot: { flex: 1, marginRight: -CANVAS_PADDING / 2 },
  canvas: { height: CANVAS_HEIGHT },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 4,
    paddingLeft: CANVAS_PADDING,
    paddingRight: CANVAS_PADDING / 2,
  },
});
