export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** A temporary file in the source's own format and size. */
  uri: string;
  exif: Record<string, unknown> | null;
}

export type PickResult =
  /** `images` is empty when the user canceled. */
  { status: 'picked'; images: PickedImage[] } | { status: 'denied' };

export interface ImagePickerService {
  /** Requests the permission that `source` needs, then opens it. The camera returns one image. */
  pickImages(source: ImageSource, selectionLimit: number): Promise<PickResult>;
  /** Returns, once, the result of a pick during which Android destroyed the app's activity. */
  takePendingImages(): Promise<PickedImage[]>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
