import { createDeviceImagePickerService } from '@/lib/services/device/image-picker-service';
import type { ImagePickerService } from '@/lib/services/image-picker-service';

/** Set this localStorage key to `denied` to preview the permission-denied state. */
const PERMISSION_STORAGE_KEY = 'dev:imagePermission';

/** expo-image-picker opens a file input in a browser, which has no permission or settings page. */
export function createBrowserImagePickerService(): ImagePickerService {
  const picker = createDeviceImagePickerService();
  return {
    ...picker,
    pickImages: async (source, selectionLimit) =>
      localStorage.getItem(PERMISSION_STORAGE_KEY) === 'denied'
        ? { status: 'denied' }
        : picker.pickImages(source, selectionLimit),
    openSettings: async () => localStorage.removeItem(PERMISSION_STORAGE_KEY),
  };
}
