import { UNREADABLE_IMAGE_URI } from '@/dev/fakes/fake-image-compression-service';
import { IMPORT_REQUEST, startMediaDevice } from '@/dev/testing/media-device';

const PICKED_IMAGE = { uri: 'file:///cache/clover.heic', exif: null };

it('stores the compressed file instead of the picked one', async () => {
  const { imagePicker, media, mediaFiles } = await startMediaDevice();
  imagePicker.images = [PICKED_IMAGE];

  const { images } = await media.importImages(IMPORT_REQUEST, 'library', 1);

  expect(mediaFiles.contentsByUri.get(images[0].uri)).toBe('file:///cache/clover.heic.jpg');
});

it('returns the capture time in the time zone of the request', async () => {
  const { imagePicker, media } = await startMediaDevice();
  imagePicker.images = [{ ...PICKED_IMAGE, exif: { DateTimeOriginal: '2026:07:01 12:00:00' } }];

  const { images } = await media.importImages(IMPORT_REQUEST, 'library', 1);

  expect(images[0].capturedAt).toBe(Date.parse('2026-07-01T10:00:00Z'));
});

it('imports the readable images of a selection and counts the others', async () => {
  const { imagePicker, media } = await startMediaDevice();
  imagePicker.images = [{ uri: UNREADABLE_IMAGE_URI, exif: null }, PICKED_IMAGE];

  const result = await media.importImages(IMPORT_REQUEST, 'library', 10);

  expect(result).toMatchObject({ images: [expect.anything()], failedCount: 1 });
});

it('sets isStoringImages only while it compresses', async () => {
  const { imageCompressor, media } = await startMediaDevice();
  const observedValues = [];
  jest.spyOn(imageCompressor, 'compressImage').mockImplementation(async (uri) => {
    observedValues.push(media.store.getState().isStoringImages);
    return uri;
  });

  await media.importImages(IMPORT_REQUEST, 'camera', 1);

  expect([...observedValues, media.store.getState().isStoringImages]).toEqual([true, false]);
});

it('reports a denied permission', async () => {
  const { imagePicker, media } = await startMediaDevice();
  imagePicker.isPermissionDenied = true;

  expect(await media.importImages(IMPORT_REQUEST, 'camera', 1)).toEqual({ status: 'denied' });
});

it.each([
  ['the field that opened the camera', IMPORT_REQUEST.requestId, 1],
  ['no other field', 'milestone', 0],
])('gives an interrupted pick to %s', async (_description, requestId, expectedImageCount) => {
  const device = await startMediaDevice();
  device.imagePicker.images = [];
  await device.media.importImages(IMPORT_REQUEST, 'camera', 1);
  device.imagePicker.pendingImages = [PICKED_IMAGE];
  const { media } = await device.restartApp();

  const { images } = await media.recoverImages({ ...IMPORT_REQUEST, requestId });

  expect(images).toHaveLength(expectedImageCount);
});
