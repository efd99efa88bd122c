import { range } from 'es-toolkit';

import { BREED_SUGGESTIONS } from '@/constants/rabbit-suggestions';
import { captureScene } from '@/e2e/support/capture-scene';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';

const LONG_NAME = 'Sir Bartholomew Fluffington II';

test('rabbits of the seeded household', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await phone.waitForSync();
  await phone.openTab('Rabbits');
  await captureScene(phone.page, 'rabbits');
  await openRabbit(phone);
  await captureScene(phone.page, 'rabbit-logs');
  await phone.pressButton('About Clover');
  await captureScene(phone.page, 'rabbit-profile');
  await phone.pressButton('Close');
  await phone.pressButton('Edit Clover');
  await captureScene(phone.page, 'rabbit-form-edit');
  await phone.getButton(/^Delete/).scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'rabbit-form-removal');
  await phone.pressButton(/^Delete/);
  await captureScene(phone.page, 'rabbit-delete');
});

test('first rabbit', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Rabbits');
  await expect(phone.getButton('Add rabbit')).toBeVisible();
  await captureScene(phone.page, 'rabbits-empty');
  await phone.pressButton('Add rabbit');
  await phone.pressButton('Save');
  await captureScene(phone.page, 'rabbit-form-invalid');
  await phone.pressButton(/^Birth date/);
  await captureScene(phone.page, 'date-picker');
});

test('archived rabbit', async ({ household, openPhone }) => {
  await household.addRecord('rabbits', { name: 'Hazel', breed: 'Dutch', archived: true });
  const phone = await openPhone(household.owner);
  await phone.openTab('Rabbits');
  await phone.pressButton('Archived (1)');
  await captureScene(phone.page, 'rabbits-archived');
  await phone.pressButton(/^Hazel/);
  await captureScene(phone.page, 'rabbit-archived');
});

test('twenty rabbits and a long name', async ({ household, openPhone }) => {
  await household.addRecord('rabbits', {
    name: LONG_NAME,
    breed: 'American Fuzzy Lop',
    sex: 'male',
    birthDate: '2021-05-04',
  });
  for (const index of range(2, 21)) {
    await household.addRecord('rabbits', {
      name: `Foster ${index}`,
      breed: BREED_SUGGESTIONS[index],
    });
  }
  const phone = await openPhone(household.owner);
  await phone.pressButton('Log hay');
  await captureScene(phone.page, 'quick-log-twenty-rabbits');
  await phone.pressButton('Close');
  await phone.openTab('Rabbits');
  await captureScene(phone.page, 'rabbits-twenty');
  await openRabbit(phone, LONG_NAME);
  await captureScene(phone.page, 'rabbit-long-name');
});
