import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AxisLabel } from '@/components/trends/AxisLabel';
import { CELL_GAP, CELL_SIZE, type CellFill, DayCell } from '@/components/trends/DayCell';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_MS } from '@/constants/durations';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { LogEntry } from '@/lib/api/types';
import type { DailyLogs } from '@/lib/trends/daily-logs';

export interface GridRow {
  label: string;
  getFill: (dayLogs: readonly LogEntry[]) => CellFill | undefined;
}

interface DayColumnProps {
  dailyLogs: DailyLogs;
  rows: readonly GridRow[];
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export const COLUMN_WIDTH = CELL_SIZE + CELL_GAP;

export function DayColumn({
  dailyLogs: { day, logs },
  rows,
  label,
  isSelected,
  onPress,
}: DayColumnProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: colors.surfaceInset }]}
    >
      {rows.map((row) => (
        <DayCell key={row.label} fill={row.getFill(logs)} isSelected={isSelected} />
      ))}
      <AxisLabel isSelected={isSelected}>{new Date(day * DAY_MS).getUTCDate()}</AxisLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    width: COLUMN_WIDTH,
    alignItems: 'center',
    gap: CELL_GAP,
    paddingVertical: CELL_GAP / 2,
    borderRadius: 7,
  },
});
