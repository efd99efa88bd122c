import { intersection, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { importImages, recoverImages } from '@/lib/media/image-import';
import { ensureLocalFile } from '@/lib/media/local-files';
import { eraseUserMedia } from '@/lib/media/media-cleanup';
import { MEDIA_COLLECTIONS } from '@/lib/media/media-references';
import { removeEntry, saveEntry } from '@/lib/media/media-storage';
import { createMediaWorker, type MediaWorker, selectSyncInputs } from '@/lib/media/media-worker';
import type { MediaContext, MediaDependencies, MediaManager, MediaState } from '@/lib/media/types';
import { requeueFailedUpload } from '@/lib/media/upload-queue';

const INITIAL_STATE: MediaState = {
  isLoaded: false,
  isStoringImages: false,
  localUris: {},
  uploads: {},
};

interface UserScope {
  context: MediaContext;
  worker: MediaWorker;
  /** The result of `selectSyncInputs` when `syncMedia` last started. */
  syncInputs?: object;
  /** Resolves when the scope can no longer write to storage. */
  close(): Promise<void>;
}

// Each scope has its own store, so work that outlasts one user never shows in the next one's state.
function openUserScope(
  dependencies: MediaDependencies,
  userId: string,
  onStateChange: (state: MediaState) => void,
): UserScope {
  const abortController = new AbortController();
  const store = createStore<MediaState>(() => INITIAL_STATE);
  const unsubscribe = store.subscribe((state) => onStateChange(state));
  const context = { ...dependencies, userId, store, signal: abortController.signal };
  const worker = createMediaWorker(context);
  void worker.loadState();

  function close(): Promise<void> {
    unsubscribe();
    abortController.abort();
    onStateChange(INITIAL_STATE);
    return worker.reconcileFiles();
  }

  return { context, worker, close };
}

/** Follows `syncEngine`: opens with its account, and syncs when its records or its state change. */
export function createMediaManager(dependencies: MediaDependencies): MediaManager {
  const { mediaFiles, syncEngine } = dependencies;
  const store = createStore<MediaState>(() => INITIAL_STATE);
  let scope: UserScope | undefined;
  let previousScopeClosed: Promise<void> | undefined;

  async function getContext(): Promise<MediaContext> {
    const currentScope = scope;
    await currentScope?.worker.loadState();
    if (!currentScope?.context.store.getState().isLoaded) {
      throw new Error(`Media state is not loaded for userId ${currentScope?.context.userId}`);
    }
    return currentScope.context;
  }

  async function syncMedia(): Promise<void> {
    if (!scope) return;
    scope.syncInputs = selectSyncInputs(syncEngine.store.getState());
    await scope.worker.syncMedia();
  }

  syncEngine.store.subscribe((state, previousState) => {
    const { account } = state;
    if (account?.id !== scope?.context.userId) {
      previousScopeClosed = scope?.close();
      scope = account ? openUserScope(dependencies, account.id, store.setState) : undefined;
    }
    // A sync follows every save, and `syncMedia` reads every photo record and storage key.
    const hasSyncEnded = previousState.isSyncing && !state.isSyncing;
    if (hasSyncEnded && !isEqual(selectSyncInputs(state), scope?.syncInputs)) void syncMedia();
  });
  syncEngine.subscribeToChanges(({ collections }) => {
    if (intersection(collections, MEDIA_COLLECTIONS).length > 0) void syncMedia();
  });

  return {
    store,
    syncMedia,
    getLocalUri: (key) => store.getState().localUris[key] ?? null,
    importImages: async (...parameters) => importImages(await getContext(), ...parameters),
    recoverImages: async (request) => recoverImages(await getContext(), request),

    async setDraftKeys(draftId, keys) {
      const context = await getContext();
      if (keys.length === 0) await removeEntry(context, 'draft', draftId);
      else await saveEntry(context, 'draft', draftId, keys);
    },

    async readDataUri(key) {
      const uri = await ensureLocalFile(await getContext(), key);
      return uri === null ? null : mediaFiles.readDataUri(uri);
    },

    async retryUpload(key) {
      await requeueFailedUpload(await getContext(), key);
      await syncMedia();
    },

    async eraseMedia(userId) {
      await previousScopeClosed;
      await eraseUserMedia(dependencies, userId);
    },
  };
}
