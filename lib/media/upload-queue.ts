import { omit, sortBy } from 'es-toolkit';

import { ApiError } from '@/lib/api/api-error';
import { uploadMedia } from '@/lib/media/media-api';
import { getWriteMediaKeys, type MediaReference } from '@/lib/media/media-references';
import { removeEntry, saveEntry } from '@/lib/media/media-storage';
import type { MediaContext, Upload, UploadFailureReason, UploadState } from '@/lib/media/types';
import type { RejectedWrite } from '@/lib/sync/types';

const FAILURE_REASONS_BY_STATUS: Record<number, UploadFailureReason> = {
  403: 'forbidden',
  413: 'tooLarge',
};

function publishUpload({ store }: MediaContext, upload: Upload): void {
  store.setState(({ uploads }) => ({ uploads: { ...uploads, [upload.key]: upload } }));
}

function getUploadStatus({ store }: MediaContext, key: string): UploadState['status'] | undefined {
  return store.getState().uploads[key]?.state.status;
}

/** Returns the uploads, oldest first. */
export function listUploads({ store }: MediaContext): Upload[] {
  return sortBy(Object.values(store.getState().uploads), ['createdAt']);
}

async function saveUpload(context: MediaContext, upload: Upload): Promise<void> {
  await saveEntry(context, 'upload', upload.key, upload);
  publishUpload(context, upload);
}

export function createUpload(
  context: MediaContext,
  key: string,
  householdId: string,
): Promise<void> {
  const now = context.clock.now();
  return saveUpload(context, {
    key,
    householdId,
    createdAt: now,
    state: { status: 'detached', detachedAt: now },
  });
}

export async function removeUpload(context: MediaContext, key: string): Promise<void> {
  await removeEntry(context, 'upload', key);
  context.store.setState(({ uploads }) => ({ uploads: omit(uploads, [key]) }));
}

export async function requeueFailedUpload(context: MediaContext, key: string): Promise<void> {
  const upload = context.store.getState().uploads[key];
  if (upload?.state.status === 'failed')
    await saveUpload(context, { ...upload, state: { status: 'pending' } });
}

/** A server that lost a record in a restore may have lost its files too. */
export async function requeueRestoredFiles(
  context: MediaContext,
  rejectedWrites: readonly RejectedWrite[],
): Promise<void> {
  const { localUris, uploads } = context.store.getState();
  for (const { reason, write } of rejectedWrites) {
    if (reason !== 'missingAfterRestore' || !('householdId' in write)) continue;
    for (const key of getWriteMediaKeys(write)) {
      if (localUris[key] && !uploads[key]) await createUpload(context, key, write.householdId);
    }
  }
}

/** Queues the uploads that a record now names, and detaches those that none names any longer. */
export async function updateAttachments(
  context: MediaContext,
  references: readonly MediaReference[],
): Promise<void> {
  const referencedKeys = new Set(references.map(({ key }) => key));
  for (const upload of listUploads(context)) {
    const { status } = upload.state;
    const isReferenced = referencedKeys.has(upload.key);
    if (isReferenced && status === 'detached') {
      await saveUpload(context, { ...upload, state: { status: 'pending' } });
    } else if (!isReferenced && (status === 'pending' || status === 'failed')) {
      const detachedAt = context.clock.now();
      await saveUpload(context, { ...upload, state: { status: 'detached', detachedAt } });
    }
  }
}

async function sendFile(context: MediaContext, upload: Upload, uri: string): Promise<void> {
  function publishProgress(progress: number): void {
    publishUpload(context, { ...upload, state: { status: 'uploading', progress } });
  }

  publishProgress(0);
  await uploadMedia(context.apiClient, {
    householdId: upload.householdId,
    key: upload.key,
    filePart: await context.mediaFiles.createUploadPart(uri),
    signal: context.signal,
    // axios throttles progress events, so the last one can arrive after the request has settled.
    onProgress(progress) {
      if (getUploadStatus(context, upload.key) === 'uploading') publishProgress(progress);
    },
  });
}

/** Removes a completed upload and marks a refused one as failed. Rejects on any other error. */
async function attemptUpload(context: MediaContext, upload: Upload): Promise<void> {
  const uri = context.store.getState().localUris[upload.key];
  if (!uri)
    return saveUpload(context, { ...upload, state: { status: 'failed', reason: 'invalid' } });

  try {
    await sendFile(context, upload, uri);
    await removeUpload(context, upload.key);
  } catch (error) {
    publishUpload(context, upload);
    if (!(error instanceof ApiError) || error.kind !== 'rejected') throw error;
    const reason = FAILURE_REASONS_BY_STATUS[error.status ?? 0] ?? 'invalid';
    await saveUpload(context, { ...upload, state: { status: 'failed', reason } });
  }
}

/** Sends the pending files of acknowledged records. Returns false when one must be retried. */
export async function flushUploads(
  context: MediaContext,
  references: readonly MediaReference[],
): Promise<boolean> {
  const acknowledgedKeys = new Set(
    references.filter(({ isPending }) => !isPending).map(({ key }) => key),
  );
  let isComplete = true;
  for (const upload of listUploads(context)) {
    if (getUploadStatus(context, upload.key) !== 'pending' || !acknowledgedKeys.has(upload.key))
      continue;
    try {
      await attemptUpload(context, upload);
    } catch (error) {
      // A 5xx response or a read error can be specific to this file, so it does not block the rest.
      if (error instanceof ApiError && error.kind !== 'unavailable') return false;
      isComplete = false;
    }
  }
  return isComplete;
}
