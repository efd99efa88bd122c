import { setImmediate } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { buildLog, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { createOfflineHarness, createSyncHarness, listIds } from '@/dev/testing/sync-harness';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

const LOGS = [
  buildLog({ id: 'hay' }),
  buildLog({ id: 'weight', type: 'weight', data: { weightGrams: 1750 } }),
];

async function arrangeCorruptValue(keySubstring, value) {
  const harness = await createOfflineHarness({ logs: LOGS });
  const [key] = harness.listStorageKeys(keySubstring);
  await (value === null ? harness.storage.removeItem(key) : harness.storage.setItem(key, value));
  await harness.restartApp();
  await harness.listLogs();
  return harness;
}

describe('an unreadable value', () => {
  it('leaves the other partitions readable offline', async () => {
    const harness = await arrangeCorruptValue('careLogs/', '{"rec');

    expect(listIds(await harness.listLogs())).toEqual(['weight']);
  });

  it('is reported and marks the household as not downloaded', async () => {
    const harness = await arrangeCorruptValue('careLogs/', '{"rec');

    expect(harness.getState()).toMatchObject({
      storageError: expect.any(Error),
      householdStatuses: { [HOUSEHOLD_ID]: { isDownloaded: false } },
    });
  });

  it.each([
    ['a truncated partition', 'careLogs/', '{"rec'],
    ['a missing partition', 'careLogs/', null],
    ['a truncated manifest', 'manifest', '{"cur'],
    ['a manifest of another format version', 'manifest', '{"formatVersion":0}'],
  ])(
    'is downloaded again without a request from the user: %s',
    async (_description, keySubstring, value) => {
      const harness = await arrangeCorruptValue(keySubstring, value);

      harness.server.isReachable = true;
      harness.clock.advanceBy(MAX_RETRY_DELAY_MS);
      await setImmediate();

      expect(await harness.listLogs()).toHaveLength(2);
      expect(harness.getState().storageError).toBeNull();
    },
  );

  it('loses no record when a pull is the first to meet it', async () => {
    const harness = await createSyncHarness({ logs: LOGS });
    await harness.storage.multiRemove(harness.listStorageKeys('careLogs/'));
    await harness.restartApp();
    harness.server.addRecords(HOUSEHOLD_ID, { logs: [buildLog()] });

    await harness.engine.syncAll();
    await harness.engine.syncAll();

    expect(await harness.listLogs()).toHaveLength(3);
  });
});

describe('a commit', () => {
  it.each(range(4))(
    'stores a page whole or not at all when write %i fails',
    async (failingIndex) => {
      const harness = await createSyncHarness({ logs: LOGS });
      const { storage, server } = harness;
      server.addRecords(HOUSEHOLD_ID, { logs: range(300).map(() => buildLog()) });
      let writeIndex = 0;
      jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
        if (writeIndex++ === failingIndex) throw new Error('Disk is full');
        storage.values.set(key, value);
      });

      await harness.engine.syncAll();
      await harness.restartApp();
      expect(await harness.listLogs()).toHaveLength(2);

      await harness.engine.syncAll();
      expect(await harness.listLogs()).toHaveLength(302);
    },
  );

  it('leaves no content of a deleted record in storage', async () => {
    const log = buildLog({ notes: 'Private note' });
    const { engine, storage } = await createSyncHarness({ logs: [log, buildLog()] });

    await engine.deleteRecord(HOUSEHOLD_ID, 'logs', log);
    await engine.syncAll();

    expect([...storage.values.values()].join()).not.toContain('Private note');
  });
});
