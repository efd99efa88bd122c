import { groupBy, minBy, uniq, uniqBy } from 'es-toolkit';

import { DAY_MS, WEEK_MS } from '@/constants/durations';
import type { LogEntry, LogEntryOf, LogType } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/format/search';
import { describeMeal } from '@/lib/logs/describe-log';
import type { RecordReader } from '@/lib/sync/types';

export interface Meal {
  food: string;
  amount: string;
}

const MAX_RECENT_MEAL_COUNT = 6;

const ROUTINE_LOG_TYPES: readonly LogType[] = ['feeding', 'water', 'hay', 'litter'];

/** Reads the past week's logs and the latest one of each rabbit and type. Newest first. */
export async function readLogHistory(
  reader: RecordReader,
  householdId: string,
  now: number,
): Promise<LogEntry[]> {
  const logs = await Promise.all([
    reader.listLogs(householdId, { from: now - WEEK_MS }),
    reader.listLatestLogs(householdId),
  ]);
  return uniqBy(logs.flat(), (log) => log.id);
}

export function filterLogsByType<Type extends LogType>(
  logs: readonly LogEntry[],
  type: Type,
): LogEntryOf<Type>[] {
  return logs.filter((log): log is LogEntryOf<Type> => log.type === type);
}

function listMealLogs(history: readonly LogEntry[]): LogEntryOf<'feeding'>[] {
  return filterLogsByType(history, 'feeding').filter((log) => log.data.food);
}

function toMeal({ data: { food = '', amount = '' } }: LogEntryOf<'feeding'>): Meal {
  return { food, amount };
}

export function listRecentMeals(history: readonly LogEntry[]): Meal[] {
  const meals = listMealLogs(history).map(toMeal);
  return uniqBy(meals, (meal) => normalizeSearchText(describeMeal(meal))).slice(
    0,
    MAX_RECENT_MEAL_COUNT,
  );
}

/** Of the meals that each of `rabbitIds` has had, returns the one logged nearest to this time of day. */
export function findUsualMeal(
  history: readonly LogEntry[],
  rabbitIds: readonly string[],
  now: number,
): Meal | undefined {
  const logsByMeal = groupBy(listMealLogs(history), (log) => describeMeal(log.data));
  const sharedMealLogs = Object.values(logsByMeal)
    .filter((logs) => rabbitIds.every((id) => logs.some((log) => log.rabbitId === id)))
    .flat();
  const nearestLog = minBy(sharedMealLogs, (log) => {
    const offsetMs = Math.abs(now - Date.parse(log.at)) % DAY_MS;
    return Math.min(offsetMs, DAY_MS - offsetMs);
  });
  return nearestLog && toMeal(nearestLog);
}

export function listRecentTags(
  history: readonly LogEntry[],
  type: 'behavior' | 'health',
): string[] {
  return uniq(filterLogsByType(history, type).flatMap((log) => log.data.tags));
}

/**
 * Routine care defaults to the rabbits that last received it together. An observation is about a
 * particular rabbit, so it has a default only when there is no choice.
 */
export function selectDefaultRabbitIds(
  history: readonly LogEntry[],
  type: LogType,
  rabbitIds: readonly string[],
): string[] {
  if (!ROUTINE_LOG_TYPES.includes(type)) return rabbitIds.length === 1 ? [...rabbitIds] : [];

  const logs = filterLogsByType(history, type).filter((log) => rabbitIds.includes(log.rabbitId));
  const [latestLog] = logs;
  if (!latestLog) return [...rabbitIds];
  const latestLogs = logs.filter((log) => Date.parse(log.at) === Date.parse(latestLog.at));
  return uniq(latestLogs.map((log) => log.rabbitId));
}
