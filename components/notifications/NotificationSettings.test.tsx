import { screen, waitFor } from '@testing-library/react-native';

import { buildRabbit, buildReminder, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { pressButton, pressByRole } from '@/dev/testing/interactions';
import { advanceClock, renderScreen, waitForSync } from '@/dev/testing/render-screen';
import { RECONCILE_DELAY_MS } from '@/lib/notifications/reconcile-triggers';

async function openSettings({ permission = 'granted', ...options } = {}) {
  const app = await renderScreen('Household', {
    records: {
      rabbits: [buildRabbit()],
      reminders: [buildReminder({ assigneeId: OTHER_USER_ID })],
    },
    beforeRender({ fakes, services }) {
      fakes.notifications.permission = permission;
      return services.notificationReconciler.reconcile();
    },
    ...options,
  });
  await pressButton(/^Notifications/);
  return app;
}

it.each([/Meal/, /Assigned to others/])(
  'cancels the notifications that the switch %s mutes',
  async (name) => {
    const app = await openSettings();

    await pressByRole('switch', name);
    await advanceClock(app, RECONCILE_DELAY_MS);

    await waitFor(() => expect(app.fakes.notifications.scheduled.size).toBe(0));
  },
);

it('unmutes a category', async () => {
  await openSettings();
  await pressByRole('switch', /Medication/);

  await pressByRole('switch', /Medication/);

  expect(screen.getByRole('switch', { name: /Medication/ })).toBeChecked();
});

it('summarizes muted categories while collapsed', async () => {
  await openSettings();
  await pressByRole('switch', /Grooming/);

  await pressButton(/^Notifications/);

  expect(screen.getByText('Some muted')).toBeOnTheScreen();
});

it.each([
  [/Reminder email/, 'reminderMailEnabled'],
  [/Urgent email/, 'alertMailEnabled'],
])('saves the switch %s as %s', async (name, field) => {
  const app = await openSettings();

  await pressByRole('switch', name);
  await waitForSync(app);

  expect(app.server.state.users.get(USER_ID).account[field]).toBe(false);
});

it('changes a mail setting while offline', async () => {
  const { server } = await openSettings();
  server.isReachable = false;

  await pressByRole('switch', /Urgent email/);

  expect(
    await screen.findByRole('switch', { name: /Urgent email/, checked: false }),
  ).toBeOnTheScreen();
});

it('says that mail needs a confirmed address', async () => {
  await openSettings({ account: { email: 'alex@example.com', emailVerified: false } });

  expect(screen.getByText('Starts once you’ve confirmed alex@example.com')).toBeOnTheScreen();
});

it('omits reminder mail for a viewer', async () => {
  await openSettings({ role: 'viewer' });

  expect(screen.queryByRole('switch', { name: /Reminder email/ })).toBeNull();
});

it('offers the permission prompt before the first reminder exists', async () => {
  await openSettings({ permission: 'requestable', records: {} });

  expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});
