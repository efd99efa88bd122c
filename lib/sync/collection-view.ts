import { groupBy, uniq, uniqBy } from 'es-toolkit';

import type { Collection, RecordOf } from '@/lib/api/collections';
import type { Reminder } from '@/lib/api/types';
import { type CacheSnapshot, findEntry, searchTables } from '@/lib/cache/cache-snapshot';
import {
  type AnyRecord,
  buildEntry,
  buildSortKey,
  type Entry,
  type EntryQuery,
  matchesQuery,
  parseGroup,
  takeNewestEntries,
} from '@/lib/cache/entries';
import { getPrimaryTables, type Table } from '@/lib/cache/tables';
import type { LocalRecord, RecordWrite } from '@/lib/sync/types';

/** One collection of a cache snapshot, with the pending writes applied. */
export interface CollectionView<Name extends Collection = Collection> {
  snapshot: CacheSnapshot;
  collection: Name;
  /** The result of the pending writes, by record id. Null marks a deleted record. */
  pendingRecords: Map<string, AnyRecord | null>;
  /** Deleted records of any collection. The snapshot can still hold their children. */
  deletedIds: Set<string>;
}

async function findCachedRecord(
  snapshot: CacheSnapshot,
  { collection, record }: RecordWrite,
): Promise<AnyRecord | undefined> {
  const table = getPrimaryTables(collection).find(({ includesRecord }) => includesRecord(record));
  return table && (await findEntry(snapshot, table, buildSortKey(collection, record)))?.record;
}

async function applyPendingWrites(
  snapshot: CacheSnapshot,
  writes: RecordWrite[],
): Promise<CollectionView['pendingRecords']> {
  const records: CollectionView['pendingRecords'] = new Map(
    snapshot.manifest.deletedIds.map((id) => [id, null]),
  );
  for (const write of writes) {
    const { id } = write.record;
    if (write.kind === 'delete' || records.get(id) === null) {
      records.set(id, null);
    } else {
      const record = records.get(id) ?? (await findCachedRecord(snapshot, write)) ?? write.record;
      records.set(id, write.kind === 'update' ? { ...record, ...write.body } : record);
    }
  }
  return records;
}

export async function openCollectionView<Name extends Collection>(
  snapshot: CacheSnapshot,
  writes: RecordWrite[],
  collection: Name,
): Promise<CollectionView<Name>> {
  const pendingDeletes = writes.filter((write) => write.kind === 'delete');
  const deletedIds = new Set([
    ...snapshot.manifest.deletedIds,
    ...pendingDeletes.map(({ record }) => record.id),
  ]);

  // A reminder is deleted with its last rabbit, and its events with it.
  if (collection === 'reminderEvents' && deletedIds.size > 0) {
    for (const { record } of await searchView(
      await openCollectionView(snapshot, writes, 'reminders'),
    )) {
      if ((record as Reminder).rabbitIds.every((id) => deletedIds.has(id)))
        deletedIds.add(record.id);
    }
  }

  const pendingRecords = await applyPendingWrites(
    snapshot,
    writes.filter((write) => write.collection === collection),
  );
  return { snapshot, collection, pendingRecords, deletedIds };
}

/** Returns the entries of `tables` that match `query`, newest first. */
export async function searchView(
  { snapshot, collection, pendingRecords, deletedIds }: CollectionView,
  query: EntryQuery = {},
  tables: Table[] = getPrimaryTables(collection),
): Promise<Entry[]> {
  const viewQuery: EntryQuery = {
    ...query,
    includesGroup: (group) =>
      !deletedIds.has(parseGroup(group).parentId) && (query.includesGroup?.(group) ?? true),
  };
  const cachedEntries = await searchTables(snapshot, tables, {
    ...viewQuery,
    excludedIds: pendingRecords,
  });
  const pendingEntries = [...pendingRecords.values()]
    .filter((record) => record !== null)
    .filter((record) => tables.some((table) => table.includesRecord(record)))
    .map((record) => buildEntry(collection, record))
    .filter((entry) => matchesQuery(entry, viewQuery));
  return takeNewestEntries([...cachedEntries, ...pendingEntries], query.limit);
}

async function searchLatestOfGroup(view: CollectionView, targetGroup: string): Promise<Entry[]> {
  const includesGroup = (group: string): boolean => group === targetGroup;
  const [newestEntry] = await searchView(view, { includesGroup, limit: 1 });
  return newestEntry ? searchView(view, { includesGroup, from: newestEntry.time }) : [];
}

/** Returns the entries that have the latest `time` of their group, newest first. */
export async function searchLatestEntries(view: CollectionView): Promise<Entry[]> {
  const latestTables = getPrimaryTables(view.collection).flatMap(
    (table) => table.latestTable ?? [],
  );
  const candidates = await searchView(view, {}, latestTables);

  // A pending edit or delete of a group's latest record can uncover an older one.
  const cachedEntries = await searchTables(view.snapshot, latestTables);
  const changedEntries = cachedEntries.filter((entry) => view.pendingRecords.has(entry.record.id));
  for (const group of uniq(changedEntries.map((entry) => entry.group))) {
    candidates.push(...(await searchLatestOfGroup(view, group)));
  }

  const entries = mergeSearchResults(candidates);
  const entriesByGroup = groupBy(entries, (entry) => entry.group);
  return entries.filter((entry) => entry.time === entriesByGroup[entry.group]?.[0]?.time);
}

/** Returns each record of `entries` once, newest first. */
export function mergeSearchResults(entries: Entry[]): Entry[] {
  return takeNewestEntries(uniqBy(entries, (entry) => entry.record.id));
}

export function toLocalRecords<Name extends Collection>(
  view: CollectionView<Name>,
  entries: Entry[],
): LocalRecord<RecordOf<Name>>[] {
  return entries.map(({ record }) => ({
    ...(record as RecordOf<Name>),
    isPending: view.pendingRecords.has(record.id),
  }));
}
