import { setWidgetData } from '@bittingz/expo-widgets';
import { Platform } from 'react-native';

import { getAndroidPackageName } from '@/lib/services/device/android-package';
import { getHomeScreenModule } from '@/lib/services/device/home-screen-module';
import type { WidgetService } from '@/lib/services/widget-service';

export const deviceWidgetService: WidgetService = {
  setTimeline(entries) {
    const json = JSON.stringify(entries);
    // Each platform's native function rejects the other's argument count.
    if (Platform.OS === 'android') {
      setWidgetData(json, getAndroidPackageName());
      // The library sends an implicit broadcast, which Android 8 and later do not deliver.
      getHomeScreenModule().updateWidgets();
    } else {
      setWidgetData(json);
    }
  },
};
