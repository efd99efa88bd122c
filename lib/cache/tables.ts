import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import { type Collection, COLLECTION_PATHS, type WritableCollection } from '@/lib/api/collections';
import type { LogEntry } from '@/lib/api/types';
import type { AnyRecord } from '@/lib/cache/entries';

/** A subset of one collection that is stored as its own tree of partitions. */
export interface Table {
  name: string;
  collection: Collection;
  includesRecord(record: AnyRecord): boolean;
  /** Holds a copy of each group's newest records, so that reading them opens no old partition. */
  latestTable?: Table;
}

/** Parents precede the records that refer to them. */
export const WRITABLE_COLLECTIONS = Object.keys(COLLECTION_PATHS) as WritableCollection[];
export const ALL_COLLECTIONS: Collection[] = [
  'households',
  'members',
  'invites',
  ...WRITABLE_COLLECTIONS,
];

/** Reports whether deleting a record of `collection` also deletes other records. */
export function isParentCollection(collection: Collection): boolean {
  return collection === 'rabbits' || collection === 'reminders';
}

function defineTable(collection: Collection): Table {
  return { name: collection, collection, includesRecord: () => true };
}

function defineLogTable(name: string, includesLog: (log: LogEntry) => boolean): Table {
  return { name, collection: 'logs', includesRecord: includesLog };
}

function addLatestTable(table: Table): Table {
  return { ...table, latestTable: { ...table, name: `${table.name}.latest` } };
}

export const WEIGHT_TABLE = addLatestTable(
  defineLogTable('weights', (log) => log.type === 'weight'),
);
export const CARE_LOG_TABLE = addLatestTable(
  defineLogTable('careLogs', (log) => log.type !== 'weight'),
);
/** Holds copies of records that `CARE_LOG_TABLE` also holds. */
export const URGENT_LOG_TABLE = defineLogTable('urgentLogs', isUrgentLog);
const REMINDER_EVENT_TABLE = addLatestTable(defineTable('reminderEvents'));

/** Returns the tables that together hold each record of `collection` exactly once. */
export function getPrimaryTables(collection: Collection): Table[] {
  if (collection === 'logs') return [CARE_LOG_TABLE, WEIGHT_TABLE];
  return [collection === 'reminderEvents' ? REMINDER_EVENT_TABLE : defineTable(collection)];
}

/** The tables that a change is applied to. Their `latestTable` is derived afterwards. */
export const SOURCE_TABLES = [...ALL_COLLECTIONS.flatMap(getPrimaryTables), URGENT_LOG_TABLE];
