import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import {
  type ImageCompressionService,
  MAX_IMAGE_EDGE_PX,
} from '@/lib/services/image-compression-service';

const JPEG_QUALITY = 0.85;

// The picker's dimensions can be 0 or precede EXIF rotation, so the decoded image is measured.
async function limitLongEdge(context: ImageManipulatorContext): Promise<void> {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_IMAGE_EDGE_PX } : { height: MAX_IMAGE_EDGE_PX });
  }
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

export function createDeviceImageCompressionService(): ImageCompressionService {
  return {
    async compressImage(sourceUri) {
      const context = ImageManipulator.manipulate(sourceUri);
      try {
        await limitLongEdge(context);
        return await saveJpeg(context);
      } finally {
        context.release();
      }
    },
  };
}
