import type { Collection, RecordOf } from '@/lib/api/collections';
import type { LogEntry, ReminderEvent } from '@/lib/api/types';

export type AnyRecord = RecordOf<Collection>;

/** The fields that a record shares with its tombstone. */
export interface RecordIdentity {
  id: string;
  createdAt: string;
}

/** A record with the values that the cache indexes it by. */
export interface Entry {
  /** Selects the partition. Never changes. */
  sortKey: string;
  /** A log's rabbit, type and observed value, or an event's reminder and action. */
  group: string;
  /** The instant that queries filter and order by. */
  time: number;
  record: AnyRecord;
}

export interface EntryQuery {
  includesGroup?(group: string): boolean;
  /** Inclusive lower bound of `time`. */
  from?: number;
  /** Exclusive upper bound of `time`. */
  to?: number;
  minSortKey?: string;
  excludedIds?: { has(id: string): boolean };
  limit?: number;
}

const INSTANT_DIGIT_COUNT = 14;

/** Returns the smallest sort key of the logs or events created at `instant`. */
export function formatSortKeyPrefix(instant: number): string {
  return String(instant).padStart(INSTANT_DIGIT_COUNT, '0');
}

export function buildSortKey(collection: Collection, { id, createdAt }: RecordIdentity): string {
  const isChronological = collection === 'logs' || collection === 'reminderEvents';
  return isChronological ? `${formatSortKeyPrefix(Date.parse(createdAt))}/${id}` : id;
}

export function parseGroup(group: string): { parentId: string; kind: string } {
  const [parentId = '', kind = ''] = group.split('/');
  return { parentId, kind };
}

function getObservation(log: LogEntry): string {
  if (log.type === 'feeding') return log.data.appetite ?? '';
  return log.type === 'litter' ? (log.data.fecalOutput ?? '') : '';
}

export function buildEntry(collection: Collection, record: AnyRecord): Entry {
  const sortKey = buildSortKey(collection, record);
  if (collection === 'logs') {
    const log = record as LogEntry;
    const group = `${log.rabbitId}/${log.type}/${getObservation(log)}`;
    return { sortKey, group, time: Date.parse(log.at), record };
  }
  if (collection === 'reminderEvents') {
    const { reminderId, action, dueAt } = record as ReminderEvent;
    return { sortKey, group: `${reminderId}/${action}`, time: Date.parse(dueAt), record };
  }
  const group = 'rabbitId' in record ? record.rabbitId : '';
  return { sortKey, group, time: Date.parse(record.createdAt), record };
}

export function matchesQuery(entry: Entry, query: EntryQuery): boolean {
  const { from = -Infinity, to = Infinity, minSortKey = '' } = query;
  return (
    entry.time >= from &&
    entry.time < to &&
    entry.sortKey >= minSortKey &&
    !query.excludedIds?.has(entry.record.id) &&
    (query.includesGroup?.(entry.group) ?? true)
  );
}

export function compareSortKeys(first: Entry, second: Entry): number {
  return first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey);
}

/** Returns at most `limit` entries, latest `time` first. */
export function takeNewestEntries(entries: Entry[], limit = Infinity): Entry[] {
  return [...entries]
    .sort((first, second) => second.time - first.time || compareSortKeys(second, first))
    .slice(0, limit);
}
