import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { getHomeScreenModule } from '@/lib/services/device/home-screen-module';
import { createDeviceShortcutService } from '@/lib/services/device/shortcut-service';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'urgent', title: 'Urgent signs', params: { url: 'hayloft://urgent' } },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('@/lib/services/device/home-screen-module', () => ({
  getHomeScreenModule: jest.fn().mockReturnValue({ setShortcuts: jest.fn() }),
}));

it('publishes a quick action on iOS and a deep link on Android', async () => {
  const shortcut = {
    id: 'urgent',
    title: 'Urgent signs',
    url: 'hayloft://urgent',
    iosSymbol: 'cross.case',
    androidIcon: 'shortcut_urgent',
  };
  const [nativeFunction, expectedItem] = Platform.select({
    ios: [QuickActions.setItems, { ...QuickActions.initial, icon: 'symbol:cross.case' }],
    android: [getHomeScreenModule().setShortcuts, shortcut],
  });

  await createDeviceShortcutService().setShortcuts([shortcut]);

  expect(nativeFunction).toHaveBeenCalledWith([expectedItem]);
});

it('reports the shortcut that launched the app to the first subscriber only', () => {
  const service = createDeviceShortcutService();
  const listener = jest.fn();

  service.subscribeToUrls(listener);
  service.subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([['hayloft://urgent']]);
});

it('reports a shortcut that is chosen while the app runs', () => {
  const listener = jest.fn();
  createDeviceShortcutService().subscribeToUrls(listener);
  const [emitAction] = jest.mocked(QuickActions.addListener).mock.lastCall;

  emitAction({
    id: 'feeding',
    title: 'Log feeding',
    params: { url: 'hayloft://today?logType=feeding' },
  });

  expect(listener).toHaveBeenLastCalledWith('hayloft://today?logType=feeding');
});
