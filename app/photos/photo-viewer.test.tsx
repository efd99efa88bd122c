import { screen } from '@testing-library/react-native';

import {
  buildPhoto,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

const NEWER_PHOTO = buildPhoto({
  caption: 'Golden hour',
  takenAt: '2027-01-03T15:20:00Z',
  authorId: OTHER_USER_ID,
});
const OLDER_PHOTO = buildPhoto({ caption: 'Leaf inspector', takenAt: '2026-11-12T15:00:00Z' });

async function renderPhotoViewer({ photos = [NEWER_PHOTO, OLDER_PHOTO], role = 'owner' } = {}) {
  const app = await renderScreen('PhotoViewer', {
    role,
    params: { rabbitId: RABBIT_ID, photoId: NEWER_PHOTO.id },
    records: { rabbits: [buildRabbit()], photos },
  });
  await screen.findByText('Golden hour');
  return app;
}

async function deletePhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

it('shows who added the photo and when it was taken', async () => {
  await renderPhotoViewer();

  expect(await screen.findByText('Added by Sam')).toBeOnTheScreen();
  expect(screen.getByText('Jan 3, 2027, 16:20')).toBeOnTheScreen();
});

it('moves to the next photo', async () => {
  await renderPhotoViewer();

  await pressButton('Next image');

  expect(await screen.findByText('Leaf inspector')).toBeOnTheScreen();
});

it('stays on its photo when a newer one arrives', async () => {
  const app = await renderPhotoViewer();

  app.server.addRecords(HOUSEHOLD_ID, { photos: [buildPhoto()] });
  await waitForSync(app);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it.each([
  ['owner', 'another member', OTHER_USER_ID, 2],
  ['caregiver', 'the user', USER_ID, 2],
  ['caregiver', 'another member', OTHER_USER_ID, 0],
  ['viewer', 'the user', USER_ID, 0],
])(
  'offers edit and delete by role: %s, photo by %s',
  async (role, _author, authorId, expectedButtonCount) => {
    await renderPhotoViewer({ role, photos: [{ ...NEWER_PHOTO, authorId }] });

    expect(screen.queryAllByRole('button', { name: /(Edit|Delete) photo/ })).toHaveLength(
      expectedButtonCount,
    );
  },
);

it('deletes the visible photo after confirmation', async () => {
  const app = await renderPhotoViewer();
  await pressButton('Next image');

  await deletePhoto();
  await waitForSync(app);

  expect(app.server.listRecords(HOUSEHOLD_ID, 'photos')).toMatchObject([{ id: NEWER_PHOTO.id }]);
});

it('shows the neighboring photo after a deletion', async () => {
  await renderPhotoViewer();

  await deletePhoto();

  expect(await screen.findByText('Leaf inspector')).toBeOnTheScreen();
});

it('closes after the last photo is deleted', async () => {
  await renderPhotoViewer({ photos: [NEWER_PHOTO] });

  await deletePhoto();

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
