import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { Shortcut, ShortcutService } from '@/lib/services/shortcut-service';

function toQuickAction({ id, title, url, iosSymbol, androidIcon }: Shortcut): QuickActions.Action {
  const icon = Platform.OS === 'ios' ? `symbol:${iosSymbol}` : androidIcon;
  return { id, title, icon, params: { url } };
}

export function createDeviceShortcutService(): ShortcutService {
  // `initial` keeps its value for the life of the process, which can outlast several subscribers.
  let launchAction = QuickActions.initial;

  return {
    setShortcuts: (shortcuts) => QuickActions.setItems(shortcuts.map(toQuickAction)),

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
