import { AccountLifecycle, type SyncEngineOptions } from '@/lib/sync/account-lifecycle';
import {
  buildRecordWrite,
  enqueueArticleNote,
  enqueueCreate,
  enqueueUpdate,
  renewUpdatedAt,
} from '@/lib/sync/enqueue-writes';
import { normalizeFields } from '@/lib/sync/record-fields';
import { createRecordReader } from '@/lib/sync/record-reader';
import type { Replica } from '@/lib/sync/replica';
import { createSyncOutputs } from '@/lib/sync/sync-outputs';
import type { AccountMethods, RecordWriter, SyncEngine, SyncResult } from '@/lib/sync/types';

const NOT_SYNCED: SyncResult = { isSynced: false };

function createAccountMethods(lifecycle: AccountLifecycle): AccountMethods {
  return {
    openAccount: (userId) => lifecycle.openAccount(userId),
    closeAccount: () => lifecycle.closeAccount(),
    eraseAccount: () => lifecycle.eraseAccount(),
    refreshAccount: async () => lifecycle.current?.synchronizer.refreshAccount() ?? NOT_SYNCED,
    async updateAccount(changes) {
      const { replica, synchronizer } = lifecycle.requireAccount();
      await replica.queue.enqueueWrite({
        kind: 'updateAccount',
        changes: normalizeFields(changes),
      });
      void synchronizer.syncAll();
    },
    listArticleNotes: async () => lifecycle.current?.replica.account.listArticleNotes() ?? [],
    async saveArticleNote(articleId, text) {
      const { replica, synchronizer } = lifecycle.requireAccount();
      await enqueueArticleNote(replica, articleId, text);
      void synchronizer.flushQueue();
    },
  };
}

function createRecordWriter(lifecycle: AccountLifecycle): RecordWriter {
  async function enqueueAndSync<Result>(
    householdId: string,
    enqueue: (replica: Replica) => Promise<Result>,
  ): Promise<Result> {
    const { replica, synchronizer } = lifecycle.requireAccount();
    const result = await enqueue(replica);
    void synchronizer.syncHousehold(householdId);
    return result;
  }

  return {
    createRecord: (householdId, collection, fields) =>
      enqueueAndSync(householdId, (replica) =>
        enqueueCreate(replica, { householdId, collection }, fields),
      ),
    updateRecord: (householdId, collection, record, changes) =>
      enqueueAndSync(householdId, (replica) =>
        enqueueUpdate(replica, { householdId, collection }, record, changes),
      ),
    deleteRecord: (householdId, collection, record) =>
      enqueueAndSync(householdId, ({ queue }) =>
        queue.enqueueWrite(buildRecordWrite('delete', { householdId, collection }, record)),
      ),
  };
}

/** The engine holds no module-level state, so one process can run several devices. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const outputs = createSyncOutputs();
  const lifecycle = new AccountLifecycle(options, outputs);
  return {
    store: outputs.store,
    ...createAccountMethods(lifecycle),
    ...createRecordReader(() => lifecycle.current?.replica, options.clock),
    ...createRecordWriter(lifecycle),
    async retryRejectedWrite(id) {
      const { replica, synchronizer } = lifecycle.requireAccount();
      await replica.queue.retryRejectedWrite(id, (write) => renewUpdatedAt(replica, write));
      void synchronizer.syncAll();
    },
    dismissRejectedWrite: async (id) =>
      lifecycle.requireAccount().replica.queue.dismissRejectedWrite(id),
    listPendingWrites: () => lifecycle.current?.replica.queue.listPendingWrites() ?? [],
    syncHousehold: async (householdId) =>
      lifecycle.current?.synchronizer.syncHousehold(householdId) ?? NOT_SYNCED,
    syncAll: async () => lifecycle.current?.synchronizer.syncAll() ?? NOT_SYNCED,
    subscribeToChanges: outputs.recordChanges.subscribe,
    subscribeToArticleNotes: outputs.articleNoteChanges.subscribe,
    subscribeToAcknowledgements: outputs.acknowledgements.subscribe,
  };
}
