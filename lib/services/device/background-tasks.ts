import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { runBackgroundAction, runBackgroundSync } from '@/lib/background/background-work';
import { consumeNativeResponse } from '@/lib/services/device/notification-mapping';
import type { Services } from '@/lib/services/services';

export const SYNC_TASK_NAME = 'background-sync';
export const NOTIFICATION_TASK_NAME = 'notification-action';

// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const SYNC_INTERVAL_MINUTES = 15;

/** Must run in the entry file's module scope, because a background launch mounts no component. */
export function registerBackgroundTasks(services: Services): void {
  defineTask(SYNC_TASK_NAME, async () => {
    const { isSynced } = await runBackgroundSync(services);
    return isSynced
      ? BackgroundTask.BackgroundTaskResult.Success
      : BackgroundTask.BackgroundTaskResult.Failed;
  });

  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_TASK_NAME, async ({ data }) => {
    const response = 'actionIdentifier' in data && consumeNativeResponse(data);
    if (response) await runBackgroundAction(services, response);
  });

  void BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES });
  // iOS runs this task only for remote notifications, and rejects it without that background mode.
  if (Platform.OS === 'android') void Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME);
}
