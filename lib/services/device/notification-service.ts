import { compact, once } from 'es-toolkit';
import { requireNativeModule } from 'expo';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_ACTION_SETS, NOTIFICATION_CHANNELS } from '@/constants/notifications';
import type { NotificationResponse } from '@/lib/notifications/types';
import { getAndroidPackageName } from '@/lib/services/device/android-package';
import {
  consumeNativeResponse,
  parseNativeRequest,
  toNativeRequest,
} from '@/lib/services/device/notification-mapping';
import type {
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notification-service';

/** Implemented in `modules/exact-alarms`, for Android only. */
interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
}

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, { name }] of Object.entries(NOTIFICATION_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function registerActionSets(): Promise<void> {
  // Only Android runs a background task for an action. On iOS the app must open to handle it.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  for (const [id, buttons] of Object.entries(NOTIFICATION_ACTION_SETS)) {
    await Notifications.setNotificationCategoryAsync(
      id,
      buttons.map(({ action, label }) => ({ identifier: action, buttonTitle: label, options })),
    );
  }
}

async function getPermission(): Promise<NotificationPermission> {
  // Android 13 and later report the status `denied` before the first prompt too.
  const { status, canAskAgain, granted } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // `granted` stays true on Android when notifications are blocked although the permission is held.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function canScheduleExactAlarms(): boolean {
  if (Platform.OS !== 'android') return true;
  return requireNativeModule<ExactAlarmsModule>('ExactAlarms').canScheduleExactAlarms();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${getAndroidPackageName()}`,
  });
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function reportResponse(nativeResponse: Notifications.NotificationResponse | null): void {
    const response = nativeResponse && consumeNativeResponse(nativeResponse);
    if (response) listener(response);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  reportResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotificationService(): NotificationService {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const ensureRegistered = once(() => Promise.all([registerChannels(), registerActionSets()]));

  return {
    getPermission,
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings,
    canScheduleExactAlarms,
    openExactAlarmSettings,
    async scheduleNotification(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toNativeRequest(request, Date.now()));
    },
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return compact(requests.map(parseNativeRequest));
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async listDeliveredNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return compact(notifications.map(({ request }) => parseNativeRequest(request)));
    },
    dismissNotification: Notifications.dismissNotificationAsync,
    subscribeToResponses,
  };
}
