import { Appearance } from 'react-native';

import type { Services } from '@/lib/services/services';

/** Applies the theme setting to views that the system draws, such as pickers and text menus. */
export function syncNativeColorScheme({
  lifecycle,
  preferences,
}: Pick<Services, 'lifecycle' | 'preferences'>): void {
  function applyThemeMode(): void {
    const { themeMode } = preferences.getState();
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }

  preferences.subscribe(applyThemeMode);
  // expo-system-ui resets the color scheme whenever Android creates the activity.
  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) applyThemeMode();
  });
}
