import { generateId } from '@/lib/ids';
import { parseCaptureTime } from '@/lib/media/capture-time';
import { importLocalFile } from '@/lib/media/local-files';
import { listEntries, saveEntry } from '@/lib/media/media-storage';
import type { ImportedImage, ImportRequest, ImportResult, MediaContext } from '@/lib/media/types';
import { createUpload } from '@/lib/media/upload-queue';
import type { ImageSource, PickedImage } from '@/lib/services/image-picker-service';

async function storeImage(
  context: MediaContext,
  { householdId, timeZone }: ImportRequest,
  image: PickedImage,
): Promise<ImportedImage> {
  const compressedUri = await context.imageCompressor.compressImage(image.uri);
  const key = generateId();
  // The upload entry exempts the file from cleanup, so it is saved before the file exists.
  await createUpload(context, key, householdId);
  const uri = await importLocalFile(context, key, compressedUri);
  return { key, uri, capturedAt: parseCaptureTime(image.exif, timeZone, context.clock.now()) };
}

// Images are decoded one at a time, because one 48-megapixel bitmap occupies about 190 MB.
async function storeImages(
  context: MediaContext,
  request: ImportRequest,
  pickedImages: readonly PickedImage[],
): Promise<ImportResult> {
  const images: ImportedImage[] = [];
  let failedCount = 0;
  context.store.setState({ isStoringImages: pickedImages.length > 0 });
  for (const pickedImage of pickedImages) {
    try {
      images.push(await storeImage(context, request, pickedImage));
    } catch {
      failedCount += 1;
    }
  }
  context.store.setState({ isStoringImages: false });
  return { status: 'imported', images, failedCount };
}

export async function importImages(
  context: MediaContext,
  request: ImportRequest,
  source: ImageSource,
  selectionLimit: number,
): Promise<ImportResult> {
  await saveEntry(context, 'pickerRequest', 'latest', request.requestId);
  const result = await context.imagePicker.pickImages(source, selectionLimit);
  return result.status === 'denied' ? result : storeImages(context, request, result.images);
}

export async function recoverImages(
  context: MediaContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const [latestRequestId] = await listEntries(context, 'pickerRequest');
  const isLatestRequest = latestRequestId === request.requestId;
  return storeImages(
    context,
    request,
    isLatestRequest ? await context.imagePicker.takePendingImages() : [],
  );
}
