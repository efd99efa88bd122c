import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { parseCaptureTime } from '@/lib/media/capture-time';

it.each([
  [{ DateTimeOriginal: '2026:12:24 18:30:05' }, '2026-12-24T17:30:05Z'],
  [{ DateTimeOriginal: '2026:12:24 18:30:05\0' }, '2026-12-24T17:30:05Z'],
  [
    { DateTimeOriginal: '2026:12:24 18:30:05', OffsetTimeOriginal: '-10:00' },
    '2026-12-25T04:30:05Z',
  ],
  [
    { DateTimeOriginal: '2026:12:24 18:30:05', OffsetTimeOriginal: '   :  ' },
    '2026-12-24T17:30:05Z',
  ],
])('parses %j as %s', (exif, expectedInstant) => {
  expect(parseCaptureTime(exif, 'Europe/Berlin', DEFAULT_NOW)).toBe(Date.parse(expectedInstant));
});

it.each([
  null,
  {},
  { DateTimeOriginal: '0000:00:00 00:00:00' },
  { DateTimeOriginal: '    :  :     :  :  ' },
  { DateTimeOriginal: '1904:01:01 00:00:00' },
  { DateTimeOriginal: '2031:01:01 00:00:00' },
])('returns null for %j', (exif) => {
  expect(parseCaptureTime(exif, 'Europe/Berlin', DEFAULT_NOW)).toBeNull();
});
