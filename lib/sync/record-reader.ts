import type { Collection, RecordOf } from '@/lib/api/collections';
import type { Entry } from '@/lib/cache/entries';
import {
  type CollectionView,
  openCollectionView,
  searchLatestEntries,
  toLocalRecords,
} from '@/lib/sync/collection-view';
import {
  queryAllRecords,
  queryLatestLogs,
  queryLogs,
  queryReminderEvents,
  queryScheduleEvents,
  queryUrgentLogs,
} from '@/lib/sync/record-queries';
import type { Replica } from '@/lib/sync/replica';
import type { LocalRecord, RecordReader } from '@/lib/sync/types';
import { isRecordWrite } from '@/lib/sync/write-queue';
import type { Clock } from '@/lib/time/clock';

export function createRecordReader(
  getReplica: () => Replica | undefined,
  clock: Clock,
): RecordReader {
  async function readRecords<Name extends Collection>(
    householdId: string,
    collection: Name,
    runQuery: (view: CollectionView) => Promise<Entry[]>,
  ): Promise<LocalRecord<RecordOf<Name>>[]> {
    const replica = getReplica();
    if (!replica?.account.canAccessHousehold(householdId)) return [];

    // A write leaves the queue only after the cache holds its result. Listing the writes while the
    // snapshot is locked therefore finds each one in the queue, in the snapshot or in both.
    return replica.caches.getCache(householdId).readSnapshot(async (snapshot) => {
      const writes = replica.queue
        .listPendingWrites()
        .filter(isRecordWrite)
        .filter((write) => write.householdId === householdId);
      const view = await openCollectionView(snapshot, writes, collection);
      return toLocalRecords(view, await runQuery(view));
    });
  }

  return {
    listRecords: (householdId, collection) => readRecords(householdId, collection, queryAllRecords),
    listLogs: (householdId, query) =>
      readRecords(householdId, 'logs', (view) => queryLogs(view, query)),
    listLatestLogs: (householdId) => readRecords(householdId, 'logs', queryLatestLogs),
    listLatestObservations: (householdId) => readRecords(householdId, 'logs', searchLatestEntries),
    listUrgentLogs: (householdId, range) =>
      readRecords(householdId, 'logs', (view) => queryUrgentLogs(view, range)),
    listReminderEvents: (householdId, query) =>
      readRecords(householdId, 'reminderEvents', (view) => queryReminderEvents(view, query)),
    listScheduleEvents: (householdId) =>
      readRecords(householdId, 'reminderEvents', (view) => queryScheduleEvents(view, clock.now())),
  };
}
