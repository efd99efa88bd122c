import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

const store = createStore('hayloft-storage', 'values');

/** AsyncStorage uses localStorage in a browser, whose 5 MB quota cannot hold a long history. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
