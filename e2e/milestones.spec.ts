import { pickImage } from '@/e2e/support/images';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';

test('a caregiver adds a milestone with a photo, and the owner deletes it', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  const caregiverPhone = await openPhone(await household.addMember('caregiver'));
  const ownerPhone = await openPhone(household.owner);
  for (const phone of [caregiverPhone, ownerPhone]) {
    await openRabbit(phone);
    await phone.openTab('Milestones');
  }

  await caregiverPhone.pressButton('Add milestone');
  await caregiverPhone.chooseOption('Gotcha day');
  await pickImage(caregiverPhone);
  await expect(caregiverPhone.getButton('Remove photo')).toBeVisible();
  await caregiverPhone.pressButton('Save');

  await expect(ownerPhone.getText('Added by Sam')).toBeVisible();
  await expect(ownerPhone.getButton('View photo of Came home').locator('img')).toBeVisible();

  await ownerPhone.pressButton('Edit Came home');
  await ownerPhone.pressButton('Delete milestone');
  await ownerPhone.pressButton('Delete');

  await expect(caregiverPhone.getText('No milestones yet')).toBeVisible();
});
