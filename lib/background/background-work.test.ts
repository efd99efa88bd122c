import { setImmediate } from 'node:timers/promises';

import { noop } from 'es-toolkit';

import { HOUSEHOLD_ID } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildInstant } from '@/dev/testing/reminder-state';
import {
  MAX_RECONCILE_DELAY_MS,
  runBackgroundAction,
  runBackgroundSync,
} from '@/lib/background/background-work';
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

it('extends the schedule while a request is unanswered', async () => {
  const { clock, listScheduled, server, services } = await createNotificationApp();
  clock.advanceTo(buildInstant(12, '07:00'));
  server.onRequest = () => new Promise(noop);
  void runBackgroundSync(services);
  await setImmediate();

  clock.advanceBy(MAX_RECONCILE_DELAY_MS);
  await setImmediate();

  expect(listScheduled().map(({ triggerAt }) => triggerAt)).toContain(buildInstant(18, '08:00'));
});

it('transfers queued media', async () => {
  const { services } = await createNotificationApp();
  const syncMediaSpy = jest.spyOn(services.media, 'syncMedia');

  await runBackgroundSync(services);

  expect(syncMediaSpy).toHaveBeenCalled();
});
