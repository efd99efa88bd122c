import { screen } from '@testing-library/react-native';

import { UNREADABLE_IMAGE_URI } from '@/dev/fakes/fake-image-compression-service';
import { buildPhoto, buildRabbit, HOUSEHOLD_ID, RABBIT_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { IMPORT_REQUEST } from '@/dev/testing/media-device';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

const PICKED_IMAGE = { uri: 'file:///cache/clover.heic', exif: null };

function renderPhotoForm({ photo, ...options } = {}) {
  return renderScreen('PhotoForm', {
    params: { rabbitId: RABBIT_ID, photoId: photo?.id },
    records: { rabbits: [buildRabbit()], photos: photo ? [photo] : [] },
    ...options,
  });
}

async function pickImages(app, images) {
  app.fakes.imagePicker.images = images;
  await pressButton('Library');
  await screen.findByRole('img', { name: 'Photo 1' });
}

async function savePhotos(app) {
  await pressButton('Save');
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'photos');
}

it('saves a photo with its trimmed caption', async () => {
  const app = await renderPhotoForm();
  await pickImages(app, [PICKED_IMAGE]);

  await fillField('Caption', ' Golden hour ');

  expect(await savePhotos(app)).toMatchObject([{ rabbitId: RABBIT_ID, caption: 'Golden hour' }]);
});

it.each([
  ['the capture time', { DateTimeOriginal: '2026:12:24 18:30:05' }, '2026-12-24T17:30:05.000Z'],
  ['the current time without EXIF data', null, '2027-01-09T08:41:00.000Z'],
])('sets takenAt to %s', async (_description, exif, expectedTakenAt) => {
  const app = await renderPhotoForm();

  await pickImages(app, [{ ...PICKED_IMAGE, exif }]);

  expect(await savePhotos(app)).toMatchObject([{ takenAt: expectedTakenAt }]);
});

it('saves every picked photo that was not removed', async () => {
  const app = await renderPhotoForm();
  await pickImages(app, Array(3).fill(PICKED_IMAGE));

  await pressButton('Remove photo 2');

  expect(await savePhotos(app)).toHaveLength(2);
});

it('asks for a photo when saving without one', async () => {
  await renderPhotoForm();

  await pressButton('Save');

  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
});

it('asks before discarding a picked photo', async () => {
  await pickImages(await renderPhotoForm(), [PICKED_IMAGE]);

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it.each([
  ['Camera', 'Camera access is off'],
  ['Library', 'Photo access is off'],
])('links to the settings when %s access is denied', async (buttonName, expectedTitle) => {
  const { fakes } = await renderPhotoForm();
  fakes.imagePicker.isPermissionDenied = true;

  await pressButton(buttonName);
  await pressButton('Open Settings');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(fakes.imagePicker.openSettingsCount).toBe(1);
});

it('reports an unreadable image in a selection', async () => {
  await pickImages(await renderPhotoForm(), [
    { uri: UNREADABLE_IMAGE_URI, exif: null },
    PICKED_IMAGE,
  ]);

  expect(await screen.findByText('A photo could not be added')).toBeOnTheScreen();
});

it('restores the photo that was taken while Android stopped the app', async () => {
  await renderPhotoForm({
    async beforeRender({ fakes, services }) {
      await services.media.importImages(
        { ...IMPORT_REQUEST, requestId: `photos:${RABBIT_ID}` },
        'camera',
        1,
      );
      fakes.imagePicker.pendingImages = [PICKED_IMAGE];
    },
  });

  expect(await screen.findByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('edits the caption and keeps takenAt', async () => {
  const photo = buildPhoto({ caption: 'Nap', takenAt: '2026-12-24T17:30:05Z' });
  const app = await renderPhotoForm({ photo });

  await fillField('Caption', 'Long nap');

  expect(await savePhotos(app)).toMatchObject([{ caption: 'Long nap', takenAt: photo.takenAt }]);
});

it('says so when the photo to edit was deleted', async () => {
  await renderPhotoForm({ params: { rabbitId: RABBIT_ID, photoId: 'deleted' } });

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
