import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildNotificationRequest } from '@/dev/testing/notification-factories';
import { createDeviceNotificationService } from '@/lib/services/device/notification-service';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    name === 'ExactAlarms'
      ? { canScheduleExactAlarms: () => false }
      : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'));

const native = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const { id, payload } = buildNotificationRequest();
const NATIVE_NOTIFICATION = { request: { identifier: id, content: { data: { payload } } } };

async function scheduleRequest(overrides = {}) {
  await createDeviceNotificationService().scheduleNotification(buildNotificationRequest(overrides));
  return native.scheduleNotificationAsync.mock.lastCall[0];
}

function subscribeListener() {
  const listener = jest.fn();
  createDeviceNotificationService().subscribeToResponses(listener);
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(DEFAULT_NOW);
});

describe('permissions', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'requestable'],
    ['denied', true, 'requestable'],
    ['denied', false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    native.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await createDeviceNotificationService().getPermission()).toBe(expected);
  });

  it('reports blocked notifications as denied although the permission is held', async () => {
    native.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
      granted: true,
    });

    expect(await createDeviceNotificationService().getPermission()).toBe('denied');
  });

  it('creates the channels before the prompt, on Android only', async () => {
    let channelIds;
    native.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = native.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    });

    await createDeviceNotificationService().requestPermission();

    expect(channelIds).toEqual(isAndroid ? ['reminders', 'medication', 'urgent'] : []);
  });

  it('reports a missing exact alarm permission on Android only', () => {
    expect(createDeviceNotificationService().canScheduleExactAlarms()).toBe(!isAndroid);
  });

  it('opens the exact alarm setting of this package', async () => {
    await createDeviceNotificationService().openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.hayloft' },
    );
  });
});

describe('scheduling', () => {
  it('passes the id, text, action set and payload', async () => {
    expect(await scheduleRequest({ actionSet: 'reminder' })).toMatchObject({
      identifier: id,
      content: {
        title: 'Breakfast for Clover',
        body: 'Due 08:00',
        categoryIdentifier: 'reminder',
        data: { payload },
      },
    });
  });

  it('rounds a future trigger up to a whole second', async () => {
    const { trigger } = await scheduleRequest({ triggerAt: DEFAULT_NOW + 60_250 });

    expect(trigger).toEqual({ type: 'date', date: DEFAULT_NOW + 61_000, channelId: 'reminders' });
  });

  it('delivers a passed trigger immediately on its channel', async () => {
    const { trigger } = await scheduleRequest({ triggerAt: DEFAULT_NOW - 1, channel: 'urgent' });

    expect(trigger).toEqual({ channelId: 'urgent' });
  });

  it('marks medication as time sensitive', async () => {
    const { content } = await scheduleRequest({ channel: 'medication' });

    expect(content.interruptionLevel).toBe('timeSensitive');
  });

  it('registers buttons that open the app on iOS only', async () => {
    await scheduleRequest();

    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith(
      'reminder',
      expect.arrayContaining([
        {
          identifier: 'complete',
          buttonTitle: 'Complete',
          options: { opensAppToForeground: !isAndroid },
        },
      ]),
    );
  });

  it('shows a notification that fires while the app is open', async () => {
    createDeviceNotificationService();
    const [handler] = native.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification(NATIVE_NOTIFICATION)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('omits the group summary from the delivered notifications', async () => {
    const groupSummary = { request: { identifier: 'group-summary', content: { data: {} } } };
    native.getPresentedNotificationsAsync.mockResolvedValue([groupSummary, NATIVE_NOTIFICATION]);

    expect(await createDeviceNotificationService().listDeliveredNotifications()).toEqual([
      { id, payload },
    ]);
  });
});

describe('responses', () => {
  const LAUNCH_RESPONSE = { notification: NATIVE_NOTIFICATION, actionIdentifier: 'complete' };

  it('reports a tap as the action "open"', () => {
    const listener = subscribeListener();
    const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({
      notification: NATIVE_NOTIFICATION,
      actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    });

    expect(listener).toHaveBeenCalledWith({ id, payload, action: 'open' });
  });

  it('reports the response that launched the app', () => {
    native.getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);

    expect(subscribeListener()).toHaveBeenCalledWith({ id, payload, action: 'complete' });
  });

  it('does not replay the launch response to a later subscriber', () => {
    native.getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);
    native.clearLastNotificationResponse.mockImplementation(() =>
      native.getLastNotificationResponse.mockReturnValue(null),
    );
    subscribeListener();

    expect(subscribeListener()).not.toHaveBeenCalled();
  });
});
