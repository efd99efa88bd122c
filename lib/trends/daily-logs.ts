import { countBy, groupBy, range } from 'es-toolkit';

import { LOG_TYPE_DETAILS, LOG_TYPES } from '@/constants/log-types';
import type { LogEntry, LogType } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { type EpochDay, toWallClock } from '@/lib/reminders/wall-clock';
import type { TrendWindow } from '@/lib/trends/window';

export interface DailyLogs {
  day: EpochDay;
  logs: LogEntry[];
}

/** Returns every day of `window`, today first. */
export function listDailyLogs(
  logs: readonly LogEntry[],
  { startDay, endDay }: TrendWindow,
  timeZone: string,
): DailyLogs[] {
  const logsByDay = groupBy(logs, (log) => toWallClock(Date.parse(log.at), timeZone).day);
  return range(endDay, startDay - 1, -1).map((day) => ({ day, logs: logsByDay[day] ?? [] }));
}

/** A type without logs has no entry, since nothing logged does not mean nothing given. */
export function countLogsByType(logs: readonly LogEntry[]): Partial<Record<LogType, number>> {
  return countBy(logs, (log) => log.type);
}

/** Returns "Feeding 2 · Hay 1". */
export function describeLogCounts(logs: readonly LogEntry[]): string {
  const counts = countLogsByType(logs);
  const parts = LOG_TYPES.filter((type) => counts[type]).map(
    (type) => `${LOG_TYPE_DETAILS[type].label} ${counts[type]}`,
  );
  return joinDetails(parts) || 'Nothing logged';
}
