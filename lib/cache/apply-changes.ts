import { uniq } from 'es-toolkit';

import type { Collection } from '@/lib/api/collections';
import { type CacheSnapshot, searchTable } from '@/lib/cache/cache-snapshot';
import { type AnyRecord, buildEntry, buildSortKey, type RecordIdentity } from '@/lib/cache/entries';
import { type EntryChange, updateTable } from '@/lib/cache/table-update';
import { SOURCE_TABLES, type Table } from '@/lib/cache/tables';

/** Records and tombstones from the server, in the shape of a sync page. */
export interface ChangeSet {
  changes: Partial<Record<Collection, AnyRecord[]>>;
  deletions: (RecordIdentity & { collection: Collection })[];
}

// Deletions come first: a member who left and rejoined can be in both lists.
function listEntryChanges(
  { collection, includesRecord }: Table,
  changeSet: ChangeSet,
): EntryChange[] {
  const removals = changeSet.deletions
    .filter((deletion) => deletion.collection === collection)
    .map((deletion) => ({ sortKey: buildSortKey(collection, deletion), entry: null }));
  const replacements = (changeSet.changes[collection] ?? []).map((record) => ({
    sortKey: buildSortKey(collection, record),
    entry: includesRecord(record) ? buildEntry(collection, record) : null,
  }));
  return [...removals, ...replacements];
}

/** Recomputes the groups of `table.latestTable` that `changes` added to or removed from. */
async function updateLatestTable(
  snapshot: CacheSnapshot,
  table: Table,
  changes: EntryChange[],
): Promise<CacheSnapshot> {
  if (!table.latestTable) return snapshot;
  const previousEntries = await searchTable(snapshot, table.latestTable);
  const changedKeys = new Set(changes.map((change) => change.sortKey));
  const changedGroups = new Set([
    ...changes.flatMap((change) => change.entry?.group ?? []),
    ...previousEntries
      .filter((entry) => changedKeys.has(entry.sortKey))
      .map((entry) => entry.group),
  ]);

  const latestChanges: EntryChange[] = previousEntries
    .filter((entry) => changedGroups.has(entry.group))
    .map(({ sortKey }) => ({ sortKey, entry: null }));
  for (const changedGroup of changedGroups) {
    const entries = await searchTable(snapshot, table, {
      includesGroup: (group) => group === changedGroup,
      from: snapshot.manifest.tables[table.name]?.root?.timeRanges[changedGroup]?.[1],
    });
    latestChanges.push(...entries.map((entry) => ({ sortKey: entry.sortKey, entry })));
  }
  return updateTable(snapshot, table.latestTable, latestChanges);
}

/** Writes the nodes of a new snapshot. It takes effect once the caller stores its manifest. */
export async function applyChanges(
  previousSnapshot: CacheSnapshot,
  changeSet: ChangeSet,
): Promise<Pick<CacheSnapshot, 'manifest'> & { changedCollections: Collection[] }> {
  let snapshot = previousSnapshot;
  const changedCollections: Collection[] = [];
  for (const table of SOURCE_TABLES) {
    const changes = listEntryChanges(table, changeSet);
    const updatedSnapshot = await updateTable(snapshot, table, changes);
    if (updatedSnapshot === snapshot) continue;
    snapshot = await updateLatestTable(updatedSnapshot, table, changes);
    changedCollections.push(table.collection);
  }
  return { manifest: snapshot.manifest, changedCollections: uniq(changedCollections) };
}
