import {
  buildLog,
  buildPhoto,
  buildRabbit,
  buildReminder,
  buildReminderEvent,
  HOUSEHOLD_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { createOfflineHarness, createSyncHarness, listIds } from '@/dev/testing/sync-harness';

const RECORDS = {
  rabbits: [buildRabbit(), buildRabbit({ id: 'hazel' })],
  logs: [buildLog(), buildLog({ id: 'hazel-log', rabbitId: 'hazel' })],
  photos: [buildPhoto()],
  reminders: [buildReminder(), buildReminder({ id: 'shared', rabbitIds: [RABBIT_ID, 'hazel'] })],
  reminderEvents: [
    buildReminderEvent(),
    buildReminderEvent({ id: 'shared-event', reminderId: 'shared' }),
  ],
};

function answerOnlyDeletes({ server }) {
  server.onRequest = (request) =>
    request.method === 'DELETE' ? server.handleRequest(request) : null;
}

async function arrangeRabbitDelete() {
  const harness = await createOfflineHarness(RECORDS);
  await harness.engine.deleteRecord(HOUSEHOLD_ID, 'rabbits', buildRabbit());
  return harness;
}

describe('a pending rabbit delete', () => {
  it("hides the rabbit's logs", async () => {
    const { engine } = await arrangeRabbitDelete();

    expect(listIds(await engine.listLatestLogs(HOUSEHOLD_ID))).toEqual(['hazel-log']);
  });

  it("hides the rabbit's photos", async () => {
    const { engine } = await arrangeRabbitDelete();

    expect(await engine.listRecords(HOUSEHOLD_ID, 'photos')).toEqual([]);
  });

  it('retains only the reminders that have another rabbit', async () => {
    const { engine } = await arrangeRabbitDelete();

    expect(await engine.listRecords(HOUSEHOLD_ID, 'reminders')).toMatchObject([
      { id: 'shared', rabbitIds: ['hazel'] },
    ]);
  });

  it('hides the events of the reminders that it deletes', async () => {
    const { engine } = await arrangeRabbitDelete();

    expect(listIds(await engine.listScheduleEvents(HOUSEHOLD_ID))).toEqual(['shared-event']);
  });

  it('keeps hiding the logs between the acknowledgement and the next pull', async () => {
    const harness = await arrangeRabbitDelete();
    answerOnlyDeletes(harness);

    await harness.reconnect();
    await harness.restartApp();

    expect(harness.getState().pendingWriteCount).toBe(0);
    expect(listIds(await harness.listLogs())).toEqual(['hazel-log']);
  });
});

describe('a pending reminder delete', () => {
  it("hides the reminder's events", async () => {
    const { engine } = await createOfflineHarness(RECORDS);

    await engine.deleteRecord(HOUSEHOLD_ID, 'reminders', buildReminder());

    expect(listIds(await engine.listReminderEvents(HOUSEHOLD_ID))).toEqual(['shared-event']);
  });
});

describe('a log whose createdAt the server capped', () => {
  async function arrangeCappedLog() {
    const harness = await createSyncHarness();
    harness.clockSkewMs = 500;
    const log = await harness.createLog({ createdAt: undefined });
    await harness.engine.syncAll();
    answerOnlyDeletes(harness);
    return { harness, log };
  }

  it('stays listed during a pending edit of its local version', async () => {
    const { harness, log } = await arrangeCappedLog();

    await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, { notes: 'Timothy' });

    expect(await harness.listLogs()).toMatchObject([{ notes: 'Timothy' }]);
  });

  it('stays hidden between the acknowledgement of its delete and the next pull', async () => {
    const { harness, log } = await arrangeCappedLog();

    await harness.engine.deleteRecord(HOUSEHOLD_ID, 'logs', log);
    await harness.engine.syncAll();

    expect(await harness.listLogs()).toEqual([]);
  });
});
