import { ApiError } from '@/lib/api/api-error';
import type { Replica } from '@/lib/sync/replica';
import { sendWrite } from '@/lib/sync/send-write';
import type { Write } from '@/lib/sync/types';
import type { QueueItem, Rejection } from '@/lib/sync/write-queue';

export const MAX_SERVER_ERROR_COUNT = 5;

/** Sending an undone log or event would alert the other members before its delete arrives. */
function isUndone(write: Write, pendingWrites: Write[]): boolean {
  if (write.kind !== 'create' && write.kind !== 'update') return false;
  if (write.collection !== 'logs' && write.collection !== 'reminderEvents') return false;
  return pendingWrites.some(
    (other) => other.kind === 'delete' && other.record.id === write.record.id,
  );
}

/** Sends the pending writes in order. */
export class QueueFlusher {
  private readonly serverErrorCounts = new WeakMap<QueueItem, number>();
  private successCountAtServerError = 0;

  constructor(private readonly replica: Replica) {}

  /** Rejects at the first write that must be sent again. */
  async flushQueue(): Promise<void> {
    const { queue, outputs } = this.replica;
    for (let item = queue.getNextItem(); item; item = queue.getNextItem()) {
      if (isUndone(item.write, queue.listPendingWrites())) {
        await queue.settleItem(item, null);
        continue;
      }
      const rejection = await this.sendItem(item);
      await queue.settleItem(item, rejection);
      if (!rejection) outputs.acknowledgements.emit(item.write);
    }
  }

  private async sendItem(item: QueueItem): Promise<Rejection | null> {
    try {
      return await sendWrite(this.replica, item.write);
    } catch (error) {
      const isServerError = error instanceof ApiError && error.status === 500;
      if (!isServerError || this.countServerError(item) < MAX_SERVER_ERROR_COUNT) throw error;
      return { reason: 'serverError', message: error.message };
    }
  }

  /** A 500 counts only if a request has succeeded since the last one, so an outage rejects nothing. */
  private countServerError(item: QueueItem): number {
    const { successCount } = this.replica.connection;
    const increment = successCount > this.successCountAtServerError ? 1 : 0;
    const errorCount = (this.serverErrorCounts.get(item) ?? 0) + increment;
    this.successCountAtServerError = successCount;
    this.serverErrorCounts.set(item, errorCount);
    return errorCount;
  }
}
