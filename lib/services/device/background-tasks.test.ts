import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { buildNotificationRequest } from '@/dev/testing/notification-factories';
import { runBackgroundAction, runBackgroundSync } from '@/lib/background/background-work';
import { registerBackgroundTasks } from '@/lib/services/device/background-tasks';

jest.mock('expo-background-task');
jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'));
jest.mock('expo-task-manager');
jest.mock('@/lib/background/background-work');

const services = {};

/** Runs the task whose name was passed to `registerTaskAsync`. */
function runTask(registerTaskAsync, data) {
  const [taskName] = jest.mocked(registerTaskAsync).mock.lastCall;
  const [, executeTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName);
  return executeTask({ data });
}

beforeEach(() => {
  jest.resetAllMocks();
  registerBackgroundTasks(services);
});

it.each([
  [true, BackgroundTask.BackgroundTaskResult.Success],
  [false, BackgroundTask.BackgroundTaskResult.Failed],
])('reports isSynced %s as the task result %s', async (isSynced, expectedResult) => {
  jest.mocked(runBackgroundSync).mockResolvedValue({ isSynced });

  expect(await runTask(BackgroundTask.registerTaskAsync)).toBe(expectedResult);
});

it('reads the payload of a button press from dataString', async () => {
  const { id, payload } = buildNotificationRequest();
  const request = { identifier: id, content: { dataString: JSON.stringify({ payload }) } };

  await runTask(Notifications.registerTaskAsync, {
    actionIdentifier: 'snooze1h',
    notification: { request },
  });

  expect(runBackgroundAction).toHaveBeenCalledWith(services, { id, payload, action: 'snooze1h' });
});

it('ignores a task payload that is not a response', async () => {
  await runTask(Notifications.registerTaskAsync, { notification: null, data: {} });

  expect(runBackgroundAction).not.toHaveBeenCalled();
});
