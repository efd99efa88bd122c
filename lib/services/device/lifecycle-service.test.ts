import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { deviceLifecycleService } from '@/lib/services/device/lifecycle-service';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('reports the app state %s as %j', (state, expectedCalls) => {
  const listener = jest.fn();
  deviceLifecycleService.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('reports a connection to a network without internet access', () => {
  const listener = jest.fn();
  deviceLifecycleService.subscribeToReconnect(listener);

  jest
    .mocked(addNetworkStateListener)
    .mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
