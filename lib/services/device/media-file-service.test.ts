import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createDeviceMediaFileService } from '@/lib/services/device/media-file-service';
import { openTemporaryDirectory } from '@/lib/services/device/temporary-files';

const REMOTE_FILE = {
  uri: 'https://api.hayloft.test/media/clover',
  headers: { Authorization: 'Bearer token' },
};

const mediaFiles = createDeviceMediaFileService();

function buildFileId() {
  return { userId: randomUUID(), key: 'clover' };
}

function createTemporaryFile() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write('jpeg');
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

it('moves an imported file from the cache to the documents directory', async () => {
  const fileId = buildFileId();
  const sourceUri = createTemporaryFile();

  const uri = await mediaFiles.importFile(fileId, sourceUri);

  expect(uri).toBe(`${Paths.document.uri}media/${fileId.userId}/clover.jpg`);
  expect(new File(sourceUri).exists).toBe(false);
});

it('lists the files of one user by media key', async () => {
  const fileId = buildFileId();
  const uri = await mediaFiles.importFile(fileId, createTemporaryFile());
  await mediaFiles.importFile({ ...buildFileId(), key: 'pepper' }, createTemporaryFile());

  expect(await mediaFiles.listFiles(fileId.userId)).toEqual({ clover: uri });
});

it('deletes a file idempotently', async () => {
  const fileId = buildFileId();
  await mediaFiles.importFile(fileId, createTemporaryFile());

  await mediaFiles.deleteFile(fileId);
  await mediaFiles.deleteFile(fileId);

  expect(await mediaFiles.listFiles(fileId.userId)).toEqual({});
});

it('downloads with the authorization header', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination, { headers }) => {
      destination.write(headers.Authorization);
      return destination;
    });

  const uri = await mediaFiles.downloadFile(buildFileId(), REMOTE_FILE);

  expect(await new File(uri).text()).toBe('Bearer token');
});

it('stores nothing when a download is interrupted', async () => {
  const fileId = buildFileId();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });

  await expect(mediaFiles.downloadFile(fileId, REMOTE_FILE)).rejects.toThrow('Connection reset');

  expect(await mediaFiles.listFiles(fileId.userId)).toEqual({});
});

it('reads a file as a data URI', async () => {
  expect(await mediaFiles.readDataUri(createTemporaryFile())).toBe(
    'data:image/jpeg;base64,anBlZw==',
  );
});

it('describes an upload part by uri, name and type', async () => {
  const uri = 'file:///documents/clover.jpg';

  expect(await mediaFiles.createUploadPart(uri)).toEqual({
    uri,
    name: 'clover.jpg',
    type: 'image/jpeg',
  });
});

it.each(['clearMemoryCache', 'clearDiskCache'])(
  'calls Image.%s to clear the image cache',
  async (methodName) => {
    const clearCache = jest.spyOn(Image, methodName).mockResolvedValue(true);

    await mediaFiles.clearCaches();

    expect(clearCache).toHaveBeenCalledTimes(1);
  },
);

it.each(['ImagePicker', 'shared'])('clears the cache directory %s', async (directoryName) => {
  const file = new File(openTemporaryDirectory(directoryName), 'clover');
  file.write('private');
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await mediaFiles.clearCaches();

  expect(file.exists).toBe(false);
});
