import type { AlertResolution, LogContent, LogEntry, Rabbit } from '@/lib/api/types';
import type { LocalRecord, RecordReader, TimeRange } from '@/lib/sync/types';

/** All of one rabbit's urgent logs that are neither superseded nor resolved. */
export interface OpenAlert {
  rabbit: Rabbit;
  /** Newest first. Never empty. */
  logs: LocalRecord<LogEntry>[];
}

/** Symptom tags and severity have no normal value, so only a resolution closes their alerts. */
export function hasNormalValue(log: LogContent): boolean {
  return (
    (log.type === 'feeding' && log.data.appetite === 'all') ||
    (log.type === 'litter' && log.data.fecalOutput === 'normal')
  );
}

/** Caps `at` at `createdAt`, so that a normal log dated ahead cannot hide a subsequent urgent one. */
function getObservedAt({ at, createdAt }: LogEntry): number {
  return Math.min(Date.parse(at), Date.parse(createdAt));
}

function isSupersededBy(urgentLog: LogEntry, otherLog: LogEntry): boolean {
  return (
    otherLog.rabbitId === urgentLog.rabbitId &&
    otherLog.type === urgentLog.type &&
    hasNormalValue(otherLog) &&
    getObservedAt(otherLog) > getObservedAt(urgentLog)
  );
}

/** Loads at most one alert per unarchived rabbit, from the urgent logs within `range`. */
export async function loadOpenAlerts(
  reader: RecordReader,
  householdId: string,
  range?: TimeRange,
): Promise<OpenAlert[]> {
  const [rabbits, urgentLogs, observations, resolutions] = await Promise.all([
    reader.listRecords(householdId, 'rabbits'),
    reader.listUrgentLogs(householdId, range),
    reader.listLatestObservations(householdId),
    reader.listRecords(householdId, 'alertResolutions'),
  ]);
  const resolvedLogIds = new Set(resolutions.map((resolution) => resolution.logId));
  const openLogs = urgentLogs
    .filter((log) => !resolvedLogIds.has(log.id))
    .filter((log) => !observations.some((observation) => isSupersededBy(log, observation)));
  return rabbits
    .filter((rabbit) => !rabbit.archived)
    .map((rabbit) => ({ rabbit, logs: openLogs.filter((log) => log.rabbitId === rabbit.id) }))
    .filter((alert) => alert.logs.length > 0);
}

/** Returns the resolutions that the latest Resolve action for `rabbitId` wrote. They share one `at`. */
export function selectLatestResolutions(
  resolutions: readonly AlertResolution[],
  rabbitId: string,
): AlertResolution[] {
  const rabbitResolutions = resolutions.filter((resolution) => resolution.rabbitId === rabbitId);
  const latestAt = Math.max(...rabbitResolutions.map(({ at }) => Date.parse(at)));
  return rabbitResolutions.filter(({ at }) => Date.parse(at) === latestAt);
}
