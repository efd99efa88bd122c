import { randomUUID } from 'node:crypto';

import { captureScene } from '@/e2e/support/capture-scene';
import { API_URL } from '@/e2e/support/environment';
import { addPhoto, denyImagePermission, openPhotos, pickImage } from '@/e2e/support/images';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

const LONG_CAPTION =
  'She finally sat still for a whole second, right after stealing the last of the basil from the windowsill';

test('photo history', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await openPhotos(phone);
  await expect(phone.page.locator('img:visible')).toHaveCount(6);
  await captureScene(phone.page, 'photos');
  await phone.pressButton(/^Golden hour/);
  await expect(phone.page.locator('img:visible')).toHaveCount(3);
  await captureScene(phone.page, 'photo-viewer');
  await phone.pressButton('Delete photo');
  await captureScene(phone.page, 'photo-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton('Edit photo');
  await expect(phone.page.locator('img:visible')).toHaveCount(1);
  await captureScene(phone.page, 'photo-form-edit');
});

test('first photo', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openPhotos(phone);
  await captureScene(phone.page, 'photos-empty');
  await phone.pressButton('Add photo');
  await phone.pressButton('Save');
  await captureScene(phone.page, 'photo-form-invalid');
  await denyImagePermission(phone);
  await phone.pressButton('Camera');
  await captureScene(phone.page, 'photo-form-denied');
  await phone.pressButton('Open Settings');
  await pickImage(phone, Buffer.from('not an image'));
  await expect(phone.getText('A photo could not be added')).toBeVisible();
  await captureScene(phone.page, 'photo-form-unreadable');
  await pickImage(phone);
  await phone.fillField('Caption', 'Golden hour');
  await captureScene(phone.page, 'photo-form');
});

test('photo upload states', async ({ household, openPhone }) => {
  const { id: rabbitId, createdAt } = await household.addRabbit();
  await household.addRecord('photos', { rabbitId, key: randomUUID(), takenAt: createdAt });
  const phone = await openPhone(household.owner);
  await openPhotos(phone);
  await phone.page.route(`${API_URL}/media`, () => {});
  await phone.page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 413 }), {
    times: 1,
  });
  await addPhoto(phone, LONG_CAPTION);
  await addPhoto(phone, 'Golden hour');
  await expect(phone.getText(/^\d+%$/)).toBeVisible();
  await captureScene(phone.page, 'photos-uploading');
  await phone.goOffline();
  await addPhoto(phone, 'Late patrol');
  await captureScene(phone.page, 'photos-offline');
  await phone.pressButton(/^She finally/);
  await captureScene(phone.page, 'photo-viewer-failed');
  await phone.pressButton('Next image');
  await captureScene(phone.page, 'photo-viewer-offline');
});

test('photos of a viewer', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(await household.addMember('viewer'));
  await openPhotos(phone);
  await captureScene(phone.page, 'photos-read-only');
});
