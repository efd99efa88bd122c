import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildPhoto, buildRabbit, buildVetRecord, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { startMediaDevice } from '@/dev/testing/media-device';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

it.each([
  ['profile photo', { rabbits: [buildRabbit({ photoKey: 'image' })] }],
  ['vet attachment', { vetRecords: [buildVetRecord({ attachmentKeys: ['image'] })] }],
])('downloads a %s after a sync', async (_description, records) => {
  const device = await startMediaDevice();
  device.server.addRecords(HOUSEHOLD_ID, records);

  await device.syncAll();

  expect(await device.listLocalKeys()).toEqual(['image']);
});

it('does not download the photo history', async () => {
  const device = await startMediaDevice();
  device.server.addRecords(HOUSEHOLD_ID, { photos: [buildPhoto()] });

  await device.syncAll();

  expect(await device.listLocalKeys()).toEqual([]);
});

describe('while an attachment is not uploaded yet', () => {
  async function startWithUnavailableAttachment() {
    const device = await startMediaDevice();
    const vetRecord = buildVetRecord({ attachmentKeys: ['unavailable', 'available'] });
    device.server.addRecords(HOUSEHOLD_ID, { vetRecords: [vetRecord] });
    device.mediaFiles.unavailableKeys.add('unavailable');
    await device.syncAll();
    return device;
  }

  it('downloads the other attachments', async () => {
    const device = await startWithUnavailableAttachment();

    expect(await device.listLocalKeys()).toEqual(['available']);
  });

  it('retries on a timer', async () => {
    const device = await startWithUnavailableAttachment();

    device.mediaFiles.unavailableKeys.clear();
    device.clock.advanceBy(MAX_RETRY_DELAY_MS);
    await flushPromises();

    expect(await device.listLocalKeys()).toContain('unavailable');
  });

  it('resolves readDataUri to null', async () => {
    const { media } = await startWithUnavailableAttachment();

    expect(await media.readDataUri('unavailable')).toBeNull();
  });
});

it('downloads a missing file for readDataUri', async () => {
  const { media } = await startMediaDevice();

  expect(await media.readDataUri('image')).toMatch(/^data:image\/jpeg;base64,./);
});

it('discards a download that finishes after the account is closed', async () => {
  const { media, mediaFiles, syncEngine, listLocalKeys } = await startMediaDevice();
  jest.spyOn(mediaFiles, 'downloadFile').mockImplementation(async (fileId, { uri }) => {
    await syncEngine.eraseAccount();
    return mediaFiles.importFile(fileId, uri);
  });

  await media.readDataUri('image');

  expect(await listLocalKeys()).toEqual([]);
});
