import { screen, waitFor } from '@testing-library/react-native';

import { buildRabbit, buildReminder } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

function renderToday(phone = {}, { hasRequestedPermission = true } = {}) {
  return renderScreen('Today', {
    records: { rabbits: [buildRabbit()], reminders: [buildReminder()] },
    async beforeRender({ fakes, services }) {
      Object.assign(fakes.notifications, phone);
      await services.notificationReconciler.settings.setState({ hasRequestedPermission });
      await services.notificationReconciler.reconcile();
    },
  });
}

it('says that notifications are denied', async () => {
  await renderToday({ permission: 'denied' });

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it.each([
  ['when notifications are allowed', {}, {}],
  ['before the first prompt', { permission: 'requestable' }, { hasRequestedPermission: false }],
])('is absent %s', async (_name, phone, options) => {
  await renderToday(phone, options);
  await screen.findByText('Breakfast');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it.each([
  ['Notifications are off', 'Open settings', { permission: 'denied' }],
  ['Notifications are off', 'Turn on', { permission: 'requestable' }],
  ['Reminders may be late', 'Open settings', { hasExactAlarmAccess: false }],
  [
    'Reminders may not arrive',
    'Try again',
    { scheduleNotification: jest.fn().mockRejectedValueOnce(new Error('alarm limit reached')) },
  ],
])('resolves "%s" through %s', async (title, buttonName, phone) => {
  await renderToday(phone);
  await screen.findByText(title);

  await pressButton(buttonName);

  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});
