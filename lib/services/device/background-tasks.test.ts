import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { buildNotificationRequest } from '@/dev/testing/notification-factories';
import { runBackgroundAction, runBackgroundSync } from '@/lib/background/background-work';
import {
  NOTIFICATION_TASK_NAME,
  registerBackgroundTasks,
  SYNC_TASK_NAME,
} from '@/lib/services/device/background-tasks';

jest.mock('expo-background-task');
jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'));
jest.mock('expo-task-manager');
jest.mock('@/lib/background/background-work');

const services = {};

function runTask(taskName, data) {
  const [, executeTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName);
  return executeTask({ data });
}

beforeEach(() => {
  jest.resetAllMocks();
  registerBackgroundTasks(services);
});

it('registers the periodic sync', () => {
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(SYNC_TASK_NAME, {
    minimumInterval: 15,
  });
});

it('registers the notification task on Android only', () => {
  const expectedCalls = Platform.select({ android: [[NOTIFICATION_TASK_NAME]], ios: [] });

  expect(jest.mocked(Notifications.registerTaskAsync).mock.calls).toEqual(expectedCalls);
});

it.each([
  [true, BackgroundTask.BackgroundTaskResult.Success],
  [false, BackgroundTask.BackgroundTaskResult.Failed],
])('reports isSynced %s as the task result %s', async (isSynced, expectedResult) => {
  jest.mocked(runBackgroundSync).mockResolvedValue({ isSynced });

  expect(await runTask(SYNC_TASK_NAME)).toBe(expectedResult);
});

it('reads the payload of a button press from dataString', async () => {
  const { id, payload } = buildNotificationRequest();
  const request = { identifier: id, content: { dataString: JSON.stringify({ payload }) } };

  await runTask(NOTIFICATION_TASK_NAME, {
    actionIdentifier: 'snooze1h',
    notification: { request },
  });

  expect(runBackgroundAction).toHaveBeenCalledWith(services, { id, payload, action: 'snooze1h' });
});

it('ignores a task payload that is not a response', async () => {
  await runTask(NOTIFICATION_TASK_NAME, { notification: null, data: {} });

  expect(runBackgroundAction).not.toHaveBeenCalled();
});
