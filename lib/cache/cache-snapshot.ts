import { type Entry, type EntryQuery, matchesQuery, takeNewestEntries } from '@/lib/cache/entries';
import type { Manifest } from '@/lib/cache/manifest';
import type { NodeReference, NodeStore } from '@/lib/cache/node-store';
import type { Table } from '@/lib/cache/tables';

/** One consistent version of a household's cache. */
export interface CacheSnapshot {
  manifest: Manifest;
  nodes: NodeStore;
}

interface Candidate {
  key: string;
  latestTime: number;
}

/** Returns the subtrees that can hold a match in one of `groups`, newest first. */
function selectCandidates(
  references: NodeReference[],
  groups: string[],
  query: EntryQuery,
): Candidate[] {
  const { from = -Infinity, to = Infinity, minSortKey = '' } = query;
  return references
    .filter((reference) => reference.lastSortKey >= minSortKey)
    .map(({ key, timeRanges }) => {
      const latestTimes = groups.map((group) => {
        const range = timeRanges[group];
        return range && range[0] < to && range[1] >= from ? range[1] : -Infinity;
      });
      return { key, latestTime: Math.max(...latestTimes) };
    })
    .filter((candidate) => candidate.latestTime > -Infinity)
    .sort((first, second) => second.latestTime - first.latestTime);
}

/** Returns the entries that match `query`, newest first. */
export async function searchTable(
  { manifest, nodes }: CacheSnapshot,
  table: Table,
  query: EntryQuery = {},
): Promise<Entry[]> {
  const root = manifest.tables[table.name]?.root;
  if (!root) return [];
  const groups = Object.keys(root.timeRanges).filter(
    (group) => query.includesGroup?.(group) ?? true,
  );
  const groupSet = new Set(groups);
  const entryQuery = { ...query, includesGroup: (group: string) => groupSet.has(group) };
  let matches: Entry[] = [];

  async function visitNodes(references: NodeReference[]): Promise<void> {
    for (const { key, latestTime } of selectCandidates(references, groups, query)) {
      const lastMatch = query.limit ? matches[query.limit - 1] : undefined;
      if (lastMatch && lastMatch.time > latestTime) return;

      const node = await nodes.readNode(table, key);
      if ('children' in node) {
        await visitNodes(node.children);
      } else {
        matches.push(...node.entries.filter((entry) => matchesQuery(entry, entryQuery)));
        if (query.limit) matches = takeNewestEntries(matches, query.limit);
      }
    }
  }

  await visitNodes([root]);
  return takeNewestEntries(matches, query.limit);
}

export async function searchTables(
  snapshot: CacheSnapshot,
  tables: Table[],
  query?: EntryQuery,
): Promise<Entry[]> {
  return (await Promise.all(tables.map((table) => searchTable(snapshot, table, query)))).flat();
}

export async function findEntry(
  { manifest, nodes }: CacheSnapshot,
  table: Table,
  sortKey: string,
): Promise<Entry | undefined> {
  let reference = manifest.tables[table.name]?.root;
  while (reference && reference.lastSortKey >= sortKey) {
    const node = await nodes.readNode(table, reference.key);
    if ('entries' in node) return node.entries.find((entry) => entry.sortKey === sortKey);
    reference = node.children.find((child) => child.lastSortKey >= sortKey);
  }
  return undefined;
}
