import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceImageCompressionService } from '@/lib/services/device/image-compression-service';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/clover.heic';
const OUTPUT_URI = 'file:///cache/output.jpg';

const { compressImage } = createDeviceImageCompressionService();

function mockSourceImage(width = 4000, height = 3000) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: OUTPUT_URI }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
  [2001, 2001, { width: 2000 }],
])('resizes %i×%i to %j', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await compressImage(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it.each([
  [2000, 1500],
  [640, 480],
])('does not resize %i×%i', async (width, height) => {
  const { context } = mockSourceImage(width, height);

  await compressImage(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

it('converts a small HEIC image to JPEG', async () => {
  const { image } = mockSourceImage(640, 480);

  expect(await compressImage(SOURCE_URI)).toBe(OUTPUT_URI);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the native bitmaps when saving fails', async () => {
  const { context, image } = mockSourceImage();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(compressImage(SOURCE_URI)).rejects.toThrow('No space left on device');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});
