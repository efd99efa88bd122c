import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';

import type {
  ImagePickerService,
  PickedImage,
  PickResult,
} from '@/lib/services/image-picker-service';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

function toPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
}

// On Android 9 and older, launchCameraAsync requests the storage permission itself.
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function pickFromCamera(): Promise<PickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    const result = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    return { status: 'picked', images: toPickedImages(result) };
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

// The system photo picker runs outside the app and requires no permission on either platform.
async function pickFromLibrary(selectionLimit: number): Promise<PickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: selectionLimit > 1,
    selectionLimit,
  });
  return { status: 'picked', images: toPickedImages(result).slice(0, selectionLimit) };
}

export function createDeviceImagePickerService(): ImagePickerService {
  return {
    pickImages: (source, selectionLimit) =>
      source === 'camera' ? pickFromCamera() : pickFromLibrary(selectionLimit),

    async takePendingImages() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedImages(result) : [];
    },

    openSettings: () => Linking.openSettings(),
  };
}
