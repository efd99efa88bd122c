import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { useToast } from '@/hooks/ui/useToast';

const MAP_URL = Platform.select({ android: 'geo:0,0', default: 'https://maps.apple.com/' });

/** Returns a function that searches for `query` in the phone's maps app. */
export function useMapSearch(): (query: string) => void {
  const showToast = useToast();
  return (query) => {
    openURL(`${MAP_URL}?q=${encodeURIComponent(query)}`).catch(() =>
      showToast({ message: 'This phone couldn’t open a maps app.', isError: true }),
    );
  };
}
