import { DateTime } from 'luxon';

import { captureScene } from '@/e2e/support/capture-scene';
import { TIME_ZONE } from '@/e2e/support/environment';
import { denyImagePermission } from '@/e2e/support/images';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

test('milestone timeline', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await openRabbit(phone);
  await phone.openTab('Milestones');
  await expect(phone.page.locator('img:visible')).toHaveCount(1);
  await captureScene(phone.page, 'milestones');
  await phone.pressButton('View photo of Third birthday');
  await expect(phone.page.getByRole('dialog').locator('img')).toBeVisible();
  await captureScene(phone.page, 'milestone-photo');
  await phone.pressButton('Close');
  await phone.pressButton('Edit Third birthday');
  await phone.getButton('Delete milestone').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'milestone-form-edit');
});

test('first milestone', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openRabbit(phone);
  await phone.openTab('Milestones');
  await captureScene(phone.page, 'milestones-empty');
  await phone.pressButton('Add milestone');
  await captureScene(phone.page, 'milestone-form');
  await denyImagePermission(phone);
  await phone.pressButton('Camera');
  await phone.pressButton('Save');
  await captureScene(phone.page, 'milestone-form-invalid');
  await phone.goOffline();
  await phone.fillField('Title', 'First time jumping onto the sofa without any help from us');
  await phone.pressButton('Save');
  await expect(phone.getText('Pending')).toBeVisible();
  await captureScene(phone.page, 'milestones-pending');
});

test('anniversaries', async ({ household, openPhone }) => {
  const date = DateTime.now().setZone(TIME_ZONE).minus({ years: 4 }).toISODate();
  await household.addRecord('rabbits', { name: 'Clover', birthDate: date });
  const { id: rabbitId } = await household.addRabbit('Sir Bartholomew Fluffington II');
  await household.addRecord('milestones', {
    rabbitId,
    date,
    title: 'Came home',
    category: 'gotchaDay',
  });
  const phone = await openPhone(household.owner);
  await expect(phone.getText('Clover turns 4 today')).toBeVisible();
  await captureScene(phone.page, 'today-anniversaries');
});
