import { HOUSEHOLD_ID, REMINDER_ID, USER_ID } from '@/dev/testing/factories';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { startPushReceiver } from '@/lib/push/push-receiver';

async function startReceiver() {
  const app = await createSyncedTestApp();
  startPushReceiver(app.services);
  return app;
}

it('registers a session once across reconnections', async () => {
  const { fakes } = await startReceiver();

  fakes.realtime.emitEvent('connect');
  fakes.realtime.emitEvent('connect');

  expect(fakes.push.registrations).toMatchObject([{ userId: USER_ID }]);
});

it('registers again after a new sign-in', async () => {
  const { fakes, services } = await startReceiver();
  fakes.realtime.emitEvent('connect');

  await services.session.signIn();
  fakes.realtime.emitEvent('connect');

  expect(fakes.push.registrations).toHaveLength(2);
});

it('retries a failed registration on the next connection', async () => {
  const { fakes } = await startReceiver();
  const registerSpy = jest
    .spyOn(fakes.push, 'register')
    .mockRejectedValueOnce(new Error('timeout'));
  fakes.realtime.emitEvent('connect');
  await Promise.allSettled([registerSpy.mock.results[0].value]);

  fakes.realtime.emitEvent('connect');

  expect(fakes.push.registrations).toHaveLength(1);
});

it('syncs the household that a push names', async () => {
  const { fakes, services } = await startReceiver();
  const syncSpy = jest.spyOn(services.syncEngine, 'syncHousehold');

  fakes.push.emitPush({
    type: 'reminderChanged',
    householdId: HOUSEHOLD_ID,
    recordId: REMINDER_ID,
  });

  expect(syncSpy).toHaveBeenCalledWith(HOUSEHOLD_ID);
});
