import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildErrorResponse } from '@/dev/in-memory-server/http';
import { HOUSEHOLD_ID, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { interceptUploads, startMediaDevice } from '@/dev/testing/media-device';
import { countFailedUploads, countPendingUploads } from '@/lib/media/upload-counts';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

it('uploads the file of a saved record', async () => {
  const device = await startMediaDevice();

  const { key } = await device.addPhoto();

  expect(device.server.state.householdIdsByMediaKey.get(key)).toBe(HOUSEHOLD_ID);
  expect(device.getUploadState(key)).toBeUndefined();
});

it('neither uploads nor counts an image that no record names', async () => {
  const device = await startMediaDevice();

  await device.importImage();
  await device.syncAll();

  expect(device.listUploadedKeys()).toEqual([]);
  expect(countPendingUploads(device.media.store.getState())).toBe(0);
});

it('withholds the file until its record is acknowledged', async () => {
  const { server, ...device } = await startMediaDevice();
  server.onRequest = (request) =>
    request.path.endsWith('/photos')
      ? buildErrorResponse(503, 'unavailable')
      : server.handleRequest(request);

  await device.addPhoto();

  expect(device.listUploadedKeys()).toEqual([]);
  expect(countPendingUploads(device.media.store.getState())).toBe(1);
});

it('uploads a photo added offline after a restart', async () => {
  const device = await startMediaDevice();
  device.server.isReachable = false;
  const { key } = await device.addPhoto();

  device.server.isReachable = true;
  await device.restartApp();

  expect(device.listUploadedKeys()).toEqual([key]);
});

it.each([
  ['a network error', null],
  ['status 429', buildErrorResponse(429, 'rate_limited')],
  ['status 503', buildErrorResponse(503, 'unavailable')],
  ['a captive portal page', { status: 200, body: '<html>' }],
])('retries on a timer after %s', async (_description, response) => {
  const device = await startMediaDevice();
  interceptUploads(device.server, () => response);
  const { key } = await device.addPhoto();
  interceptUploads(device.server);

  device.clock.advanceBy(MAX_RETRY_DELAY_MS);
  await flushPromises();

  expect(device.listUploadedKeys()).toEqual([key]);
});

it('keeps the upload pending after status 401', async () => {
  const device = await startMediaDevice();
  interceptUploads(device.server, () => buildErrorResponse(401, 'unauthorized'));

  const { key } = await device.addPhoto();

  expect(device.getUploadState(key)).toEqual({ status: 'pending' });
});

it.each([
  [403, 'forbidden'],
  [413, 'tooLarge'],
  [422, 'invalid'],
])('marks the upload as failed after status %i', async (status, expectedReason) => {
  const device = await startMediaDevice();
  interceptUploads(device.server, () => buildErrorResponse(status, 'refused'));

  const { key } = await device.addPhoto();

  expect(device.getUploadState(key)).toEqual({ status: 'failed', reason: expectedReason });
});

describe('a failed upload', () => {
  async function startWithFailedUpload() {
    const device = await startMediaDevice();
    interceptUploads(device.server, () => buildErrorResponse(413, 'too_large'));
    const photo = await device.addPhoto();
    interceptUploads(device.server);
    return { device, photo };
  }

  it('stays failed after a restart', async () => {
    const { device } = await startWithFailedUpload();

    const { media } = await device.restartApp();

    expect(countFailedUploads(media.store.getState())).toBe(1);
  });

  it('uploads on retryUpload', async () => {
    const { device, photo } = await startWithFailedUpload();

    await device.media.retryUpload(photo.key);

    expect(device.listUploadedKeys()).toEqual([photo.key]);
  });

  it('is no longer counted once its record is deleted', async () => {
    const { device, photo } = await startWithFailedUpload();

    await device.syncEngine.deleteRecord(HOUSEHOLD_ID, 'photos', photo);
    await device.syncAll();

    expect(countFailedUploads(device.media.store.getState())).toBe(0);
  });
});

it('uploads later files while an earlier one keeps getting status 500', async () => {
  const { server, ...device } = await startMediaDevice();
  server.isReachable = false;
  const firstPhoto = await device.addPhoto();
  const secondPhoto = await device.addPhoto();
  interceptUploads(server, (request) =>
    request.body.key === firstPhoto.key
      ? buildErrorResponse(500, 'internal')
      : server.handleRequest(request),
  );

  server.isReachable = true;
  await device.syncAll();

  expect(device.listUploadedKeys()).toEqual([secondPhoto.key]);
});

it('syncs records while an upload is in progress', async () => {
  const device = await startMediaDevice();
  device.server.isReachable = false;
  const photo = await device.addPhoto();
  interceptUploads(device.server, () => new Promise(() => {}));
  device.server.isReachable = true;
  await device.syncEngine.syncAll();
  await flushPromises();

  await device.syncEngine.updateRecord(HOUSEHOLD_ID, 'photos', photo, { caption: 'Nap' });
  await device.syncEngine.syncAll();

  expect(device.getUploadState(photo.key)).toEqual({ status: 'uploading', progress: 0 });
  expect(device.server.listRecords(HOUSEHOLD_ID, 'photos')).toMatchObject([{ caption: 'Nap' }]);
});

it('uploads the file again when its record is resent after a server restore', async () => {
  const { server, syncEngine, ...device } = await startMediaDevice();
  const restoreBackup = server.getHousehold(HOUSEHOLD_ID).createBackup();
  const { key } = await device.addPhoto();
  restoreBackup();
  server.state.householdIdsByMediaKey.clear();
  await device.syncAll();

  await syncEngine.retryRejectedWrite(syncEngine.store.getState().rejectedWrites[0].id);
  await device.syncAll();

  expect(device.listUploadedKeys()).toEqual([key]);
});

describe('when another user signs in on the phone', () => {
  async function switchUserWithPendingUpload() {
    const firstDevice = await startMediaDevice();
    interceptUploads(firstDevice.server, () => null);
    const { key } = await firstDevice.addPhoto();
    interceptUploads(firstDevice.server);
    return { key, device: await firstDevice.restartApp(OTHER_USER_ID) };
  }

  it('neither exposes nor uploads the file of the first user', async () => {
    const { device, key } = await switchUserWithPendingUpload();

    expect(device.media.getLocalUri(key)).toBeNull();
    expect(device.listUploadedKeys()).toEqual([]);
  });

  it('resumes when the first user returns', async () => {
    const { device, key } = await switchUserWithPendingUpload();

    await device.restartApp(USER_ID);

    expect(device.listUploadedKeys()).toEqual([key]);
  });
});
