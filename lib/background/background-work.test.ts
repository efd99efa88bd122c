import { HOUSEHOLD_ID } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildInstant } from '@/dev/testing/reminder-state';
import { runBackgroundAction, runBackgroundSync } from '@/lib/background/background-work';
import { createServices } from '@/lib/services/services';

it('sends the completion of a button press that starts a new process', async () => {
  const { clock, listDelivered, server, services } = await createNotificationApp();
  clock.advanceTo(buildInstant(9, '08:00'));

  await runBackgroundAction(createServices(services), {
    ...listDelivered()[0],
    action: 'complete',
  });

  expect(server.listRecords(HOUSEHOLD_ID, 'reminderEvents')).toMatchObject([
    { action: 'completed' },
  ]);
});

it('extends the schedule in a new process that cannot reach the server', async () => {
  const { clock, listScheduled, server, services } = await createNotificationApp();
  clock.advanceTo(buildInstant(12, '07:00'));
  server.isReachable = false;

  await runBackgroundSync(createServices(services));

  expect(listScheduled().map(({ triggerAt }) => triggerAt)).toContain(buildInstant(18, '08:00'));
});

it('transfers queued media', async () => {
  const { services } = await createNotificationApp();
  const syncMediaSpy = jest.spyOn(services.media, 'syncMedia');

  await runBackgroundSync(services);

  expect(syncMediaSpy).toHaveBeenCalled();
});
