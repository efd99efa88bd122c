import { omit } from 'es-toolkit';

import type { Collection } from '@/lib/api/collections';
import type { ChangeSet } from '@/lib/cache/apply-changes';
import { searchTables } from '@/lib/cache/cache-snapshot';
import type { AnyRecord } from '@/lib/cache/entries';
import { ALL_COLLECTIONS, getPrimaryTables, WRITABLE_COLLECTIONS } from '@/lib/cache/tables';
import { type AuthoredRecord, getAuthorId } from '@/lib/permissions/permissions';
import { buildRecordWrite } from '@/lib/sync/enqueue-writes';
import type { Fields } from '@/lib/sync/record-fields';
import type { Replica } from '@/lib/sync/replica';

/** What a download of the whole history has delivered. */
export interface ReceivedIds {
  recordIds: Set<string>;
  tombstoneIds: Set<string>;
}

const SERVER_SET_FIELDS = ['householdId', 'authorId', 'byUserId', 'nextDueAt', 'active'];

/** Returns the create body that reproduces `record`. */
export function buildCreateBody(record: Fields): Fields {
  return omit(record, SERVER_SET_FIELDS);
}

async function offerResend(
  replica: Replica,
  householdId: string,
  name: Collection,
  record: AnyRecord,
): Promise<void> {
  const collection = WRITABLE_COLLECTIONS.find((writableName) => writableName === name);
  if (!collection || getAuthorId(record as AuthoredRecord) !== replica.userId) return;

  const write = buildRecordWrite(
    'create',
    { householdId, collection },
    record,
    buildCreateBody(record),
  );
  await replica.queue.addRejectedWrite(`missing-${record.id}`, write, {
    reason: 'missingAfterRestore',
    message: null,
  });
}

/**
 * Finds the cached records that a restored server did not send, and lists the user's own as
 * rejected writes. Returns the deletions that remove all of them from the cache.
 */
export async function collectMissingRecords(
  replica: Replica,
  householdId: string,
  { recordIds, tombstoneIds }: ReceivedIds,
): Promise<ChangeSet['deletions']> {
  const cache = replica.caches.getCache(householdId);
  const deletions: ChangeSet['deletions'] = [];
  for (const collection of ALL_COLLECTIONS) {
    const entries = await cache.readSnapshot((snapshot) =>
      searchTables(snapshot, getPrimaryTables(collection), { excludedIds: recordIds }),
    );
    for (const { record } of entries.reverse()) {
      if (!tombstoneIds.has(record.id)) await offerResend(replica, householdId, collection, record);
      deletions.push({ collection, id: record.id, createdAt: record.createdAt });
    }
  }
  return deletions;
}
