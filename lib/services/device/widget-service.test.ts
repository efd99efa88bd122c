import { setWidgetData } from '@bittingz/expo-widgets';
import { Platform } from 'react-native';

import { getHomeScreenModule } from '@/lib/services/device/home-screen-module';
import { deviceWidgetService } from '@/lib/services/device/widget-service';
import { SIGNED_OUT_TIMELINE } from '@/lib/widget/widget-timeline';

jest.mock('@bittingz/expo-widgets', () => ({ setWidgetData: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('@/lib/services/device/home-screen-module', () => ({
  getHomeScreenModule: jest.fn().mockReturnValue({ updateWidgets: jest.fn() }),
}));

beforeEach(() => jest.clearAllMocks());

it('passes the timeline as JSON, with the package name on Android only', () => {
  const json = JSON.stringify(SIGNED_OUT_TIMELINE);

  deviceWidgetService.setTimeline(SIGNED_OUT_TIMELINE);

  expect(setWidgetData).toHaveBeenCalledWith(
    ...Platform.select({ android: [json, 'app.hayloft'], ios: [json] }),
  );
});

it('requests a redraw from the local module on Android only', () => {
  const expectedCallCount = Platform.select({ android: 1, ios: 0 });

  deviceWidgetService.setTimeline(SIGNED_OUT_TIMELINE);

  expect(getHomeScreenModule().updateWidgets).toHaveBeenCalledTimes(expectedCallCount);
});
