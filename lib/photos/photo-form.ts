import { array, type InferType, number, object, string } from 'yup';

import { LIMITS } from '@/lib/api/generated/limits';
import type { Photo } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import type { ImportedImage } from '@/lib/media/types';
import { toIsoString } from '@/lib/time/calendar';
import { buildOptionalTextSchema, convertEmptyToNull } from '@/lib/validation/text-schemas';

export const MAX_PHOTOS_PER_FORM = 10;

const photoEntrySchema = object({
  /** Generated at import, so that repeating a partly failed save creates no duplicate. */
  photoId: string().required(),
  mediaKey: string().required(),
  caption: buildOptionalTextSchema(LIMITS.PhotoCreate.caption.maxLength),
  takenAt: number().required(),
});

export const photoFormSchema = object({
  entries: array(photoEntrySchema).required().min(1, 'Add at least one photo.'),
});

export type PhotoEntry = InferType<typeof photoEntrySchema>;
export type PhotoFormValues = InferType<typeof photoFormSchema>;

export function createPhotoEntry({ key, capturedAt }: ImportedImage, now: number): PhotoEntry {
  return { photoId: generateId(), mediaKey: key, caption: '', takenAt: capturedAt ?? now };
}

export function toPhotoEntry({ id, key, caption, takenAt }: Photo): PhotoEntry {
  return { photoId: id, mediaKey: key, caption: caption ?? '', takenAt: Date.parse(takenAt) };
}

export function toPhotoFields({
  caption,
  takenAt,
}: PhotoEntry): Pick<Photo, 'caption' | 'takenAt'> {
  return { caption: convertEmptyToNull(caption), takenAt: toIsoString(takenAt) };
}
