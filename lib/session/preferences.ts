import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export type ThemeMode = 'system' | 'light' | 'dark';

/** Settings of this phone. Settings that follow the user are fields of `Account`. */
export interface Preferences {
  themeMode: ThemeMode;
  selectedHouseholdId: string | null;
  /** Events whose "recorded twice" warning the user has dismissed. */
  dismissedDoseEventIds: string[];
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(
      (): Preferences => ({
        themeMode: 'system',
        selectedHouseholdId: null,
        dismissedDoseEventIds: [],
      }),
      {
        name: 'preferences',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
