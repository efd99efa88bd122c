import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/trends/AxisLabel';
import { type CellFill, DayCell } from '@/components/trends/DayCell';
import type { GridRow } from '@/components/trends/DayColumn';
import { DayGridSection } from '@/components/trends/DayGridSection';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { LogEntry } from '@/lib/api/types';
import type { DailyLogs } from '@/lib/trends/daily-logs';
import {
  describeObservations,
  findMostSeriousLevel,
  listAppetiteObservations,
  listFecalObservations,
  type Observation,
  type ObservationLevel,
} from '@/lib/trends/observations';

const HEADER = { title: 'Appetite and droppings', icon: 'carrot', color: 'feeding' } as const;

const LEVEL_FILLS: Record<ObservationLevel, CellFill & { label: string }> = {
  usual: { label: 'Ate all, normal', color: 'primary', icon: 'checkmark' },
  unusual: { label: 'Changed', color: 'warning', icon: 'remove' },
  urgent: { label: 'Urgent sign', color: 'error', icon: 'alert' },
};

const ROWS: GridRow[] = [
  { label: 'Appetite', getFill: (logs) => getLevelFill(listAppetiteObservations(logs)) },
  { label: 'Droppings', getFill: (logs) => getLevelFill(listFecalObservations(logs)) },
];

function getLevelFill(observations: readonly Observation[]): CellFill | undefined {
  const level = findMostSeriousLevel(observations);
  return level && LEVEL_FILLS[level];
}

function listObservations(logs: readonly LogEntry[]): Observation[] {
  return [...listAppetiteObservations(logs), ...listFecalObservations(logs)];
}

export function ObservationGrid({ days }: { days: readonly DailyLogs[] }): ReactElement {
  if (days.every(({ logs }) => listObservations(logs).length === 0)) {
    return (
      <Section {...HEADER} isPadded>
        <Text variant="bodySmall" color="onSurfaceVariant">
          Not logged in this period. They appear here when a feeding log says how much was eaten, or
          a litter log describes the droppings.
        </Text>
      </Section>
    );
  }

  return (
    <DayGridSection
      {...HEADER}
      days={days}
      rows={ROWS}
      describeDay={(logs) => describeObservations(listObservations(logs))}
    >
      <View aria-hidden style={styles.legend}>
        {Object.values(LEVEL_FILLS).map((fill) => (
          <View key={fill.label} style={styles.legendItem}>
            <DayCell fill={fill} />
            <AxisLabel>{fill.label}</AxisLabel>
          </View>
        ))}
      </View>
    </DayGridSection>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
