import { clamp } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/trends/AxisLabel';
import { CELL_GAP, CELL_SIZE } from '@/components/trends/DayCell';
import { COLUMN_WIDTH, DayColumn, type GridRow } from '@/components/trends/DayColumn';
import { DayDetails } from '@/components/trends/DayDetails';
import { Section, type SectionProps } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import type { LogEntry } from '@/lib/api/types';
import { fromEpochDay } from '@/lib/reminders/wall-clock';
import type { DailyLogs } from '@/lib/trends/daily-logs';
import { formatDay } from '@/lib/trends/trend-text';

interface DayGridSectionProps extends Pick<SectionProps, 'title' | 'icon' | 'color' | 'children'> {
  /** Today first. */
  days: readonly DailyLogs[];
  rows: readonly GridRow[];
  describeDay: (dayLogs: readonly LogEntry[]) => string;
}

const INITIAL_COLUMN_COUNT = 15;

/** A virtualized grid with one column per day, which scrolls back from today. */
export function DayGridSection({
  days,
  rows,
  describeDay,
  children,
  ...sectionProps
}: DayGridSectionProps): ReactElement {
  const textContext = useTrendTextContext();
  const listRef = useRef<FlatList<DailyLogs>>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [scrollIndex, setScrollIndex] = useState(0);
  const [visibleCount, setVisibleCount] = useState(INITIAL_COLUMN_COUNT);
  const selectedDay = days[selectedIndex];

  function formatColumnDate(index: number): string {
    const daysAgo = clamp(index, 0, days.length - 1);
    return daysAgo === 0 ? 'today' : formatDay(textContext.today - daysAgo, textContext);
  }

  function stepSelection(dayOffset: number): void {
    const index = selectedIndex - dayOffset;
    setSelectedIndex(index);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  return (
    <Section
      {...sectionProps}
      isPadded
      aria-label={sectionProps.title}
      accessory={`${formatColumnDate(scrollIndex + visibleCount - 1)} to ${formatColumnDate(scrollIndex)}`}
    >
      <View style={styles.grid}>
        <RowLabels rows={rows} />
        <FlatList
          ref={listRef}
          horizontal
          inverted
          data={days}
          extraData={selectedIndex}
          keyExtractor={({ day }) => String(day)}
          renderItem={({ item, index }) => (
            <DayColumn
              dailyLogs={item}
              rows={rows}
              label={`${formatDay(item.day, textContext)}: ${describeDay(item.logs)}`}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: COLUMN_WIDTH,
            offset: index * COLUMN_WIDTH,
          })}
          initialNumToRender={INITIAL_COLUMN_COUNT}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setVisibleCount(countColumns(nativeEvent.layout.width))}
          onScroll={({ nativeEvent }) => setScrollIndex(countColumns(nativeEvent.contentOffset.x))}
        />
      </View>
      {children}
      {selectedDay && (
        <DayDetails
          title={textContext.formatter.formatDate(fromEpochDay(selectedDay.day), 'long')}
          description={describeDay(selectedDay.logs)}
          hasPreviousDay={selectedIndex < days.length - 1}
          hasNextDay={selectedIndex > 0}
          onStep={stepSelection}
        />
      )}
    </Section>
  );
}

function countColumns(width: number): number {
  return Math.round(width / COLUMN_WIDTH);
}

function RowLabels({ rows }: { rows: readonly GridRow[] }): ReactElement {
  return (
    <View aria-hidden style={styles.rowLabels}>
      {rows.map(({ label }) => (
        <View key={label} style={styles.rowLabel}>
          <AxisLabel>{label}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: SPACING.xs },
  rowLabels: { minWidth: 62 },
  rowLabel: { height: CELL_SIZE + CELL_GAP, justifyContent: 'center' },
});
