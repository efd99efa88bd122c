import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';

import { createDeviceImagePickerService } from '@/lib/services/device/image-picker-service';

jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const IMAGE = {
  uri: 'file:///cache/clover.heic',
  exif: { DateTimeOriginal: '2026:12:24 18:30:05' },
};
const PICKER_RESULT = { canceled: false, assets: [{ ...IMAGE, width: 4000, height: 3000 }] };

const nativePicker = jest.mocked(ImagePicker);
const picker = createDeviceImagePickerService();

beforeEach(() => {
  jest.resetAllMocks();
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  nativePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

it.each(['camera', 'library'])(
  'returns the image and its EXIF data from the %s',
  async (source) => {
    expect(await picker.pickImages(source, 1)).toEqual({ status: 'picked', images: [IMAGE] });
  },
);

it('requests still images with EXIF data, up to selectionLimit', async () => {
  await picker.pickImages('library', 4);

  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: 'images',
      exif: true,
      allowsMultipleSelection: true,
      selectionLimit: 4,
    }),
  );
});

it('opens the library without requesting a permission', async () => {
  await picker.pickImages('library', 1);

  expect(nativePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('returns no images when the user cancels', async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickImages('camera', 1)).toEqual({ status: 'picked', images: [] });
});

it('reports a denied camera permission', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.pickImages('camera', 1)).toEqual({ status: 'denied' });
});

it('reports a storage permission that is denied while the camera launches', async () => {
  nativePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await picker.pickImages('camera', 1)).toEqual({ status: 'denied' });
});

it.each([
  ['a successful pick', PICKER_RESULT, [IMAGE]],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['null', null, []],
])('converts a pending result that is %s', async (_description, pendingResult, expectedImages) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await picker.takePendingImages()).toEqual(expectedImages);
});

it('opens the system settings', async () => {
  await picker.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
