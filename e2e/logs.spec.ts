import { range } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';

const BACKDROP_POINT = { x: 200, y: 20 };

function buildHayLog(rabbitId: string, at = Date.now()) {
  return { rabbitId, type: 'hay', at: new Date(at).toISOString(), data: { level: 'refilled' } };
}

test('acceptance 3: a weight of 50 g is blocked with a range message', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await phone.pressButton('Log weight');
  await phone.fillField('Weight', '50');

  await phone.pressButton('Save for Clover');

  await expect(phone.getText('Enter a weight between 100 g and 12,000 g.')).toBeVisible();
  const { changes } = await household.owner.apiClient.getSyncPage(household.id, null);
  expect(changes.logs).toEqual([]);
});

test('acceptance 7: a caregiver cannot delete a log written by the owner', async ({
  household,
  openPhone,
}) => {
  const rabbit = await household.addRabbit();
  const log = await household.addRecord('logs', buildHayLog(rabbit.id));
  const caregiver = await household.addMember('caregiver');
  const phone = await openPhone(caregiver);

  await openRabbit(phone);

  await expect(phone.getText('Refilled')).toBeVisible();
  await expect(phone.getButton(/Refilled|Delete/)).toHaveCount(0);
  await expect(
    caregiver.apiClient.deleteRecord(household.id, 'logs', log.id),
  ).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});

test('acceptance 10: a hay log added offline is pending, then reaches another member', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  const ownerPhone = await openPhone(household.owner);
  await openRabbit(ownerPhone);
  const caregiverPhone = await openPhone(await household.addMember('caregiver'));
  await caregiverPhone.waitForSync();

  await caregiverPhone.goOffline();
  await caregiverPhone.pressButton('Log hay');
  await caregiverPhone.pressButton('Save for Clover');
  await openRabbit(caregiverPhone);
  await expect(caregiverPhone.getText('Pending')).toBeVisible();
  await caregiverPhone.goOnline();

  await expect(caregiverPhone.getText('Pending')).toBeHidden();
  await expect(ownerPhone.getText(/^Hay · .* · Sam$/)).toBeVisible();
});

test('closing the sheet asks before discarding typed text', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await phone.pressButton('Log hay');
  await phone.fillField('Notes', 'New bale');

  await phone.page.mouse.click(BACKDROP_POINT.x, BACKDROP_POINT.y);
  await phone.pressButton('Keep editing');

  await expect(phone.page.getByRole('textbox', { name: 'Notes' })).toHaveValue('New bale');
});

test('a double tap on Save creates one log', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openRabbit(phone);
  await phone.pressButton('Add log');

  await phone.getButton('Save for Clover').dblclick();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText(/^Feeding · /)).toHaveCount(1);
});

test('an edited log shows its new value in the list', async ({ household, openPhone }) => {
  await household.addRecord('logs', buildHayLog((await household.addRabbit()).id));
  const phone = await openPhone(household.owner);
  await openRabbit(phone);
  await phone.pressButton(/^Refilled/);
  await phone.pressButton('Edit');

  await phone.chooseOption('Low');
  await phone.pressButton('Save');

  await expect(phone.getButton(/^Low/)).toBeVisible();
});

test('scrolling loads logs beyond the first page', async ({ household, openPhone }) => {
  const rabbit = await household.addRabbit();
  for (const index of range(60)) {
    await household.addRecord('logs', {
      ...buildHayLog(rabbit.id, Date.now() - index * HOUR_MS),
      notes: `Entry ${index}`,
    });
  }
  const phone = await openPhone(household.owner);
  await openRabbit(phone);
  await phone.getText('Entry 0').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('Entry 59')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
