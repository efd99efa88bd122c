import { addNetworkStateListener } from 'expo-network';
import { AppState, Linking } from 'react-native';

import type { LifecycleService } from '@/lib/services/lifecycle-service';

export const deviceLifecycleService: LifecycleService = {
  isForeground: () => AppState.currentState !== 'background',

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under system dialogs, while the app is still visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },

  subscribeToUrls(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
