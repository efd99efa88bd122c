import { requireNativeModule } from 'expo';

import type { Shortcut } from '@/lib/services/shortcut-service';

interface HomeScreenModule {
  /** Redraws every widget from the stored timeline. */
  updateWidgets(): void;
  /** Publishes launcher shortcuts that open their `url` as a deep link. */
  setShortcuts(shortcuts: readonly Shortcut[]): Promise<void>;
}

/** Returns the native module in `modules/home-screen`. Throws on iOS. */
export function getHomeScreenModule(): HomeScreenModule {
  return requireNativeModule<HomeScreenModule>('HomeScreen');
}
