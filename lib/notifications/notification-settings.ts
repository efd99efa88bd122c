import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { Reminder, ReminderCategory } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export interface MuteSettings {
  mutedCategories: ReminderCategory[];
  isAssignedToOthersMuted: boolean;
}

/** Settings of this phone. */
export interface NotificationSettings extends MuteSettings {
  hasRequestedPermission: boolean;
  /** The user whom the mute settings, the notifications and the widget belong to. */
  userId: string | null;
}

export type NotificationSettingsStore = Mutate<
  StoreApi<NotificationSettings>,
  [['zustand/persist', unknown]]
>;

export const DEFAULT_MUTE_SETTINGS: MuteSettings = {
  mutedCategories: [],
  isAssignedToOthersMuted: false,
};

export function createNotificationSettingsStore(
  storage: KeyValueStorage,
): NotificationSettingsStore {
  return createStore<NotificationSettings>()(
    persist(
      (): NotificationSettings => ({
        ...DEFAULT_MUTE_SETTINGS,
        hasRequestedPermission: false,
        userId: null,
      }),
      {
        name: 'notification-settings',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}

export function isReminderMuted(
  { category, assigneeId }: Reminder,
  settings: MuteSettings,
  userId: string,
): boolean {
  const isAssignedToOther = assigneeId !== null && assigneeId !== userId;
  return (
    settings.mutedCategories.includes(category) ||
    (settings.isAssignedToOthersMuted && isAssignedToOther)
  );
}
