import { keyBy, pick } from 'es-toolkit';

import { downloadOfflineFiles } from '@/lib/media/local-files';
import { clearLostHouseholdImages, removeUnusedFiles } from '@/lib/media/media-cleanup';
import { listMediaReferences, type MediaReference } from '@/lib/media/media-references';
import { listEntries } from '@/lib/media/media-storage';
import { createRetryingTask } from '@/lib/media/retrying-task';
import type { MediaContext } from '@/lib/media/types';
import { flushUploads, requeueRestoredFiles, updateAttachments } from '@/lib/media/upload-queue';
import type { SyncState } from '@/lib/sync/types';

/** Runs the background work of one `MediaContext`. No method rejects. */
export interface MediaWorker {
  /** Reads the stored files and uploads, unless they are already loaded. */
  loadState(): Promise<void>;
  /** Matches the local files and uploads to the records, without the network. */
  reconcileFiles(): Promise<void>;
  /** Reconciles, then uploads and downloads. */
  syncMedia(): Promise<void>;
}

async function loadStoredState(context: MediaContext): Promise<boolean> {
  if (context.store.getState().isLoaded) return true;
  const localUris = await context.mediaFiles.listFiles(context.userId);
  const uploads = keyBy(await listEntries(context, 'upload'), ({ key }) => key);
  context.store.setState({ isLoaded: true, localUris, uploads });
  return true;
}

function listHouseholdIds({ account }: SyncState): string[] {
  return account?.households.map(({ id }) => id) ?? [];
}

// An incomplete cache omits records whose files are still needed.
function isCacheComplete(state: SyncState): boolean {
  return (
    !state.storageError &&
    listHouseholdIds(state).every((id) => state.householdStatuses[id]?.isDownloaded)
  );
}

/** Returns the parts of `state` that can change the outcome of `syncMedia`. */
export function selectSyncInputs(state: SyncState): object {
  return {
    ...pick(state, ['isOffline', 'isSessionExpired', 'rejectedWrites']),
    householdIds: listHouseholdIds(state),
    isCacheComplete: isCacheComplete(state),
  };
}

export function createMediaWorker(context: MediaContext): MediaWorker {
  const { signal, store, syncEngine } = context;
  let references: MediaReference[] = [];

  const loadState = createRetryingTask(context, () => loadStoredState(context));
  const uploadFiles = createRetryingTask(context, () => flushUploads(context, references));
  const downloadFiles = createRetryingTask(context, () =>
    downloadOfflineFiles(context, references),
  );

  const reconcileFiles = createRetryingTask(context, async () => {
    const syncState = syncEngine.store.getState();
    const householdIds = listHouseholdIds(syncState);
    references = await listMediaReferences(syncEngine, householdIds);
    // A closed account reads as empty.
    if (signal.aborted) return true;

    await requeueRestoredFiles(context, syncState.rejectedWrites);
    await updateAttachments(context, references);
    await clearLostHouseholdImages(context, householdIds);
    // Listing the references can itself find an unreadable partition.
    if (isCacheComplete(syncState) && isCacheComplete(syncEngine.store.getState())) {
      await removeUnusedFiles(context, references, householdIds);
    }
    return true;
  });

  async function syncMedia(): Promise<void> {
    await loadState();
    if (!store.getState().isLoaded) return;
    await reconcileFiles();
    if (syncEngine.store.getState().isSessionExpired) return;
    await Promise.all([uploadFiles(), downloadFiles()]);
  }

  return { loadState, reconcileFiles, syncMedia };
}
