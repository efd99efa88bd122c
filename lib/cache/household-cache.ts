import { Mutex } from 'async-mutex';

import type { Collection } from '@/lib/api/collections';
import type { AccountStorage } from '@/lib/cache/account-storage';
import { applyChanges, type ChangeSet } from '@/lib/cache/apply-changes';
import type { CacheSnapshot } from '@/lib/cache/cache-snapshot';
import { CACHE_FORMAT_VERSION, EMPTY_MANIFEST, type Manifest } from '@/lib/cache/manifest';
import { NodeStore } from '@/lib/cache/node-store';
import { ALL_COLLECTIONS } from '@/lib/cache/tables';

export interface CacheListener {
  onRecordsChange(collections: Collection[]): void;
  /** `lastSyncedAt` is null while the cache is incomplete. */
  onStatusChange(lastSyncedAt: number | null): void;
  /** A value was unreadable. The next pull replaces the cache. */
  onCorruption(): void;
}

export interface PullProgress {
  /** What `getCursor` returned before the page was requested. */
  previousCursor: string | null;
  cursor: string | null;
  /** Set on the last page of a pull. */
  completedAt?: number;
}

/** The server's records of one household. Reads and commits are serialized. */
export class HouseholdCache {
  private readonly mutex = new Mutex();
  private readonly nodes: NodeStore;
  private readonly manifestKey: string;
  private manifest: Manifest | null = null;
  private isCorrupt = false;

  constructor(
    private readonly storage: AccountStorage,
    private readonly keyPrefix: string,
    private readonly listener: CacheListener,
  ) {
    this.nodes = new NodeStore(storage, keyPrefix, () => this.markCorrupt());
    this.manifestKey = `${keyPrefix}manifest`;
  }

  readSnapshot<Result>(
    read: (snapshot: CacheSnapshot) => Promise<Result> | Result,
  ): Promise<Result> {
    return this.runExclusive((manifest) => read({ manifest, nodes: this.nodes }));
  }

  /** Returns the cursor of the next pull. A corrupt cache needs the whole history. */
  getCursor(): Promise<string | null> {
    return this.runExclusive((manifest) => (this.isCorrupt ? null : manifest.cursor));
  }

  /** Stores the server's response to a write. A corrupt cache gets it with the next pull. */
  async applyResponse(changeSet: ChangeSet): Promise<void> {
    await this.runExclusive((manifest) => {
      // A response lacks the children's tombstones, and the `createdAt` that the server stored.
      const deletedIds = [...manifest.deletedIds, ...changeSet.deletions.map(({ id }) => id)];
      return this.commitChanges(manifest, changeSet, { deletedIds });
    });
  }

  /** Resolves to false, storing nothing, when the cache was erased or found corrupt meanwhile. */
  applyPage(
    page: ChangeSet,
    { previousCursor, cursor, completedAt }: PullProgress,
  ): Promise<boolean> {
    const progress =
      completedAt === undefined
        ? { cursor }
        : { cursor, lastSyncedAt: completedAt, deletedIds: [] };
    return this.runExclusive(async (manifest) => {
      if (this.isCorrupt && previousCursor === null) {
        await this.removeValues();
        return this.commitChanges(EMPTY_MANIFEST, page, progress);
      }
      return previousCursor === manifest.cursor && this.commitChanges(manifest, page, progress);
    });
  }

  erase(): Promise<void> {
    return this.mutex.runExclusive(() => this.removeValues());
  }

  private runExclusive<Result>(
    operate: (manifest: Manifest) => Promise<Result> | Result,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () =>
      operate(this.manifest ?? (await this.loadManifest())),
    );
  }

  private async loadManifest(): Promise<Manifest> {
    const storedManifest = await this.storage.readValue<Manifest>(this.manifestKey).then(
      (value) => value ?? EMPTY_MANIFEST,
      () => null,
    );
    const isUsable = storedManifest?.formatVersion === CACHE_FORMAT_VERSION;
    if (!isUsable) this.markCorrupt();
    return this.setManifest(isUsable ? storedManifest : EMPTY_MANIFEST);
  }

  private async commitChanges(
    previous: Manifest,
    changeSet: ChangeSet,
    progress: Partial<Manifest>,
  ): Promise<boolean> {
    if (this.isCorrupt) return false;
    await this.nodes.removeNodes(previous.obsoleteKeys);
    const snapshot = { manifest: { ...previous, obsoleteKeys: [] }, nodes: this.nodes };
    const { manifest, changedCollections } = await applyChanges(snapshot, changeSet);
    // `applyChanges` took an unreadable node for an empty one. Committing would hide the loss.
    if (this.isCorrupt) return false;

    const nextManifest = { ...manifest, ...progress };
    // A write that reports a failure may still have been stored, so the manifest is then reloaded.
    this.manifest = null;
    await this.storage.writeValue(this.manifestKey, nextManifest);
    this.setManifest(nextManifest);
    if (changedCollections.length > 0) this.listener.onRecordsChange(changedCollections);
    return true;
  }

  // The manifest goes first, so that an interruption leaves no cursor without its records.
  private async removeValues(): Promise<void> {
    await this.storage.removeValues([this.manifestKey]);
    this.isCorrupt = false;
    this.nodes.clearParsedNodes();
    this.setManifest(EMPTY_MANIFEST);
    this.listener.onRecordsChange(ALL_COLLECTIONS);
    await this.storage.removeValues(await this.storage.listKeys(this.keyPrefix));
  }

  private setManifest(manifest: Manifest): Manifest {
    this.manifest = manifest;
    this.listener.onStatusChange(manifest.lastSyncedAt);
    return manifest;
  }

  private markCorrupt(): void {
    if (this.isCorrupt) return;
    this.isCorrupt = true;
    this.listener.onStatusChange(null);
    this.listener.onCorruption();
  }
}
