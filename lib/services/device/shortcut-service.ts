import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { getHomeScreenModule } from '@/lib/services/device/home-screen-module';
import type { Shortcut, ShortcutService } from '@/lib/services/shortcut-service';

function toQuickAction({ id, title, url, iosSymbol }: Shortcut): QuickActions.Action {
  return { id, title, icon: `symbol:${iosSymbol}`, params: { url } };
}

export function createDeviceShortcutService(): ShortcutService {
  // `initial` keeps its value for the life of the process, which can outlast several subscribers.
  let launchAction = QuickActions.initial;

  return {
    // expo-quick-actions reads the launching shortcut once per process. Android often starts the
    // process earlier, for a background task, so its shortcuts are deep links instead.
    setShortcuts: (shortcuts) =>
      Platform.OS === 'android'
        ? getHomeScreenModule().setShortcuts(shortcuts)
        : QuickActions.setItems(shortcuts.map(toQuickAction)),

    subscribeToUrls(listener) {
      function reportAction(action: QuickActions.Action | undefined): void {
        const url = action?.params?.url;
        if (typeof url === 'string') listener(url);
      }

      reportAction(launchAction);
      launchAction = undefined;
      const subscription = QuickActions.addListener(reportAction);
      return () => subscription.remove();
    },
  };
}
