import type { AccountStorage } from '@/lib/cache/account-storage';
import { type AnyRecord, buildEntry, type Entry } from '@/lib/cache/entries';
import type { Table } from '@/lib/cache/tables';

const MAX_PARSED_NODE_COUNT = 128;

/** The earliest and latest `time` of each group. */
export type TimeRanges = Record<string, [earliest: number, latest: number]>;

/** Describes a subtree, so that a query can skip it without reading it. */
export interface NodeReference {
  key: string;
  lastSortKey: string;
  timeRanges: TimeRanges;
}

/** An index node or a partition. Both are ordered by sort key. */
export type TreeNode = { children: NodeReference[] } | { entries: Entry[] };
type StoredNode = { children: NodeReference[] } | { records: AnyRecord[] };

/** Stores one household's tree nodes, and keeps the most recently used ones parsed. */
export class NodeStore {
  private readonly parsedNodes = new Map<string, TreeNode>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly keyPrefix: string,
    private readonly onUnreadableNode: () => void,
  ) {}

  /** An unreadable node reads as an empty partition, so that the others stay usable offline. */
  async readNode(table: Table, key: string): Promise<TreeNode> {
    try {
      const node = this.parsedNodes.get(key) ?? (await this.loadNode(table, key));
      this.retainNode(key, node);
      return node;
    } catch {
      this.onUnreadableNode();
      return { entries: [] };
    }
  }

  async writeNode(key: string, node: TreeNode): Promise<void> {
    const storedNode: StoredNode =
      'children' in node ? node : { records: node.entries.map((entry) => entry.record) };
    await this.storage.writeValue(this.keyPrefix + key, storedNode);
    this.retainNode(key, node);
  }

  async removeNodes(keys: string[]): Promise<void> {
    for (const key of keys) this.parsedNodes.delete(key);
    await this.storage.removeValues(keys.map((key) => this.keyPrefix + key));
  }

  clearParsedNodes(): void {
    this.parsedNodes.clear();
  }

  private async loadNode(table: Table, key: string): Promise<TreeNode> {
    const node = await this.storage.readValue<StoredNode>(this.keyPrefix + key);
    if (!node) throw this.storage.reportError(`find ${this.keyPrefix}${key}`);
    if ('children' in node) return node;
    return { entries: node.records.map((record) => buildEntry(table.collection, record)) };
  }

  // A Map iterates in insertion order, so its first key is the least recently used.
  private retainNode(key: string, node: TreeNode): void {
    this.parsedNodes.delete(key);
    this.parsedNodes.set(key, node);
    for (const oldestKey of this.parsedNodes.keys()) {
      if (this.parsedNodes.size <= MAX_PARSED_NODE_COUNT) return;
      this.parsedNodes.delete(oldestKey);
    }
  }
}
