import { chunk, groupBy, orderBy } from 'es-toolkit';

import type { Photo } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';
import { type CalendarDate, groupByDay } from '@/lib/time/calendar';

export const GRID_COLUMN_COUNT = 3;

export interface DatedPhoto {
  photo: LocalRecord<Photo>;
  date: CalendarDate;
}

export type PhotoGridItem =
  /** `date` is any day of the month. */
  | { type: 'month'; key: string; date: CalendarDate; photoCount: number }
  | { type: 'row'; key: string; photos: DatedPhoto[] };

function getTakenAt(photo: Photo): number {
  return Date.parse(photo.takenAt);
}

/** Returns the photos of one rabbit, newest `takenAt` first. */
export function selectRabbitPhotos(
  photos: readonly LocalRecord<Photo>[],
  rabbitId: string,
): LocalRecord<Photo>[] {
  return orderBy(
    photos.filter((photo) => photo.rabbitId === rabbitId),
    [getTakenAt],
    ['desc'],
  );
}

/** Flattens `sortedPhotos` into a heading per month, each followed by that month's rows. */
export function buildPhotoGrid(
  sortedPhotos: readonly LocalRecord<Photo>[],
  timeZone: string,
): PhotoGridItem[] {
  const datedPhotos = groupByDay(sortedPhotos, getTakenAt, timeZone).flatMap(({ date, items }) =>
    items.map((photo) => ({ photo, date })),
  );
  const photosByMonth = groupBy(datedPhotos, ({ date }) => date.slice(0, 'YYYY-MM'.length));
  return Object.entries(photosByMonth).flatMap(([month, monthPhotos]): PhotoGridItem[] => [
    { type: 'month', key: month, date: `${month}-01`, photoCount: monthPhotos.length },
    ...chunk(monthPhotos, GRID_COLUMN_COUNT).map((photos, rowIndex): PhotoGridItem => ({
      type: 'row',
      key: `${month}:${rowIndex}`,
      photos,
    })),
  ]);
}
