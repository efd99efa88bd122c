import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';

import type { AccountStorage } from '@/lib/cache/account-storage';
import type { RecordWrite, RejectedWrite, Write } from '@/lib/sync/types';
import type { Clock } from '@/lib/time/clock';

const KEY_PREFIX = 'writes/';
/** Queued writes cannot be downloaded again, so a release that raises this must migrate them. */
const QUEUE_FORMAT_VERSION = 1;

export type Rejection = Pick<RejectedWrite, 'reason' | 'message'>;

/** Pending and rejected writes share one key, so that moving between the lists is atomic. */
export interface QueueItem {
  formatVersion: number;
  id: string;
  sequence: number;
  write: Write;
  rejection: Omit<RejectedWrite, 'id' | 'write'> | null;
}

export function isRecordWrite(write: Write): write is RecordWrite {
  return 'collection' in write;
}

/** One user's pending and rejected writes. Memory changes only after storage has. */
export class WriteQueue {
  private readonly mutex = new Mutex();
  private items: QueueItem[] = [];
  private lastSequence = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly clock: Clock,
    private readonly onChange: (write: Write) => void,
  ) {}

  async loadItems(): Promise<void> {
    const items = await this.storage.readValues<QueueItem>(await this.storage.listKeys(KEY_PREFIX));
    this.items = sortBy(items, ['sequence']);
    this.lastSequence = this.items.at(-1)?.sequence ?? 0;
  }

  getNextItem(): QueueItem | undefined {
    return this.items.find((item) => !item.rejection);
  }

  listPendingWrites(): Write[] {
    return this.items.filter((item) => !item.rejection).map((item) => item.write);
  }

  listRejectedWrites(): RejectedWrite[] {
    return this.items.flatMap(({ id, write, rejection }) =>
      rejection ? { id, write, ...rejection } : [],
    );
  }

  enqueueWrite(write: Write): Promise<void> {
    return this.mutex.runExclusive(() => this.appendItem(write));
  }

  /** Enqueues `write` unless a pending write satisfies `isDuplicate`. */
  enqueueWriteOnce(write: Write, isDuplicate: (pendingWrite: Write) => boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.listPendingWrites().some(isDuplicate)) await this.appendItem(write);
    });
  }

  /** Enqueues `write` and drops the pending write that satisfies `isSuperseded`, if any. */
  replaceWrite(write: Write, isSuperseded: (pendingWrite: Write) => boolean): Promise<void> {
    return this.mutex.runExclusive(() => {
      const supersededItem = this.items.find((item) => !item.rejection && isSuperseded(item.write));
      return this.appendItem(write, supersededItem?.id);
    });
  }

  /** Removes or rejects a sent item, unless `replaceWrite` superseded it during the request. */
  settleItem(item: QueueItem, rejection: Rejection | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.items.includes(item)) return;
      await (rejection ? this.appendItem(item.write, item.id, rejection) : this.removeItem(item));
    });
  }

  /** Repeating `id` replaces the earlier entry. */
  addRejectedWrite(id: string, write: Write, rejection: Rejection): Promise<void> {
    return this.mutex.runExclusive(() => this.appendItem(write, id, rejection));
  }

  retryRejectedWrite(id: string, renewWrite: (write: Write) => Write): Promise<void> {
    return this.changeRejectedItem(id, (item) => this.appendItem(renewWrite(item.write), id));
  }

  dismissRejectedWrite(id: string): Promise<void> {
    return this.changeRejectedItem(id, (item) => this.removeItem(item));
  }

  private changeRejectedItem(
    id: string,
    changeItem: (item: QueueItem) => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const rejectedItem = this.items.find((item) => item.id === id && item.rejection);
      if (rejectedItem) await changeItem(rejectedItem);
    });
  }

  private async appendItem(write: Write, id?: string, rejection?: Rejection): Promise<void> {
    const now = this.clock.now();
    // Starting from the clock keeps new ids clear of a stored item that could not be parsed.
    this.lastSequence = Math.max(this.lastSequence + 1, now);
    const item: QueueItem = {
      formatVersion: QUEUE_FORMAT_VERSION,
      id: id ?? String(this.lastSequence),
      sequence: this.lastSequence,
      write,
      rejection: rejection ? { ...rejection, rejectedAt: now } : null,
    };
    await this.storage.writeValue(KEY_PREFIX + item.id, item);
    this.items = [...this.items.filter((other) => other.id !== item.id), item];
    this.onChange(write);
  }

  private async removeItem(item: QueueItem): Promise<void> {
    await this.storage.removeValues([KEY_PREFIX + item.id]);
    this.items = this.items.filter((other) => other !== item);
    this.onChange(item.write);
  }
}
