import { setWidgetData } from '@bittingz/expo-widgets';
import { Platform } from 'react-native';

import { deviceWidgetService } from '@/lib/services/device/widget-service';
import { SIGNED_OUT_TIMELINE } from '@/lib/widget/widget-timeline';

jest.mock('@bittingz/expo-widgets', () => ({ setWidgetData: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));

it('passes the timeline as JSON, with the package name on Android only', () => {
  const json = JSON.stringify(SIGNED_OUT_TIMELINE);

  deviceWidgetService.setTimeline(SIGNED_OUT_TIMELINE);

  expect(setWidgetData).toHaveBeenCalledWith(
    ...Platform.select({ android: [json, 'app.hayloft'], ios: [json] }),
  );
});
