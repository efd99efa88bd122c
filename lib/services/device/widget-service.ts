import { setWidgetData } from '@bittingz/expo-widgets';
import { Platform } from 'react-native';

import { getAndroidPackageName } from '@/lib/services/device/android-package';
import type { WidgetService } from '@/lib/services/widget-service';

export const deviceWidgetService: WidgetService = {
  setTimeline(entries) {
    const json = JSON.stringify(entries);
    // Each platform's native function rejects the other's argument count.
    if (Platform.OS === 'android') setWidgetData(json, getAndroidPackageName());
    else setWidgetData(json);
  },
};
