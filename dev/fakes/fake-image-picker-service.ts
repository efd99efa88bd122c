import type {
  ImagePickerService,
  ImageSource,
  PickedImage,
  PickResult,
} from '@/lib/services/image-picker-service';

export class FakeImagePickerService implements ImagePickerService {
  /** What the user picks. An empty list cancels the picker. */
  images: PickedImage[] = [{ uri: 'file:///cache/picked.heic', exif: null }];
  /** The result of a pick that Android interrupted. */
  pendingImages: PickedImage[] = [];
  isPermissionDenied = false;
  openSettingsCount = 0;

  async pickImages(source: ImageSource, selectionLimit: number): Promise<PickResult> {
    if (this.isPermissionDenied) return { status: 'denied' };
    const imageCount = source === 'camera' ? 1 : selectionLimit;
    return { status: 'picked', images: this.images.slice(0, imageCount) };
  }

  async takePendingImages(): Promise<PickedImage[]> {
    return this.pendingImages.splice(0);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
