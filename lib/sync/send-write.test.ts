import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { buildErrorResponse } from '@/dev/in-memory-server/http';
import { buildLog, buildVetRecord, HOUSEHOLD_ID } from '@/dev/testing/factories';
import {
  createOfflineHarness,
  createSyncHarness,
  buildPastTimestamp,
} from '@/dev/testing/sync-harness';

async function arrangeRejectedLog(response = buildErrorResponse(403, 'forbidden')) {
  const harness = await createSyncHarness();
  const restoreWrites = harness.failWrites(response);
  await harness.createLog({ notes: 'Ate well' });
  await harness.engine.syncAll();
  restoreWrites();
  return harness;
}

describe('refused writes', () => {
  it.each([
    [403, 'forbidden', 'forbidden'],
    [403, 'not_a_member', 'notAMember'],
    [404, 'not_found', 'deleted'],
    [410, 'record_deleted', 'deleted'],
    [422, 'validation_failed', 'invalid'],
  ])('lists a write that got %i %s with reason %s', async (status, code, reason) => {
    const harness = await arrangeRejectedLog(buildErrorResponse(status, code));

    expect(harness.getState()).toMatchObject({
      pendingWriteCount: 0,
      rejectedWrites: [{ reason, write: { record: { notes: 'Ate well' } } }],
    });
  });

  it('removes the record from reads', async () => {
    const harness = await arrangeRejectedLog();

    expect(await harness.listLogs()).toEqual([]);
  });

  it('retains the list across a restart', async () => {
    const harness = await arrangeRejectedLog();

    await harness.restartApp();

    expect(harness.getState().rejectedWrites).toHaveLength(1);
  });

  it('sends a retried write again', async () => {
    const harness = await arrangeRejectedLog();

    await harness.retryRejectedWrites();

    expect(harness.listServerLogs()).toMatchObject([{ notes: 'Ate well' }]);
  });

  it('removes a dismissed write from storage', async () => {
    const harness = await arrangeRejectedLog();

    await harness.engine.dismissRejectedWrite(harness.getState().rejectedWrites[0].id);
    await harness.restartApp();

    expect(harness.getState()).toMatchObject({ pendingWriteCount: 0, rejectedWrites: [] });
  });
});

describe('conflicts', () => {
  const log = buildLog({ at: buildPastTimestamp(HOUR_MS) });

  async function arrangeOfflineEdit() {
    const harness = await createOfflineHarness({ logs: [log] });
    await harness.engine.updateRecord(HOUSEHOLD_ID, 'logs', log, { notes: 'Local' });
    harness.clock.advanceBy(MINUTE_MS);
    return harness;
  }

  async function arrangeConcurrentEdits(remoteChanges) {
    const harness = await arrangeOfflineEdit();
    await harness.otherClient.updateRecord(HOUSEHOLD_ID, 'logs', log.id, remoteChanges);
    await harness.reconnect();
    return harness;
  }

  it('shows the later remote edit and lists the local one', async () => {
    const harness = await arrangeConcurrentEdits({ notes: 'Remote' });

    expect(await harness.listLogs()).toMatchObject([{ notes: 'Remote', isPending: false }]);
    expect(harness.getState().rejectedWrites).toMatchObject([
      { reason: 'conflict', write: { body: { notes: 'Local' } } },
    ]);
  });

  it('applies a local edit that is later but arrives second', async () => {
    const harness = await arrangeConcurrentEdits({
      notes: 'Remote',
      updatedAt: buildPastTimestamp(MINUTE_MS),
    });

    expect(harness.listServerLogs()).toMatchObject([{ notes: 'Local' }]);
  });

  it('lets a retried edit win', async () => {
    const harness = await arrangeConcurrentEdits({ notes: 'Remote' });

    await harness.retryRejectedWrites();

    expect(harness.listServerLogs()).toMatchObject([{ notes: 'Local' }]);
  });

  it('reports no conflict when the later version contains the local change', async () => {
    const harness = await arrangeConcurrentEdits({ notes: 'Local', data: { level: 'low' } });

    expect(harness.getState().rejectedWrites).toEqual([]);
  });

  it('retains the attachments that two members added to one vet record', async () => {
    const record = buildVetRecord();
    const harness = await createOfflineHarness({ vetRecords: [record] });
    await harness.otherClient.updateRecord(HOUSEHOLD_ID, 'vetRecords', record.id, {
      attachmentKeys: ['remote'],
    });
    harness.clock.advanceBy(MINUTE_MS);
    await harness.engine.updateRecord(HOUSEHOLD_ID, 'vetRecords', record, {
      attachmentKeys: ['local'],
    });

    await harness.reconnect();

    expect(await harness.engine.listRecords(HOUSEHOLD_ID, 'vetRecords')).toMatchObject([
      { attachmentKeys: ['local', 'remote'] },
    ]);
  });

  it('lets a remote delete beat a local edit', async () => {
    const harness = await arrangeOfflineEdit();
    await harness.otherClient.deleteRecord(HOUSEHOLD_ID, 'logs', log.id);

    await harness.reconnect();

    expect(await harness.listLogs()).toEqual([]);
    expect(harness.getState().rejectedWrites).toMatchObject([{ reason: 'deleted' }]);
  });

  it('acknowledges a delete of a record that the server does not have', async () => {
    const harness = await createSyncHarness({ logs: [log] });
    harness.failWrites(buildErrorResponse(404, 'not_found'));

    await harness.engine.deleteRecord(HOUSEHOLD_ID, 'logs', log);
    await harness.engine.syncAll();

    expect(harness.getState()).toMatchObject({ pendingWriteCount: 0, rejectedWrites: [] });
  });
});
