import type { ImageCompressionService } from '@/lib/services/image-compression-service';

export const UNREADABLE_IMAGE_URI = 'file:///cache/unreadable.heic';

export class FakeImageCompressionService implements ImageCompressionService {
  async compressImage(sourceUri: string): Promise<string> {
    if (sourceUri === UNREADABLE_IMAGE_URI) throw new Error(`Cannot decode sourceUri ${sourceUri}`);
    return `${sourceUri}.jpg`;
  }
}
