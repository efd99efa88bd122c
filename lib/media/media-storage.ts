import type { Upload } from '@/lib/media/types';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

interface UserStorage {
  storage: KeyValueStorage;
  userId: string;
}

/** The persisted value type of each kind of entry. */
interface EntryValues {
  /** By media key. */
  upload: Upload;
  /** The media keys of an unsaved form, by draft id. */
  draft: readonly string[];
  /** The id of a household whose images may be in the image cache, by that id. */
  household: string;
  /** The `requestId` for which the image picker was last opened. */
  pickerRequest: string;
}

type EntryKind = keyof EntryValues;

function buildUserPrefix(userId: string): string {
  return `media:v1:${userId}:`;
}

async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

export async function listEntries<Kind extends EntryKind>(
  { storage, userId }: UserStorage,
  kind: Kind,
): Promise<EntryValues[Kind][]> {
  const storageKeys = await listStorageKeys(storage, `${buildUserPrefix(userId)}${kind}:`);
  const entries = await storage.multiGet(storageKeys);
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json)]));
}

export function saveEntry<Kind extends EntryKind>(
  { storage, userId }: UserStorage,
  kind: Kind,
  id: string,
  value: EntryValues[Kind],
): Promise<void> {
  return storage.setItem(`${buildUserPrefix(userId)}${kind}:${id}`, JSON.stringify(value));
}

export function removeEntry(
  { storage, userId }: UserStorage,
  kind: EntryKind,
  id: string,
): Promise<void> {
  return storage.removeItem(`${buildUserPrefix(userId)}${kind}:${id}`);
}

export async function removeAllEntries({ storage, userId }: UserStorage): Promise<void> {
  await storage.multiRemove(await listStorageKeys(storage, buildUserPrefix(userId)));
}
