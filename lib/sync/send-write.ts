import type { ApiClient } from '@/lib/api/api-client';
import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import type { ChangeSet } from '@/lib/cache/apply-changes';
import { type Fields, pickChangedFields } from '@/lib/sync/record-fields';
import type { Replica } from '@/lib/sync/replica';
import type { RecordWrite, RejectionReason, Write } from '@/lib/sync/types';
import { isRecordWrite, type Rejection } from '@/lib/sync/write-queue';

const REASONS_BY_STATUS: Record<number, RejectionReason> = {
  403: 'forbidden',
  404: 'deleted',
  410: 'deleted',
};

/** Returns null when sending the same write again can succeed. */
function classifyRejection(error: unknown): Rejection | null {
  if (!(error instanceof ApiError) || error.kind !== 'rejected') return null;
  const reason = hasErrorCode(error, 'not_a_member')
    ? 'notAMember'
    : REASONS_BY_STATUS[error.status ?? 0];
  return { reason: reason ?? 'invalid', message: error.message };
}

// A later `updatedAt` alone is no conflict: a replayed edit can be followed by one of other fields.
function detectConflict(winner: Fields, edit: Fields): Rejection | null {
  const isWinnerLater = Date.parse(String(winner.updatedAt)) > Date.parse(String(edit.updatedAt));
  const isLost = isWinnerLater && Object.keys(pickChangedFields(winner, edit)).length > 0;
  return isLost ? { reason: 'conflict', message: null } : null;
}

async function storeResponse(
  replica: Replica,
  householdId: string,
  changeSet: ChangeSet,
): Promise<void> {
  if (replica.account.canAccessHousehold(householdId))
    await replica.caches.getCache(householdId).applyResponse(changeSet);
}

async function sendDelete(
  replica: Replica,
  apiClient: ApiClient,
  { householdId, collection, record }: RecordWrite,
): Promise<null> {
  try {
    await apiClient.deleteRecord(householdId, collection, record.id);
  } catch (error) {
    if (classifyRejection(error)?.reason !== 'deleted') throw error;
  }
  const deletion = { collection, id: record.id, createdAt: record.createdAt };
  await storeResponse(replica, householdId, { changes: {}, deletions: [deletion] });
  return null;
}

async function sendCreateOrUpdate(
  replica: Replica,
  apiClient: ApiClient,
  write: RecordWrite,
): Promise<Rejection | null> {
  const { kind, householdId, collection, record, body, previousLists } = write;
  const winner = await (kind === 'create'
    ? apiClient.createRecord(householdId, collection, body)
    : apiClient.updateRecord(householdId, collection, record.id, { ...body, previousLists }));
  await storeResponse(replica, householdId, { changes: { [collection]: [winner] }, deletions: [] });
  return kind === 'update' ? detectConflict(winner, body) : null;
}

async function dispatchWrite(
  replica: Replica,
  apiClient: ApiClient,
  write: Write,
): Promise<Rejection | null> {
  switch (write.kind) {
    case 'create':
    case 'update':
      return sendCreateOrUpdate(replica, apiClient, write);
    case 'delete':
      return sendDelete(replica, apiClient, write);
    case 'updateAccount':
      await replica.account.saveValues({ account: await apiClient.updateAccount(write.changes) });
      return null;
    case 'saveArticleNote': {
      const { articleId, text, updatedAt } = write.note;
      const winner = await apiClient.saveArticleNote(articleId, { text, updatedAt });
      await replica.account.saveArticleNote(winner);
      return detectConflict(winner, write.note);
    }
  }
}

/**
 * Sends `write` and stores the response. Resolves to null when the server accepted it, and to the
 * reason when it refused. Rejects when the write must stay queued.
 */
export function sendWrite(replica: Replica, write: Write): Promise<Rejection | null> {
  return replica.connection.runExchange(async (apiClient) => {
    try {
      return await dispatchWrite(replica, apiClient, write);
    } catch (error) {
      const rejection = classifyRejection(error);
      if (!rejection) throw error;
      if (rejection.reason === 'notAMember' && isRecordWrite(write))
        await replica.removeHousehold(write.householdId);
      return rejection;
    }
  });
}
