import { buildReminder } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildInstant, buildIsoTime, buildSnoozeEvent } from '@/dev/testing/reminder-state';
import { runBackgroundSync } from '@/lib/background/background-work';
import { createServices } from '@/lib/services/services';

const MEDICATION = buildReminder({ title: 'Meloxicam', category: 'medication' });

/** Returns an app at 08:30 that last synced `reminders` at 07:00. */
async function createBackgroundApp(reminders = []) {
  const app = await createNotificationApp({ records: { reminders } });
  app.fakes.lifecycle.setForeground(false);
  app.clock.advanceTo(buildInstant(9, '08:30'));
  return app;
}

it('announces a dose whose reminder is synced after its due time', async () => {
  const { syncInBackground, listDelivered } = await createBackgroundApp();

  await syncInBackground({ reminders: [MEDICATION] });

  expect(listDelivered()).toMatchObject([{ title: 'Meloxicam for Clover', body: 'Due 08:00' }]);
});

it('announces a dose whose snooze is synced after its end', async () => {
  const { syncInBackground, listDelivered } = await createBackgroundApp([MEDICATION]);

  await syncInBackground({
    reminderEvents: [buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(9, '08:15'))],
  });

  expect(listDelivered()).toMatchObject([{ body: 'Snoozed from 08:00' }]);
});

it.each([
  ['on time', [MEDICATION]],
  ['late', []],
])(
  'does not repeat a dismissed notification that was delivered %s',
  async (_description, reminders) => {
    const { fakes, services, syncInBackground, listDelivered } =
      await createBackgroundApp(reminders);
    await syncInBackground({ reminders: [MEDICATION] });
    await fakes.notifications.dismissNotification(listDelivered()[0].id);

    await runBackgroundSync(createServices(services));

    expect(listDelivered()).toEqual([]);
  },
);

it('does not announce a meal', async () => {
  const { syncInBackground, listDelivered } = await createBackgroundApp();

  await syncInBackground({ reminders: [buildReminder()] });

  expect(listDelivered()).toEqual([]);
});

it('does not announce a dose in the foreground', async () => {
  const { fakes, syncInBackground, listDelivered } = await createBackgroundApp();
  fakes.lifecycle.setForeground(true);

  await syncInBackground({ reminders: [MEDICATION] });

  expect(listDelivered()).toEqual([]);
});
