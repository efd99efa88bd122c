import { MINUTE_MS } from '@/constants/durations';
import { HOUSEHOLD_ID } from '@/dev/testing/factories';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { startSyncTriggers } from '@/lib/session/sync-triggers';

async function startTestApp() {
  const app = await createSyncedTestApp();
  startSyncTriggers(app.services);
  return app;
}

it.each([
  ['the network reconnects', ({ lifecycle }) => lifecycle.emitReconnect()],
  ['the socket connects', ({ realtime }) => realtime.emitEvent('connect')],
  ['a minute passes', ({ clock }) => clock.advanceBy(MINUTE_MS)],
])('syncs when %s', async (_description, triggerSync) => {
  const { fakes, services } = await startTestApp();
  const syncAll = jest.spyOn(services.syncEngine, 'syncAll');

  triggerSync(fakes);

  expect(syncAll).toHaveBeenCalledTimes(1);
});

it('syncs on returning to the foreground', async () => {
  const { fakes, services } = await startTestApp();
  fakes.lifecycle.setForeground(false);
  const syncAll = jest.spyOn(services.syncEngine, 'syncAll');

  fakes.lifecycle.setForeground(true);

  expect(syncAll).toHaveBeenCalledTimes(1);
});

it('syncs the household that a revision event names', async () => {
  const { fakes, services } = await startTestApp();
  const syncHousehold = jest.spyOn(services.syncEngine, 'syncHousehold');

  fakes.realtime.emitEvent('revision', { householdId: HOUSEHOLD_ID, revision: 9 });

  expect(syncHousehold).toHaveBeenCalledWith(HOUSEHOLD_ID);
});

it('closes the socket in the background', async () => {
  const { fakes } = await startTestApp();

  fakes.lifecycle.setForeground(false);

  expect(fakes.realtime.isConnected()).toBe(false);
});

it('closes the socket at sign-out', async () => {
  const { fakes, services } = await startTestApp();

  await services.session.signOut();

  expect(fakes.realtime.isConnected()).toBe(false);
});
