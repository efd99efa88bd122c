import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorScheme } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';

export function useColorSchemePreference(): ColorScheme {
  const themeMode = useStore(useServices().preferences, (preferences) => preferences.themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themeMode === 'system' ? systemScheme : themeMode;
}
