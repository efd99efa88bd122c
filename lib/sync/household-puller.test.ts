import { range } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildLog, buildRabbit, HOUSEHOLD_ID, OTHER_USER_ID } from '@/dev/testing/factories';
import { createOfflineHarness, createSyncHarness, listIds } from '@/dev/testing/sync-harness';

describe('pulling', () => {
  it('downloads every page', async () => {
    const harness = await createSyncHarness();
    harness.server.state.syncPageSize = 2;
    harness.server.addRecords(HOUSEHOLD_ID, { logs: range(7).map(() => buildLog()) });

    expect(await harness.engine.syncHousehold(HOUSEHOLD_ID)).toEqual({ isSynced: true });
    expect(await harness.listLogs()).toHaveLength(7);
  });

  it('removes a record that another member deleted', async () => {
    const harness = await createSyncHarness({ logs: [buildLog({ id: 'log' })] });
    await harness.otherClient.deleteRecord(HOUSEHOLD_ID, 'logs', 'log');

    await harness.engine.syncAll();

    expect(await harness.listLogs()).toEqual([]);
  });

  it('resolves with isSynced false when the server is unreachable', async () => {
    const harness = await createOfflineHarness();

    expect(await harness.engine.syncAll()).toEqual({ isSynced: false });
    expect(harness.getState()).toMatchObject({ isOffline: true, isSyncing: false });
  });

  it('coalesces concurrent calls', async () => {
    const { engine, server } = await createSyncHarness();
    const onRequest = jest.spyOn(server, 'onRequest');

    await Promise.all(range(10).map(() => engine.syncHousehold(HOUSEHOLD_ID)));

    expect(onRequest).toHaveBeenCalledTimes(1);
  });

  it('pulls again for a call that is made during a pull', async () => {
    const harness = await createSyncHarness();
    const { arrival, releaseResponse } = harness.holdResponse(() => true);
    void harness.engine.syncHousehold(HOUSEHOLD_ID);
    await arrival;
    harness.server.addRecords(HOUSEHOLD_ID, { logs: [buildLog()] });

    const secondSync = harness.engine.syncHousehold(HOUSEHOLD_ID);
    releaseResponse();
    await secondSync;

    expect(await harness.listLogs()).toHaveLength(1);
  });

  it('notifies no subscriber after an empty pull', async () => {
    const { engine } = await createSyncHarness();
    const listener = jest.fn();
    engine.subscribeToChanges(listener);

    await engine.syncAll();

    expect(listener).not.toHaveBeenCalled();
  });

  it('retains lastSyncedAt across a restart', async () => {
    const harness = await createOfflineHarness();
    harness.clock.advanceBy(HOUR_MS);

    await harness.restartApp();

    expect(harness.getState().householdStatuses[HOUSEHOLD_ID]).toEqual({
      lastSyncedAt: DEFAULT_NOW,
      isDownloaded: true,
    });
  });

  it('refreshes the account for a household that it does not list yet', async () => {
    const { engine, server } = await createSyncHarness();
    const { id } = server.addHousehold(engine.store.getState().account.id);

    await engine.syncHousehold(id);

    expect(await engine.listRecords(id, 'members')).toHaveLength(1);
  });
});

describe('after a server restore', () => {
  async function arrangeRestore(lostRecords) {
    const harness = await createSyncHarness({ logs: [buildLog({ id: 'backed-up' })] });
    const restoreBackup = harness.server.getHousehold(HOUSEHOLD_ID).createBackup();
    harness.server.addRecords(HOUSEHOLD_ID, lostRecords);
    await harness.engine.syncAll();
    restoreBackup();
    harness.server.state.syncPageSize = 2;
    return harness;
  }

  it('removes the records that the server lacks', async () => {
    const harness = await arrangeRestore({ logs: [buildLog()] });

    await harness.engine.syncAll();

    expect(listIds(await harness.listLogs())).toEqual(['backed-up']);
  });

  it("offers to resend only the user's own records", async () => {
    const harness = await arrangeRestore({
      logs: [buildLog({ id: 'own' }), buildLog({ authorId: OTHER_USER_ID })],
    });

    await harness.engine.syncAll();

    expect(harness.getState().rejectedWrites).toMatchObject([
      { reason: 'missingAfterRestore', write: { record: { id: 'own' } } },
    ]);
  });

  it('lists a rabbit before its log, so that retrying in order restores both', async () => {
    const log = buildLog({ rabbitId: 'hazel' });
    const harness = await arrangeRestore({ rabbits: [buildRabbit({ id: 'hazel' })], logs: [log] });
    await harness.engine.syncAll();

    await harness.retryRejectedWrites();

    expect(harness.listServerLogs()).toContainEqual(log);
  });

  it('still sends the queued writes', async () => {
    const harness = await arrangeRestore({ logs: [buildLog()] });

    await harness.createLog({ id: 'queued' });
    await harness.engine.syncAll();

    expect(listIds(await harness.listLogs()).sort()).toEqual(['backed-up', 'queued']);
  });

  it('finds the missing records when the app restarts during the download', async () => {
    const harness = await arrangeRestore({ logs: [buildLog()] });
    let requestCount = 0;
    const { arrival } = harness.holdResponse(() => ++requestCount === 3);
    void harness.engine.syncHousehold(HOUSEHOLD_ID);
    await arrival;

    await harness.restartApp();
    await harness.engine.syncAll();

    expect(harness.getState().rejectedWrites).toHaveLength(1);
  });
});
