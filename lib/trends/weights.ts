import { sortBy } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { LogEntry, VetRecord } from '@/lib/api/types';
import { filterLogsByType } from '@/lib/logs/log-history';
import type { HouseholdScope } from '@/lib/reminders/reminder-state';
import { type EpochDay, toEpochDay, toInstant, toWallClock } from '@/lib/reminders/wall-clock';
import type { RecordReader } from '@/lib/sync/types';

export interface Weight {
  at: number;
  /** The date of `at` in the household's time zone. */
  day: EpochDay;
  grams: number;
  source: 'log' | 'vet';
}

const NOON_MS = 12 * HOUR_MS;

/**
 * A visit has a date but no time. Returns `createdAt` if that is on the same date, and otherwise
 * noon, capped at `updatedAt` so that a future date cannot hide later weights.
 */
function estimateVisitInstant(record: VetRecord, timeZone: string): number {
  const day = toEpochDay(record.date);
  const createdAt = Date.parse(record.createdAt);
  if (toWallClock(createdAt, timeZone).day === day) return createdAt;
  return Math.min(toInstant({ day, timeMs: NOON_MS }, timeZone), Date.parse(record.updatedAt));
}

/** Merges one rabbit's weight logs and vet vitals, oldest observation first. */
export function listWeights(
  logs: readonly LogEntry[],
  vetRecords: readonly VetRecord[],
  timeZone: string,
): Weight[] {
  function createWeight(source: Weight['source'], at: number, grams: number): Weight {
    return { source, at, grams, day: toWallClock(at, timeZone).day };
  }

  const weightLogs = sortBy(filterLogsByType(logs, 'weight'), [(log) => Date.parse(log.createdAt)]);
  const loggedWeights = weightLogs.map((log) =>
    createWeight('log', Date.parse(log.at), log.data.weightGrams),
  );
  const vetWeights = vetRecords.flatMap((record) => {
    const grams = record.vitals.weightGrams;
    return grams ? [createWeight('vet', estimateVisitInstant(record, timeZone), grams)] : [];
  });
  return sortBy([...loggedWeights, ...vetWeights], ['at']);
}

export async function loadLatestWeight(
  reader: RecordReader,
  household: HouseholdScope,
  rabbitId: string,
): Promise<Weight | undefined> {
  const [logs, vetRecords] = await Promise.all([
    reader.listLogs(household.id, { rabbitId, types: ['weight'], limit: 1 }),
    reader.listRecords(household.id, 'vetRecords'),
  ]);
  const ownRecords = vetRecords.filter((record) => record.rabbitId === rabbitId);
  return listWeights(logs, ownRecords, household.timeZone).at(-1);
}
