import { DateTime } from 'luxon';

import type { PickedImage } from '@/lib/services/image-picker-service';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}/;

/**
 * Returns the instant of `DateTimeOriginal`, or null when it is absent, malformed or outside the
 * range from 1970 to `now`. `timeZone` applies when the camera recorded no UTC offset.
 */
export function parseCaptureTime(
  exif: PickedImage['exif'],
  timeZone: string,
  now: number,
): number | null {
  const match = EXIF_DATE_TIME_PATTERN.exec(String(exif?.DateTimeOriginal));
  if (!match) return null;

  const [, year, month, day, time] = match;
  const offset = UTC_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  const isoDateTime = `${year}-${month}-${day}T${time}${offset}`;
  const capturedAt = DateTime.fromISO(isoDateTime, { zone: timeZone }).toMillis();
  return capturedAt > 0 && capturedAt <= now ? capturedAt : null;
}
