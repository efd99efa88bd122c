import { API_URL } from '@/e2e/support/environment';
import { addPhoto, openPhotos } from '@/e2e/support/images';
import type { Phone } from '@/e2e/support/phone';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

const SAMPLE_PICTURE_WIDTH = 1200;
const THUMBNAIL_WIDTH = 400;

function getTileImage(phone: Phone) {
  return phone.getButton(/^Golden hour/).locator('img');
}

async function dragAcrossViewer({ page }: Phone, distanceX: number, distanceY: number) {
  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(350 + distanceX, 420 + distanceY, { steps: 20 });
  await page.mouse.up();
}

test('a photo added offline survives a restart and reaches another member', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  const phone = await openPhone(await household.addMember('caregiver'));
  await openPhotos(phone);
  await phone.goOffline();

  await addPhoto(phone, 'Golden hour');
  await phone.restartApp();
  await openPhotos(phone);

  await expect(phone.getText('Pending')).toBeVisible();
  await expect(getTileImage(phone)).toHaveJSProperty('naturalWidth', SAMPLE_PICTURE_WIDTH);

  const ownerPhone = await openPhone(household.owner);
  await openPhotos(ownerPhone);
  await phone.goOnline();

  await expect(phone.getText('Pending')).toBeHidden();
  await expect(getTileImage(ownerPhone)).toHaveJSProperty('naturalWidth', THUMBNAIL_WIDTH);
});

test('a large photo is compressed to 2000 px', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  const dataUri = await phone.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 }).toDataURL(
      'image/jpeg',
    ),
  );
  await openPhotos(phone);

  await addPhoto(phone, 'Golden hour', Buffer.from(dataUri.split(',')[1], 'base64'));

  await expect(getTileImage(phone)).toHaveJSProperty('naturalWidth', 2000);
});

test('a refused upload succeeds on Retry', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await phone.page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 413 }), {
    times: 1,
  });
  await openPhotos(phone);
  await addPhoto(phone, 'Golden hour');
  await expect(phone.getText('1 image not uploaded')).toBeVisible();

  const response = phone.page.waitForResponse(`${API_URL}/media`);
  await phone.pressButton('Retry');

  expect((await response).status()).toBe(201);
});

test('the full view pages on a swipe and closes on a downward drag', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('viewer'));
  await openPhotos(phone);
  await phone.pressButton(/^Back on the lawn/);
  await expect(phone.getText('1 of 6')).toBeVisible();

  await dragAcrossViewer(phone, -320, 0);
  await expect(phone.getText('Late patrol')).toBeVisible();

  await dragAcrossViewer(phone, 0, 300);
  await expect(phone.getButton('Next image')).toBeHidden();
  await expect(phone.getButton(/^Back on the lawn/)).toBeVisible();
});
