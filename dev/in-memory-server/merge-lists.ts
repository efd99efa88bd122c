import { differenceWith, isEqual, isPlainObject, mapValues } from 'es-toolkit';

import type { VetRecord } from '@/lib/api/types';
import type { Fields } from '@/lib/sync/record-fields';
import { listAttachments, toAttachmentFields } from '@/lib/vet-records/attachments';

function getItemId(item: unknown): unknown {
  return isPlainObject(item) ? (item.id ?? item) : item;
}

/** Merges two edits of `previous`. `edited` wins for an item that both changed. */
function mergeLists(previous: unknown[], edited: unknown[], stored: unknown[]): unknown[] {
  const removedItems = differenceWith(previous, stored, isEqual);
  const addedItems = differenceWith(stored, previous, isEqual);
  const retainedItems = differenceWith(edited, removedItems, isEqual);
  return [
    ...retainedItems,
    ...differenceWith(addedItems, retainedItems, (first, second) =>
      isEqual(getItemId(first), getItemId(second)),
    ),
  ];
}

/** Gives each of `keys` its recognized text from the first of `versions` that has any. */
function mergeAttachments(keys: string[], versions: Fields[]): Fields {
  const attachments = versions
    .flatMap((version) => listAttachments(version as VetRecord))
    .filter(({ lines }) => lines.length > 0);
  return toAttachmentFields(
    keys.map(
      (key) => attachments.find((attachment) => attachment.key === key) ?? { key, lines: [] },
    ),
  );
}

/** Returns the changes of a PATCH `body`, with its `previousLists` merged against `storedRecord`. */
export function resolveChanges(storedRecord: Fields, body: Fields): Fields {
  const { previousLists = {}, ...changes } = body;
  const mergedLists = mapValues(previousLists as Record<string, unknown[]>, (previous, name) =>
    mergeLists(previous, changes[name] as unknown[], storedRecord[name] as unknown[]),
  );
  const keys = mergedLists.attachmentKeys as string[] | undefined;
  return {
    ...changes,
    ...mergedLists,
    ...(keys && mergeAttachments(keys, [changes, storedRecord])),
  };
}
