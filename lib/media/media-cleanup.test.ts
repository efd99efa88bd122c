import { setImmediate } from 'node:timers/promises';

import {
  buildLog,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { interceptUploads, startMediaDevice } from '@/dev/testing/media-device';
import { DETACHED_RETENTION_MS } from '@/lib/media/media-cleanup';

async function syncAfterRetentionPeriod(device) {
  device.clock.advanceBy(DETACHED_RETENTION_MS);
  await device.syncAll();
}

it('removes the file of a record that another member deleted', async () => {
  const device = await startMediaDevice();
  const photo = await device.addPhoto();

  await device.server.createClient(OTHER_USER_ID).deleteRecord(HOUSEHOLD_ID, 'photos', photo.id);
  await device.syncAll();

  expect(await device.listLocalKeys()).toEqual([]);
});

it('keeps the image of an open form', async () => {
  const device = await startMediaDevice();
  const key = await device.importImage();

  await device.syncAll();

  expect(await device.listLocalKeys()).toEqual([key]);
});

it('keeps the file of a record whose partition is unreadable', async () => {
  const device = await startMediaDevice();
  const { key } = await device.addPhoto();
  await device.syncEngine.closeAccount();
  const storageKeys = await device.storage.getAllKeys();
  await device.storage.multiRemove(
    storageKeys.filter((storageKey) => storageKey.includes('/photos/')),
  );
  await device.syncEngine.openAccount(USER_ID);

  await device.media.syncMedia();

  expect(await device.listLocalKeys()).toEqual([key]);
});

it('reads no photo records when a log is saved', async () => {
  const { syncEngine } = await startMediaDevice();
  const listRecords = jest.spyOn(syncEngine, 'listRecords');

  await syncEngine.createRecord(HOUSEHOLD_ID, 'logs', buildLog());
  await setImmediate();

  expect(listRecords).not.toHaveBeenCalled();
});

describe('after the retention period', () => {
  it('removes the image of a discarded form', async () => {
    const device = await startMediaDevice();
    await device.importImage();

    await syncAfterRetentionPeriod(device);

    expect(await device.listLocalKeys()).toEqual([]);
  });

  it('keeps the image of a draft across a restart', async () => {
    const device = await startMediaDevice();
    const key = await device.importImage();
    await device.media.setDraftKeys('vet-record', [key]);

    await syncAfterRetentionPeriod(await device.restartApp());

    expect(await device.listLocalKeys()).toEqual([key]);
  });

  it('removes the image of a cleared draft', async () => {
    const device = await startMediaDevice();
    await device.media.setDraftKeys('vet-record', [await device.importImage()]);
    await device.media.setDraftKeys('vet-record', []);

    await syncAfterRetentionPeriod(device);

    expect(await device.listLocalKeys()).toEqual([]);
  });

  it('keeps the image of a rejected write', async () => {
    const device = await startMediaDevice();
    device.server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'viewer' });
    const { key } = await device.addPhoto();

    await syncAfterRetentionPeriod(device);

    expect(await device.listLocalKeys()).toEqual([key]);
  });

  it('keeps a file that is still waiting for upload', async () => {
    const device = await startMediaDevice();
    interceptUploads(device.server, () => null);
    const { key } = await device.addPhoto();

    await syncAfterRetentionPeriod(device);

    expect(await device.listLocalKeys()).toEqual([key]);
  });
});

describe('after the loss of a household', () => {
  async function startRemovedMember() {
    const device = await startMediaDevice();
    device.server.addRecords(HOUSEHOLD_ID, { rabbits: [buildRabbit({ photoKey: 'profile' })] });
    await device.importImage();
    await device.syncAll();
    await device.server.createClient(OTHER_USER_ID).removeMember(HOUSEHOLD_ID, USER_ID);
    await device.syncAll();
    return device;
  }

  it('removes its files', async () => {
    const device = await startRemovedMember();

    expect(await device.listLocalKeys()).toEqual([]);
  });

  it('clears the image cache once', async () => {
    const device = await startRemovedMember();

    await device.syncAll();

    expect(device.mediaFiles.clearCachesCount).toBe(1);
  });
});

it('leaves no file, stored value or cached image after eraseMedia', async () => {
  const device = await startMediaDevice();
  await device.addPhoto();
  await device.media.setDraftKeys('vet-record', [await device.importImage()]);

  await device.syncEngine.eraseAccount();
  await device.media.eraseMedia(USER_ID);

  expect(await device.listLocalKeys()).toEqual([]);
  expect(await device.storage.getAllKeys()).toEqual([]);
  expect(device.mediaFiles.clearCachesCount).toBe(1);
});
