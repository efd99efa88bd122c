import { REMINDER_CATEGORY_IDS } from '@/constants/reminder-categories';
import { buildAlertResolution, buildLog, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { createNotificationReconciler } from '@/lib/notifications/notification-reconciler';

function buildUrgentLog(overrides = {}) {
  return buildLog({
    type: 'feeding',
    data: { appetite: 'none' },
    authorId: OTHER_USER_ID,
    at: buildIsoTime(9, '06:50'),
    ...overrides,
  });
}

async function receiveLog(log) {
  const app = await createNotificationApp();
  await app.syncInBackground({ logs: [log] });
  return app;
}

it('announces the urgent log of another member', async () => {
  const { listDelivered } = await receiveLog(buildUrgentLog());

  expect(listDelivered()).toMatchObject([
    {
      title: 'Contact a vet now about Clover',
      body: 'Feeding: Ate none\nLogged by Sam today at 06:50',
      channel: 'urgent',
    },
  ]);
});

it('announces a log that an offline phone delivers two days late', async () => {
  const { listDelivered } = await receiveLog(buildUrgentLog({ at: buildIsoTime(7, '06:00') }));

  expect(listDelivered()).toHaveLength(1);
});

it('announces a log that an edit makes urgent', async () => {
  const log = buildUrgentLog();
  const { listDelivered, syncInBackground } = await receiveLog({
    ...log,
    data: { appetite: 'some' },
  });

  await syncInBackground({ logs: [log] });

  expect(listDelivered()).toHaveLength(1);
});

it('announces a log while every category is muted', async () => {
  const { listDelivered, services, syncInBackground } = await createNotificationApp();
  services.notificationReconciler.settings.setState({ mutedCategories: REMINDER_CATEGORY_IDS });

  await syncInBackground({ logs: [buildUrgentLog()] });

  expect(listDelivered()).toHaveLength(1);
});

it.each([
  ['by the user', { authorId: USER_ID }],
  ['without an urgent sign', { data: { appetite: 'all' } }],
  [
    'backdated by more than a day',
    { at: buildIsoTime(7, '06:00'), createdAt: buildIsoTime(9, '06:50') },
  ],
])('does not announce a log %s', async (_name, overrides) => {
  const { listDelivered } = await receiveLog(buildUrgentLog(overrides));

  expect(listDelivered()).toEqual([]);
});

it('does not announce a dismissed log again after a restart', async () => {
  const { listDelivered, fakes, services } = await receiveLog(buildUrgentLog());
  fakes.notifications.delivered.clear();

  await createNotificationReconciler(services).reconcile();

  expect(listDelivered()).toEqual([]);
});

it('announces only the last hour of a first download', async () => {
  const logs = [buildUrgentLog(), buildUrgentLog({ at: buildIsoTime(9, '05:00') })];

  const { listDelivered } = await createNotificationApp({ records: { logs } });

  expect(listDelivered()).toMatchObject([{ payload: { logId: logs[0].id } }]);
});

it('dismisses the notification when the alert is resolved', async () => {
  const log = buildUrgentLog();
  const { listDelivered, syncInBackground } = await receiveLog(log);

  await syncInBackground({ alertResolutions: [buildAlertResolution({ logId: log.id })] });

  expect(listDelivered()).toEqual([]);
});

it('dismisses the notification when a later log has a normal value', async () => {
  const { listDelivered, syncInBackground } = await receiveLog(buildUrgentLog());
  const normalLog = buildLog({
    type: 'feeding',
    data: { appetite: 'all' },
    at: buildIsoTime(9, '06:55'),
  });

  await syncInBackground({ logs: [normalLog] });

  expect(listDelivered()).toEqual([]);
});
