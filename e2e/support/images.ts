import { once } from 'es-toolkit';

import { API_URL } from '@/e2e/support/environment';
import type { Phone } from '@/e2e/support/phone';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

async function downloadSeedPhoto() {
  const { apiClient } = await signInSeedUser('viewer');
  const [household] = (await apiClient.getAccount()).households;
  const { photos } = (await apiClient.getSyncPage(household.id, null)).changes;
  const { key } = photos.find(({ caption }) => caption === 'Golden hour');
  const response = await fetch(`${API_URL}/media/${key}`, {
    headers: apiClient.getAuthorizationHeaders(),
  });
  return Buffer.from(await response.arrayBuffer());
}

const getSamplePicture = once(downloadSeedPhoto);

/** Answers the image picker with `image`, which defaults to a picture of a rabbit. */
export async function pickImage(phone: Phone, image?: Buffer, buttonName = 'Library') {
  const buffer = image ?? (await getSamplePicture());
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await fileChooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

export function denyImagePermission(phone: Phone) {
  return phone.page.evaluate(() => localStorage.setItem('dev:imagePermission', 'denied'));
}

export async function openPhotos(phone: Phone) {
  await openRabbit(phone);
  await phone.openTab('Photos');
}

/** Starts on the Photos tab. */
export async function addPhoto(phone: Phone, caption: string, image?: Buffer) {
  await phone.pressButton('Add photo');
  await pickImage(phone, image);
  await phone.fillField('Caption', caption);
  await phone.pressButton('Save');
  await expect(phone.getText('1 photo added')).toBeVisible();
}
