import { isEqual, omitBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventEmitter, type EventEmitter } from '@/lib/sync/event-emitter';
import type { ChangeEvent, SyncState, Write } from '@/lib/sync/types';

/** The engine's observable side. Subscriptions outlive the open account. */
export interface SyncOutputs {
  store: StoreApi<SyncState>;
  /** Keeps the identity of values that are deeply equal, so that subscribers do not re-render. */
  setState(changes: Partial<SyncState>): void;
  recordChanges: EventEmitter<ChangeEvent>;
  articleNoteChanges: EventEmitter<void>;
  acknowledgements: EventEmitter<Write>;
}

export function createSyncOutputs(): SyncOutputs {
  const store = createStore<SyncState>(() => ({
    account: null,
    isSessionExpired: false,
    isOffline: false,
    isSyncing: false,
    pendingWriteCount: 0,
    rejectedWrites: [],
    storageError: null,
    householdStatuses: {},
  }));
  return {
    store,
    setState(changes) {
      const differences = omitBy(changes, (value, key) => isEqual(value, store.getState()[key]));
      if (Object.keys(differences).length > 0) store.setState(differences);
    },
    recordChanges: createEventEmitter(),
    articleNoteChanges: createEventEmitter(),
    acknowledgements: createEventEmitter(),
  };
}
