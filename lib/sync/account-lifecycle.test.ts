import { buildLog, HOUSEHOLD_ID, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { createOfflineHarness, createSyncHarness } from '@/dev/testing/sync-harness';

describe('account lifecycle', () => {
  it("does not send one user's queue under another user's account", async () => {
    const harness = await createOfflineHarness();
    await harness.createLog();
    await harness.engine.syncAll();
    harness.token = harness.server.createToken(OTHER_USER_ID);

    await harness.engine.openAccount(OTHER_USER_ID);
    await harness.reconnect();

    expect(harness.listServerLogs()).toEqual([]);
    expect(harness.listStorageKeys(`${USER_ID}/writes`)).toHaveLength(1);
  });

  it('resets the store when the account is closed', async () => {
    const { engine } = await createSyncHarness();

    await engine.closeAccount();

    expect(engine.store.getState()).toEqual(engine.store.getInitialState());
  });

  it('erases the cache and the queue, and no other key', async () => {
    const harness = await createOfflineHarness({ logs: [buildLog()] });
    await harness.createLog();
    await harness.storage.setItem('preferences', '{}');

    await harness.engine.eraseAccount();

    expect(await harness.storage.getAllKeys()).toEqual(['preferences']);
  });

  it('stores nothing from a response that arrives after the erase', async () => {
    const harness = await createSyncHarness();
    harness.server.addRecords(HOUSEHOLD_ID, { logs: [buildLog()] });
    const { arrival, releaseResponse } = harness.holdResponse(() => true);
    const sync = harness.engine.syncHousehold(HOUSEHOLD_ID);
    await arrival;

    await harness.engine.eraseAccount();
    releaseResponse();
    await sync;

    expect(await harness.storage.getAllKeys()).toEqual([]);
  });

  it('opens with the whole queue after an attempt that could not read it', async () => {
    const harness = await createOfflineHarness();
    await harness.createLog();
    jest
      .spyOn(harness.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await expect(harness.restartApp()).rejects.toThrow('Failed to list keys');

    await harness.engine.openAccount(USER_ID);

    expect(harness.getState().pendingWriteCount).toBe(1);
  });

  it('reports a queued write that is not valid JSON and loads the others', async () => {
    const harness = await createOfflineHarness();
    await harness.createLog();
    await harness.createLog();
    await harness.storage.setItem(harness.listStorageKeys('/writes/')[0], '{"truncated');

    await harness.restartApp();

    expect(harness.getState()).toMatchObject({
      pendingWriteCount: 1,
      storageError: expect.any(Error),
    });
  });
});
