import { buildPhoto, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { buildPhotoGrid, selectRabbitPhotos } from '@/lib/photos/photo-grid';

describe('selectRabbitPhotos', () => {
  it('orders by the instant of takenAt, newest first', () => {
    const earlier = buildPhoto({ takenAt: '2027-01-05T12:00:00+05:00' });
    const later = buildPhoto({ takenAt: '2027-01-05T10:00:00Z' });

    expect(selectRabbitPhotos([earlier, later], RABBIT_ID)).toEqual([later, earlier]);
  });

  it('omits the photos of other rabbits', () => {
    expect(selectRabbitPhotos([buildPhoto({ rabbitId: 'pepper' })], RABBIT_ID)).toEqual([]);
  });
});

describe('buildPhotoGrid', () => {
  it('splits a month into rows of three', () => {
    const photos = Array.from({ length: 4 }, () => buildPhoto());

    const [month, ...rows] = buildPhotoGrid(photos, TIME_ZONE);

    expect(month).toMatchObject({ type: 'month', photoCount: 4 });
    expect(rows.map((row) => row.photos.length)).toEqual([3, 1]);
  });

  it('starts a month at midnight in the household time zone', () => {
    const photos = [
      buildPhoto({ takenAt: '2026-12-31T23:30:00Z' }),
      buildPhoto({ takenAt: '2026-12-31T22:30:00Z' }),
    ];

    const months = buildPhotoGrid(photos, TIME_ZONE).filter(({ type }) => type === 'month');

    expect(months.map(({ date }) => date)).toEqual(['2027-01-01', '2026-12-01']);
  });
});
