import { difference } from 'es-toolkit';

import { WEEK_MS } from '@/constants/durations';
import { deleteLocalFile } from '@/lib/media/local-files';
import { getWriteMediaKeys, type MediaReference } from '@/lib/media/media-references';
import { listEntries, removeAllEntries, removeEntry, saveEntry } from '@/lib/media/media-storage';
import type { MediaContext, MediaDependencies } from '@/lib/media/types';
import { listUploads, removeUpload } from '@/lib/media/upload-queue';

/** A detached upload is the only copy of its image, and its form may still be open. */
export const DETACHED_RETENTION_MS = WEEK_MS;

function listUnsavedWriteKeys({ syncEngine }: MediaContext): string[] {
  const rejectedWrites = syncEngine.store.getState().rejectedWrites.map(({ write }) => write);
  return [...syncEngine.listPendingWrites(), ...rejectedWrites].flatMap(getWriteMediaKeys);
}

function listRetainedUploadKeys(context: MediaContext, householdIds: readonly string[]): string[] {
  const retentionStart = context.clock.now() - DETACHED_RETENTION_MS;
  return listUploads(context)
    .filter(({ householdId }) => householdIds.includes(householdId))
    .filter(({ state }) => state.status !== 'detached' || state.detachedAt > retentionStart)
    .map(({ key }) => key);
}

/** Removes the files that no record, unsaved write, draft or retained upload needs. */
export async function removeUnusedFiles(
  context: MediaContext,
  references: readonly MediaReference[],
  householdIds: readonly string[],
): Promise<void> {
  const drafts = await listEntries(context, 'draft');
  const requiredKeys = [
    ...references.map(({ key }) => key),
    ...drafts.flat(),
    ...listUnsavedWriteKeys(context),
    ...listRetainedUploadKeys(context, householdIds),
  ];
  const { localUris, uploads } = context.store.getState();
  for (const key of difference(Object.keys({ ...localUris, ...uploads }), requiredKeys)) {
    await deleteLocalFile(context, key);
    await removeUpload(context, key);
  }
}

/** Clears the image cache when `householdIds` lacks a household that an earlier call included. */
export async function clearLostHouseholdImages(
  context: MediaContext,
  householdIds: readonly string[],
): Promise<void> {
  const knownIds = await listEntries(context, 'household');
  for (const lostId of difference(knownIds, householdIds)) {
    await context.mediaFiles.clearCaches();
    await removeEntry(context, 'household', lostId);
  }
  for (const newId of difference(householdIds, knownIds)) {
    await saveEntry(context, 'household', newId, newId);
  }
}

export async function eraseUserMedia(
  { mediaFiles, storage }: MediaDependencies,
  userId: string,
): Promise<void> {
  await removeAllEntries({ storage, userId });
  for (const key of Object.keys(await mediaFiles.listFiles(userId))) {
    await mediaFiles.deleteFile({ userId, key });
  }
  await mediaFiles.clearCaches();
}
