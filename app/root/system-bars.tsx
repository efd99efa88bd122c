import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useAppTheme } from '@/hooks/useAppTheme';

export function SystemBars(): ReactElement {
  const { colors, dark: isDark } = useAppTheme();
  // Edge-to-edge Android shows the native window behind the system bars.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
