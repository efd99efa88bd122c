import { sum } from 'es-toolkit';

import type { Entry } from '@/lib/cache/entries';
import type { NodeReference, TimeRanges, TreeNode } from '@/lib/cache/node-store';

// At most 3 bytes per UTF-16 code unit in UTF-8. Android cannot read back a value over 2 MB.
const MAX_PARTITION_LENGTH = 64_000;
const MAX_CHILD_COUNT = 16;

/** Halves `items` until each part's total size fits `maxSize` or the part is a single item. */
function splitBySize<Item>(items: Item[], sizes: number[], maxSize: number): Item[][] {
  if (items.length === 0) return [];
  if (items.length === 1 || sum(sizes) <= maxSize) return [items];
  const middle = Math.ceil(items.length / 2);
  return [
    ...splitBySize(items.slice(0, middle), sizes.slice(0, middle), maxSize),
    ...splitBySize(items.slice(middle), sizes.slice(middle), maxSize),
  ];
}

export function buildPartitions(entries: Entry[]): TreeNode[] {
  const lengths = entries.map((entry) => JSON.stringify(entry.record).length);
  return splitBySize(entries, lengths, MAX_PARTITION_LENGTH).map((part) => ({ entries: part }));
}

export function buildIndexNodes(children: NodeReference[]): TreeNode[] {
  const sizes = children.map(() => 1);
  return splitBySize(children, sizes, MAX_CHILD_COUNT).map((part) => ({ children: part }));
}

function extendTimeRange(
  ranges: TimeRanges,
  group: string,
  earliest: number,
  latest: number,
): void {
  const range = ranges[group] ?? [earliest, latest];
  ranges[group] = [Math.min(range[0], earliest), Math.max(range[1], latest)];
}

export function describeNode(key: string, node: TreeNode): NodeReference {
  const timeRanges: TimeRanges = {};
  if ('entries' in node) {
    for (const { group, time } of node.entries) extendTimeRange(timeRanges, group, time, time);
    return { key, lastSortKey: node.entries.at(-1)?.sortKey ?? '', timeRanges };
  }
  for (const [group, range] of node.children.flatMap((child) => Object.entries(child.timeRanges))) {
    extendTimeRange(timeRanges, group, ...range);
  }
  return { key, lastSortKey: node.children.at(-1)?.lastSortKey ?? '', timeRanges };
}
