import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import {
  buildLog,
  buildRabbit,
  buildReminder,
  HOUSEHOLD_ID,
  USER_ID,
} from '@/dev/testing/factories';
import {
  createOfflineHarness,
  createSyncHarness,
  buildPastTimestamp,
} from '@/dev/testing/sync-harness';

describe('createRecord', () => {
  it('shows an offline log as pending', async () => {
    const harness = await createOfflineHarness();

    const { id } = await harness.createLog();

    expect(await harness.listLogs()).toMatchObject([{ id, authorId: USER_ID, isPending: true }]);
  });

  it('retains the write across a restart', async () => {
    const harness = await createOfflineHarness();
    const log = await harness.createLog();

    await harness.restartApp();

    expect(await harness.listLogs()).toEqual([log]);
  });

  it('gives omitted fields their defaults', async () => {
    const { engine } = await createOfflineHarness();

    const rabbit = await engine.createRecord(HOUSEHOLD_ID, 'rabbits', {
      id: 'hazel',
      name: 'Hazel',
    });

    expect(rabbit).toEqual({
      ...buildRabbit({ id: 'hazel', name: 'Hazel', sex: 'unknown' }),
      isPending: true,
    });
  });

  it('queues one write for two concurrent calls with the same id', async () => {
    const harness = await createOfflineHarness();

    await Promise.all([harness.createLog({ id: 'log' }), harness.createLog({ id: 'log' })]);

    expect(harness.getState().pendingWriteCount).toBe(1);
  });

  it('lists one record when an acknowledged id is created again', async () => {
    const harness = await createOfflineHarness({
      logs: [buildLog({ id: 'log', at: buildPastTimestamp(HOUR_MS) })],
    });

    await harness.createLog({ id: 'log' });

    expect(await harness.listLogs()).toHaveLength(1);
  });

  it('rejects and queues nothing on a storage error', async () => {
    const harness = await createSyncHarness();
    jest.spyOn(harness.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

    await expect(harness.createLog()).rejects.toThrow('Failed to write');

    expect(harness.getState()).toMatchObject({
      pendingWriteCount: 0,
      storageError: expect.any(Error),
    });
  });

  it('resolves while a download is in progress', async () => {
    const harness = await createSyncHarness();
    const { arrival } = harness.holdResponse(({ path }) => path.endsWith('/sync'));
    void harness.engine.syncAll();
    await arrival;

    await harness.createLog();

    expect(await harness.listLogs()).toHaveLength(1);
  });

  it('notifies subscribers of the changed collection', async () => {
    const harness = await createOfflineHarness();
    const listener = jest.fn();
    harness.engine.subscribeToChanges(listener);

    await harness.createLog();

    expect(listener.mock.calls).toEqual([[{ householdId: HOUSEHOLD_ID, collections: ['logs'] }]]);
  });
});

describe('updateRecord', () => {
  const log = buildLog({ at: '2027-01-09T07:00:00+00:00' });

  it('sends only the changed fields', async () => {
    const { engine } = await createOfflineHarness({ logs: [log] });

    await engine.updateRecord(HOUSEHOLD_ID, 'logs', log, {
      at: '2027-01-09T07:00:00.000Z',
      data: { level: 'refilled' },
      notes: 'Timothy',
    });

    expect(engine.listPendingWrites()[0].body).toEqual({
      notes: 'Timothy',
      updatedAt: buildPastTimestamp(0),
    });
  });

  it('queues nothing when no field changed', async () => {
    const { engine } = await createOfflineHarness({ logs: [log] });

    await engine.updateRecord(HOUSEHOLD_ID, 'logs', log, { notes: null, at: undefined });

    expect(engine.listPendingWrites()).toEqual([]);
  });

  it('stamps later than the edited version when the clock is behind it', async () => {
    const harness = await createOfflineHarness({ logs: [log] });
    harness.clockSkewMs = -DAY_MS;

    const { updatedAt } = await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, {
      notes: 'Timothy',
    });

    expect(updatedAt).toBe('2027-01-09T07:00:00.001Z');
  });

  it.each([365, -365])(
    'corrects a clock that is off by %i days, also after a restart',
    async (dayCount) => {
      const harness = await createSyncHarness({ logs: [log] });
      harness.clockSkewMs = dayCount * DAY_MS;
      await harness.engine.syncAll();
      await harness.restartApp();

      const { updatedAt } = await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, {
        notes: 'Timothy',
      });

      expect(updatedAt).toBe(buildPastTimestamp(0));
    },
  );

  it('takes no clock offset from a response that waited for a suspended app', async () => {
    const harness = await createSyncHarness();
    const { arrival, releaseResponse } = harness.holdResponse(({ path }) => path.endsWith('/sync'));
    const sync = harness.engine.syncAll();
    await arrival;
    harness.clock.advanceBy(30 * MINUTE_MS);
    releaseResponse();
    await sync;

    const { updatedAt } = await harness.createLog();

    expect(Date.parse(updatedAt)).toBe(harness.clock.now());
  });

  it("overlays a pending edit on another member's change of another field", async () => {
    const harness = await createSyncHarness({ logs: [log] });
    harness.failWrites(null);
    await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, { notes: 'Timothy' });

    await harness.otherClient.updateRecord(HOUSEHOLD_ID, 'logs', log.id, {
      data: { level: 'low' },
    });
    await harness.engine.syncAll();

    expect(await harness.listLogs()).toMatchObject([
      { notes: 'Timothy', data: { level: 'low' }, isPending: true },
    ]);
  });
});

it('sends the repeat rule with a changed startAt, so that two schedule edits never merge', async () => {
  const reminder = buildReminder();
  const { engine } = await createOfflineHarness({ reminders: [reminder] });

  await engine.updateRecord(HOUSEHOLD_ID, 'reminders', reminder, {
    startAt: '2027-01-09T08:00:00.000Z',
  });

  expect(engine.listPendingWrites()).toMatchObject([{ body: { repeat: reminder.repeat } }]);
});
