import { setImmediate } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { buildLog, HOUSEHOLD_ID, USER_ID } from '@/dev/testing/factories';
import {
  createOfflineHarness,
  createSyncHarness,
  buildPastTimestamp,
} from '@/dev/testing/sync-harness';

describe('account', () => {
  it('opens from the cache with an offline change applied', async () => {
    const harness = await createOfflineHarness();
    await harness.engine.updateAccount({ weightUnit: 'kg' });

    await harness.restartApp();

    expect(harness.getState().account).toMatchObject({ id: USER_ID, weightUnit: 'kg' });
  });

  it('sends an offline change after reconnecting', async () => {
    const harness = await createOfflineHarness();
    await harness.engine.updateAccount({ displayName: 'Sam' });

    await harness.reconnect();

    expect(await harness.server.createClient(USER_ID).getAccount()).toMatchObject({
      displayName: 'Sam',
    });
  });

  it("takes the household's name, zone and own role from a pull", async () => {
    const harness = await createSyncHarness();
    await harness.otherClient.updateHousehold(HOUSEHOLD_ID, {
      name: 'Warren',
      timeZone: 'Asia/Tokyo',
    });
    await harness.otherClient.updateMember(HOUSEHOLD_ID, USER_ID, { role: 'viewer' });

    await harness.engine.syncHousehold(HOUSEHOLD_ID);

    expect(harness.getState().account.households).toMatchObject([
      { name: 'Warren', timeZone: 'Asia/Tokyo', role: 'viewer' },
    ]);
  });

  it.each(['refreshAccount', 'syncHousehold'])(
    "erases a removed member's cache on %s",
    async (method) => {
      const harness = await createSyncHarness({ logs: [buildLog()] });
      await harness.otherClient.removeMember(HOUSEHOLD_ID, USER_ID);

      await harness.engine[method](HOUSEHOLD_ID);

      expect(harness.getState().account.households).toEqual([]);
      expect(harness.listStorageKeys(HOUSEHOLD_ID)).toEqual([]);
    },
  );
});

describe('access with an end date', () => {
  const access = { role: 'caregiver', accessExpiresAt: buildPastTimestamp(-HOUR_MS) };

  it('hides and erases the household on time while offline', async () => {
    const harness = await createOfflineHarness({ logs: [buildLog()] }, access);

    harness.clock.advanceBy(HOUR_MS);
    await setImmediate();

    expect(harness.getState().account.households).toEqual([]);
    expect(harness.listStorageKeys(HOUSEHOLD_ID)).toEqual([]);
  });

  it('reads as empty when the expiry passed while timers were suspended', async () => {
    const harness = await createOfflineHarness({ logs: [buildLog()] }, access);

    harness.clockSkewMs = HOUR_MS;

    expect(await harness.listLogs()).toEqual([]);
  });

  it.each([0, DAY_MS])(
    'sends a log that was queued before the expiry, with a clock skew of %i ms',
    async (clockSkewMs) => {
      const harness = await createOfflineHarness({}, access);
      harness.clockSkewMs = clockSkewMs;
      await harness.reconnect();
      harness.server.isReachable = false;
      await harness.createLog({ createdAt: undefined });
      await setImmediate();
      harness.clock.advanceBy(DAY_MS);

      await harness.reconnect();

      expect(harness.listServerLogs()).toHaveLength(1);
    },
  );

  it('sends a log edit that was queued before the expiry', async () => {
    const log = buildLog({ at: buildPastTimestamp(HOUR_MS) });
    const harness = await createOfflineHarness({ logs: [log] }, access);
    await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, { notes: 'Corrected' });
    await setImmediate();
    harness.clock.advanceBy(DAY_MS);

    await harness.reconnect();

    expect(harness.listServerLogs()).toMatchObject([{ notes: 'Corrected' }]);
  });

  it('downloads the household again when an owner extends the access', async () => {
    const harness = await createOfflineHarness({ logs: [buildLog()] }, access);
    await harness.otherClient.updateMember(HOUSEHOLD_ID, USER_ID, { accessExpiresAt: null });
    harness.clock.advanceBy(DAY_MS);

    await harness.reconnect();

    expect(await harness.listLogs()).toHaveLength(1);
  });

  it('keeps the household on a device whose clock is a year fast', async () => {
    const harness = await createSyncHarness({ logs: [buildLog()] }, access);
    harness.clockSkewMs = 365 * DAY_MS;

    await harness.engine.syncAll();

    expect(await harness.listLogs()).toHaveLength(1);
  });
});

describe('article notes', () => {
  it('coalesces the unsent writes of one note', async () => {
    const { engine } = await createOfflineHarness();

    await Promise.all(['H', 'Ha', 'Hay'].map((text) => engine.saveArticleNote('diet', text)));
    await engine.saveArticleNote('housing', 'Pen');

    expect(engine.listPendingWrites()).toMatchObject([
      { note: { text: 'Hay' } },
      { note: { text: 'Pen' } },
    ]);
  });

  it('retains text that is typed while the previous text is being sent', async () => {
    const harness = await createSyncHarness();
    const { arrival, releaseResponse } = harness.holdResponse(({ method }) => method === 'PUT');
    await harness.engine.saveArticleNote('diet', 'Hay');
    await arrival;

    await harness.engine.saveArticleNote('diet', 'Hay first');
    releaseResponse();
    await harness.engine.syncAll();

    expect(await harness.engine.listArticleNotes()).toMatchObject([
      { text: 'Hay first', isPending: false },
    ]);
  });

  it("lists text that lost to a later note from the user's other phone", async () => {
    const harness = await createOfflineHarness();
    await harness.engine.saveArticleNote('diet', 'Earlier');
    harness.clock.advanceBy(MINUTE_MS);
    await harness.server.createClient(USER_ID).saveArticleNote('diet', { text: 'Later' });

    await harness.reconnect();

    expect(await harness.engine.listArticleNotes()).toMatchObject([{ text: 'Later' }]);
    expect(harness.getState().rejectedWrites).toMatchObject([
      { reason: 'conflict', write: { note: { text: 'Earlier' } } },
    ]);
  });
});
