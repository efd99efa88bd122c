import type { ReactElement } from 'react';

import type { GridRow } from '@/components/trends/DayColumn';
import { DayGridSection } from '@/components/trends/DayGridSection';
import { LOG_TYPE_DETAILS, LOG_TYPES } from '@/constants/log-types';
import { countLogsByType, type DailyLogs, describeLogCounts } from '@/lib/trends/daily-logs';

const OPACITY_BY_LOG_COUNT: Record<number, number> = { 1: 0.6, 2: 0.82 };

const ROWS: GridRow[] = LOG_TYPES.map((type) => ({
  label: LOG_TYPE_DETAILS[type].label,
  getFill(logs) {
    const count = countLogsByType(logs)[type];
    return count ? { color: type, count, opacity: OPACITY_BY_LOG_COUNT[count] ?? 1 } : undefined;
  },
}));

export function LogCountHeatmap({ days }: { days: readonly DailyLogs[] }): ReactElement {
  return (
    <DayGridSection
      title="Logs per day"
      icon="calendar"
      color="today"
      days={days}
      rows={ROWS}
      describeDay={describeLogCounts}
    />
  );
}
