import { setImmediate } from 'node:timers/promises';

import { HOUR_MS } from '@/constants/durations';
import { buildErrorResponse } from '@/dev/in-memory-server/http';
import { buildLog, HOUSEHOLD_ID, USER_ID } from '@/dev/testing/factories';
import { createOfflineHarness, createSyncHarness, listIds } from '@/dev/testing/sync-harness';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import { MAX_SERVER_ERROR_COUNT } from '@/lib/sync/queue-flusher';

async function runRetries({ clock }, retryCount) {
  await setImmediate();
  for (let index = 0; index < retryCount; index++) {
    clock.advanceBy(MAX_RETRY_DELAY_MS);
    await setImmediate();
  }
}

describe('sending', () => {
  it('replays the writes in order after a restart with an earlier clock', async () => {
    const harness = await createOfflineHarness();
    await harness.createLog({ id: 'first' });
    harness.clockSkewMs = -HOUR_MS;
    await harness.restartApp();
    await harness.createLog({ id: 'second' });
    await harness.restartApp();

    await harness.reconnect();

    expect(listIds(harness.listServerLogs())).toEqual(['first', 'second']);
  });

  it('lists a saved log at every change until it is acknowledged', async () => {
    const harness = await createSyncHarness();
    const reads = [];
    harness.engine.subscribeToChanges(() => reads.push(harness.listLogs()));

    await harness.createLog({ id: 'log' });
    await harness.engine.syncAll();

    const results = await Promise.all(reads);
    expect(results.map(listIds)).toEqual(results.map(() => ['log']));
    expect(results.at(-1)).toMatchObject([{ isPending: false }]);
  });

  it('notifies subscribers of an accepted write', async () => {
    const harness = await createSyncHarness();
    const listener = jest.fn();
    harness.engine.subscribeToAcknowledgements(listener);

    await harness.createLog({ id: 'log' });
    await harness.engine.syncAll();

    expect(listener.mock.calls).toMatchObject([
      [{ kind: 'create', collection: 'logs', record: { id: 'log' } }],
    ]);
  });

  it('sends only the delete of a log that was undone offline', async () => {
    const harness = await createOfflineHarness();
    await harness.engine.deleteRecord(HOUSEHOLD_ID, 'logs', await harness.createLog());
    const onRequest = jest.spyOn(harness.server, 'onRequest');

    await harness.reconnect();

    const methods = onRequest.mock.calls.map(([request]) => request.method);
    expect(methods.filter((method) => method !== 'GET')).toEqual(['DELETE']);
  });

  it('sends a write between the pages of a download', async () => {
    const harness = await createSyncHarness();
    harness.server.state.syncPageSize = 1;
    harness.server.addRecords(HOUSEHOLD_ID, { logs: [buildLog(), buildLog(), buildLog()] });
    const firstPage = harness.holdResponse(({ path }) => path.endsWith('/sync'));
    void harness.engine.syncAll();
    await firstPage.arrival;
    const secondPage = harness.holdResponse(({ path }) => path.endsWith('/sync'));

    await harness.createLog({ id: 'log' });
    firstPage.releaseResponse();
    await secondPage.arrival;

    expect(listIds(harness.listServerLogs())).toContain('log');
  });
});

describe('retrying', () => {
  it.each([
    ['a network error', null],
    ['a 408 response', buildErrorResponse(408, 'timeout')],
    ['a 429 response', buildErrorResponse(429, 'rate_limited')],
    ['a 503 response', buildErrorResponse(503, 'unavailable')],
    ['an HTML 200 response', { status: 200, body: '<html></html>' }],
    ['an HTML 403 response', { status: 403, body: '<html></html>' }],
  ])('retries on a timer without limit after %s', async (_description, response) => {
    const harness = await createSyncHarness();
    const restoreWrites = harness.failWrites(response);
    await harness.createLog();
    await runRetries(harness, 20);

    restoreWrites();
    await runRetries(harness, 1);

    expect(harness.listServerLogs()).toHaveLength(1);
  });

  it('rejects a write that keeps getting 500 while pulls succeed', async () => {
    const harness = await createSyncHarness();
    const { server } = harness;
    server.onRequest = (request) =>
      request.body.id === 'failing'
        ? buildErrorResponse(500, 'internal_error')
        : server.handleRequest(request);
    await harness.createLog({ id: 'failing' });
    await harness.createLog({ id: 'next' });

    await runRetries(harness, MAX_SERVER_ERROR_COUNT);

    expect(harness.getState().rejectedWrites).toMatchObject([{ reason: 'serverError' }]);
    expect(listIds(harness.listServerLogs())).toEqual(['next']);
  });

  it('retains a write while every request gets 500', async () => {
    const harness = await createSyncHarness();
    harness.server.onRequest = () => buildErrorResponse(500, 'internal_error');
    await harness.createLog();

    await runRetries(harness, 20);

    expect(harness.getState()).toMatchObject({ pendingWriteCount: 1, rejectedWrites: [] });
  });

  it('pauses the queue after a 401 response', async () => {
    const harness = await createSyncHarness();
    harness.server.expireTokens(USER_ID);
    const onRequest = jest.spyOn(harness.server, 'onRequest');

    await harness.createLog();
    await runRetries(harness, 3);

    expect(onRequest).toHaveBeenCalledTimes(1);
    expect(harness.getState()).toMatchObject({ isSessionExpired: true, pendingWriteCount: 1 });
  });

  it('resumes the queue when the same user signs in again', async () => {
    const harness = await createSyncHarness();
    harness.server.expireTokens(USER_ID);
    await harness.createLog();
    await harness.engine.syncAll();

    harness.token = harness.server.createToken(USER_ID);
    await harness.engine.openAccount(USER_ID);
    await setImmediate();

    expect(harness.listServerLogs()).toHaveLength(1);
  });
});
