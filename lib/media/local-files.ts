import { omit } from 'es-toolkit';

import { getRemoteFile } from '@/lib/media/media-api';
import type { MediaReference } from '@/lib/media/media-references';
import type { MediaContext } from '@/lib/media/types';

/** Profile photos and vet attachments must be readable in an emergency without a connection. */
const OFFLINE_COLLECTIONS: MediaReference['collection'][] = ['rabbits', 'vetRecords'];

function setLocalUri({ store }: MediaContext, key: string, uri: string): void {
  store.setState(({ localUris }) => ({ localUris: { ...localUris, [key]: uri } }));
}

export async function importLocalFile(
  context: MediaContext,
  key: string,
  sourceUri: string,
): Promise<string> {
  const uri = await context.mediaFiles.importFile({ userId: context.userId, key }, sourceUri);
  setLocalUri(context, key, uri);
  return uri;
}

export async function deleteLocalFile(context: MediaContext, key: string): Promise<void> {
  await context.mediaFiles.deleteFile({ userId: context.userId, key });
  context.store.setState(({ localUris }) => ({ localUris: omit(localUris, [key]) }));
}

/** Returns the file's local URI, downloading it if necessary, or null when the download fails. */
export async function ensureLocalFile(context: MediaContext, key: string): Promise<string | null> {
  const { apiClient, mediaFiles, signal, store, userId } = context;
  const existingUri = store.getState().localUris[key];
  if (existingUri) return existingUri;

  const source = getRemoteFile(apiClient, key, 'full');
  const uri = await mediaFiles.downloadFile({ userId, key }, source).catch(() => null);
  if (uri === null) return null;
  // A download that outlasts sign-out must not leave a file behind.
  if (signal.aborted) {
    await deleteLocalFile(context, key);
    return null;
  }
  setLocalUri(context, key, uri);
  return uri;
}

/** Returns false when a file is still missing, as it is until its author's phone uploads it. */
export async function downloadOfflineFiles(
  context: MediaContext,
  references: readonly MediaReference[],
): Promise<boolean> {
  let isComplete = true;
  for (const { key, collection } of references) {
    if (context.signal.aborted) break;
    if (OFFLINE_COLLECTIONS.includes(collection) && !(await ensureLocalFile(context, key))) {
      isComplete = false;
    }
  }
  return isComplete;
}
