import { createNotificationApp } from '@/dev/testing/notification-app';
import { startPermissionPrompt } from '@/lib/notifications/permission-prompt';

async function countPrompts({
  records = {},
  isForeground = true,
  hasRequestedPermission = false,
} = {}) {
  const { fakes, services, syncInBackground } = await createNotificationApp({ records });
  const requestSpy = jest.spyOn(fakes.notifications, 'requestPermission').mockResolvedValue();
  fakes.notifications.permission = 'requestable';
  fakes.lifecycle.setForeground(isForeground);
  services.notificationReconciler.settings.setState({ hasRequestedPermission });

  startPermissionPrompt(services);
  await syncInBackground();
  await syncInBackground();
  return requestSpy.mock.calls.length;
}

it('prompts once when a reminder exists', async () => {
  expect(await countPrompts()).toBe(1);
});

it.each([
  ['before the first reminder exists', { records: { reminders: [] } }],
  ['in the background', { isForeground: false }],
  ['after a refusal in an earlier launch', { hasRequestedPermission: true }],
])('does not prompt %s', async (_name, options) => {
  expect(await countPrompts(options)).toBe(0);
});
