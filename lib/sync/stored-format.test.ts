// The fixture is what release 1.0 stored on a phone. Never regenerate it: every release must open it.

import { buildRabbit, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { createOfflineHarness } from '@/dev/testing/sync-harness';
import storedValues from '@/fixtures/phone-storage-v1.json';

async function openStoredValues() {
  const harness = await createOfflineHarness();
  await harness.engine.eraseAccount();
  await harness.storage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await harness.restartApp();
  return harness;
}

describe('storage format 1', () => {
  it('opens the account with its queued change', async () => {
    const harness = await openStoredValues();

    expect(harness.getState().account).toMatchObject({
      weightUnit: 'kg',
      households: [{ name: 'Burrow' }],
    });
  });

  it('lists the cached logs with the queued create and delete', async () => {
    const harness = await openStoredValues();

    expect(await harness.listLogs()).toMatchObject([
      { notes: 'Queued log', isPending: true },
      { type: 'weight' },
      { type: 'feeding' },
    ]);
  });

  it.each([
    ['listLatestLogs', 3],
    ['listUrgentLogs', 1],
    ['listScheduleEvents', 1],
    ['listArticleNotes', 2],
  ])('answers %s with %i records', async (method, expectedCount) => {
    const { engine } = await openStoredValues();

    expect(await engine[method](HOUSEHOLD_ID)).toHaveLength(expectedCount);
  });

  it('sends the queued writes', async () => {
    const harness = await openStoredValues();

    await harness.reconnect();

    expect(harness.listServerLogs()).toMatchObject([{ notes: 'Queued log' }]);
    expect(harness.server.listRecords(HOUSEHOLD_ID, 'rabbits')).toEqual([
      buildRabbit({ breed: 'Holland Lop' }),
    ]);
  });

  it('lists the rejected write', async () => {
    const harness = await openStoredValues();

    expect(harness.getState().rejectedWrites).toMatchObject([
      { reason: 'forbidden', write: { record: { notes: 'Rejected log' } } },
    ]);
  });
});
