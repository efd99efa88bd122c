import { LOG_TYPE_DETAILS, LOG_TYPES } from '@/constants/log-types';
import { captureScene } from '@/e2e/support/capture-scene';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

test('quick log sheet of every type', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('caregiver'));
  await phone.waitForSync();
  await phone.pressButton('Log feeding');
  for (const type of LOG_TYPES) {
    await phone.openTab(LOG_TYPE_DETAILS[type].label);
    await captureScene(phone.page, `quick-log-${type}`);
  }
});

test('invalid, pending and edited log', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openRabbit(phone);
  await phone.pressButton('Add log');
  await phone.openTab('Weight');
  await phone.fillField('Weight', '1.75');
  await phone.pressButton('Save for Clover');
  await captureScene(phone.page, 'quick-log-invalid');
  await phone.pressButton('Close');
  await captureScene(phone.page, 'quick-log-discard');
  await phone.pressButton('Keep editing');
  await phone.fillField('Weight', '1750');
  await phone.goOffline();
  await phone.pressButton('Save for Clover');
  await expect(phone.getText('Pending')).toBeVisible();
  await captureScene(phone.page, 'log-pending');
  await phone.pressButton(/^1,750 g/);
  await captureScene(phone.page, 'log-actions');
  await phone.pressButton('Edit');
  await captureScene(phone.page, 'log-edit');
  await phone.pressButton(/^Time/);
  await captureScene(phone.page, 'time-picker');
});
