import {
  buildLog,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { createSyncedTestApp, createTestApp } from '@/dev/testing/test-app';

async function createAppWithExpiredSessionAndQueuedLog() {
  const app = await createSyncedTestApp({ records: { rabbits: [buildRabbit()] } });
  app.server.expireTokens(USER_ID);
  await app.services.syncEngine.createRecord(HOUSEHOLD_ID, 'logs', buildLog());
  await app.services.syncEngine.syncAll();
  return app;
}

it('sends the queued writes when the same user signs in again', async () => {
  const { server, services } = await createAppWithExpiredSessionAndQueuedLog();

  await services.session.signIn();

  expect(server.listRecords(HOUSEHOLD_ID, 'logs')).toHaveLength(1);
});

it('does not send the queued writes as another user', async () => {
  const { fakes, server, services } = await createAppWithExpiredSessionAndQueuedLog();
  fakes.authorization.requestAuthorization = async () => ({ code: OTHER_USER_ID });

  await services.session.signIn();

  expect(server.listRecords(HOUSEHOLD_ID, 'logs')).toEqual([]);
});

it('stays signed out when the user closes the sign-in page', async () => {
  const { fakes, services } = await createSyncedTestApp({ isSignedIn: false });
  fakes.authorization.requestAuthorization = async () => null;

  await services.session.signIn();

  expect(services.session.store.getState().credentials).toBeNull();
});

it('restores the session on a retry after a failed credential read', async () => {
  const { fakes, services } = createTestApp();
  jest
    .spyOn(fakes.credentials, 'readCredentials')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(services.session.restoreSession()).rejects.toThrow('Keychain is locked');

  await services.session.restoreSession();

  expect(services.session.store.getState().credentials.userId).toBe(USER_ID);
});

it('erases the cached records when signing out offline', async () => {
  const { fakes, server, services } = await createSyncedTestApp({
    records: { rabbits: [buildRabbit()] },
  });
  server.isReachable = false;

  await services.session.signOut();

  expect([...fakes.storage.values.values()].join()).not.toMatch(/Clover|Burrow/);
});

it('erases the media at sign-out when the cache cannot be erased', async () => {
  const { fakes, services } = await createSyncedTestApp();
  jest.spyOn(fakes.storage, 'multiRemove').mockRejectedValueOnce(new Error('Database is locked'));

  await expect(services.session.signOut()).rejects.toThrow('Failed to remove');

  expect(fakes.mediaFiles.clearCachesCount).toBe(1);
});
