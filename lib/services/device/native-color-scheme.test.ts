import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import { syncNativeColorScheme } from '@/lib/services/device/native-color-scheme';
import { createPreferencesStore } from '@/lib/session/preferences';

function startSync() {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  const preferences = createPreferencesStore(AsyncStorage);
  const subscribeToForeground = jest.fn();
  syncNativeColorScheme({ lifecycle: { subscribeToForeground }, preferences });
  const [emitForeground] = subscribeToForeground.mock.lastCall;
  return { emitForeground, preferences, setColorScheme };
}

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('applies themeMode %s as the color scheme %s', (themeMode, expectedScheme) => {
  const { preferences, setColorScheme } = startSync();

  preferences.setState({ themeMode });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('applies the color scheme again when the app enters the foreground', () => {
  const { emitForeground, preferences, setColorScheme } = startSync();
  preferences.setState({ themeMode: 'dark' });
  setColorScheme.mockClear();

  emitForeground(true);

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
