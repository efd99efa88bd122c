import { groupBy, isEqual } from 'es-toolkit';

import type { CacheSnapshot } from '@/lib/cache/cache-snapshot';
import { compareSortKeys, type Entry } from '@/lib/cache/entries';
import type { NodeReference, NodeStore, TreeNode } from '@/lib/cache/node-store';
import type { Table } from '@/lib/cache/tables';
import { buildIndexNodes, buildPartitions, describeNode } from '@/lib/cache/tree-nodes';

export interface EntryChange {
  sortKey: string;
  /** Null removes the entry. */
  entry: Entry | null;
}

interface TreeUpdate {
  nodes: NodeStore;
  table: Table;
  nextNodeNumber: number;
  obsoleteKeys: string[];
}

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function mergeEntries(entries: Entry[], changes: EntryChange[]): Entry[] {
  const entriesByKey = new Map(entries.map((entry) => [entry.sortKey, entry]));
  for (const { sortKey, entry } of changes) {
    if (!entry) entriesByKey.delete(sortKey);
    else if (!isEqual(entry.record, entriesByKey.get(sortKey)?.record))
      entriesByKey.set(sortKey, entry);
  }
  return [...entriesByKey.values()].sort(compareSortKeys);
}

async function writeNodes(update: TreeUpdate, nodes: TreeNode[]): Promise<NodeReference[]> {
  const references: NodeReference[] = [];
  for (const node of nodes) {
    const key = `${update.table.name}/${update.nextNodeNumber++}`;
    await update.nodes.writeNode(key, node);
    references.push(describeNode(key, node));
  }
  return references;
}

/** Returns the nodes that replace `reference`: none when it is emptied, several when it splits. */
async function updateNode(
  update: TreeUpdate,
  reference: NodeReference,
  changes: EntryChange[],
): Promise<NodeReference[]> {
  const node = await update.nodes.readNode(update.table, reference.key);
  let replacements: TreeNode[];
  if ('entries' in node) {
    const entries = mergeEntries(node.entries, changes);
    if (hasSameItems(entries, node.entries)) return [reference];
    replacements = buildPartitions(entries);
  } else {
    const children = await updateChildren(update, node.children, changes);
    if (hasSameItems(children, node.children)) return [reference];
    replacements = buildIndexNodes(children);
  }
  update.obsoleteKeys.push(reference.key);
  return writeNodes(update, replacements);
}

async function updateChildren(
  update: TreeUpdate,
  children: NodeReference[],
  changes: EntryChange[],
): Promise<NodeReference[]> {
  const changesByChildIndex = groupBy(changes, ({ sortKey }) => {
    const index = children.findIndex((child) => child.lastSortKey >= sortKey);
    return index === -1 ? children.length - 1 : index;
  });
  const updatedChildren: NodeReference[] = [];
  for (const [index, child] of children.entries()) {
    const childChanges = changesByChildIndex[index];
    updatedChildren.push(
      ...(childChanges ? await updateNode(update, child, childChanges) : [child]),
    );
  }
  return updatedChildren;
}

/**
 * Applies `changes` copy-on-write: changed nodes are stored under new keys, so `snapshot` stays
 * intact. Returns `snapshot` itself when the table already matches `changes`.
 */
export async function updateTable(
  snapshot: CacheSnapshot,
  table: Table,
  changes: EntryChange[],
): Promise<CacheSnapshot> {
  if (changes.length === 0) return snapshot;
  const { manifest, nodes } = snapshot;
  const { root = null, nextNodeNumber = 1 } = manifest.tables[table.name] ?? {};
  const update = { nodes, table, nextNodeNumber, obsoleteKeys: [...manifest.obsoleteKeys] };

  let topLevel = root
    ? await updateNode(update, root, changes)
    : await writeNodes(update, buildPartitions(mergeEntries([], changes)));
  while (topLevel.length > 1) topLevel = await writeNodes(update, buildIndexNodes(topLevel));

  const state = { root: topLevel[0] ?? null, nextNodeNumber: update.nextNodeNumber };
  if (state.root === root) return snapshot;
  const tables = { ...manifest.tables, [table.name]: state };
  return { nodes, manifest: { ...manifest, tables, obsoleteKeys: update.obsoleteKeys } };
}
