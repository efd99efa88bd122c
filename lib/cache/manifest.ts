import type { NodeReference } from '@/lib/cache/node-store';

/** A cache with another version is downloaded again. Raise it when a table's definition changes. */
export const CACHE_FORMAT_VERSION = 1;

export interface TableState {
  root: NodeReference | null;
  nextNodeNumber: number;
}

/** The root of one household's cache. Writing it commits the nodes that were written before it. */
export interface Manifest {
  formatVersion: number;
  cursor: string | null;
  /** Null until a pull has reached its last page. */
  lastSyncedAt: number | null;
  tables: Record<string, TableState>;
  /** Reads hide these records and their children until a complete pull has removed them. */
  deletedIds: string[];
  /** Nodes that the latest commit replaced. The next commit removes them. */
  obsoleteKeys: string[];
}

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: CACHE_FORMAT_VERSION,
  cursor: null,
  lastSyncedAt: null,
  tables: {},
  deletedIds: [],
  obsoleteKeys: [],
};
