import type { Phone } from '@/e2e/support/phone';
import { getTestTime } from '@/e2e/support/reminders';
import { expect, test } from '@/e2e/support/test';
import { generateEmail, PASSWORD } from '@/e2e/support/users';

async function registerThroughSignInPage(phone: Phone, displayName: string) {
  const popupEvent = phone.page.waitForEvent('popup');
  await phone.pressButton('Sign in');
  const popup = await popupEvent;
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await popup.getByLabel('Your name').fill(displayName);
  await popup.getByLabel('Email').fill(generateEmail());
  await popup.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await popup.getByRole('button', { name: 'Create account' }).click();
}

test('two new members share a log and a reminder', async ({ openPhone }) => {
  test.slow();
  const alex = await openPhone(null, { now: getTestTime('09:30') });
  const sam = await openPhone(null, { now: getTestTime('09:30') });

  await test.step('Alex creates Burrow and adds Clover', async () => {
    await registerThroughSignInPage(alex, 'Alex');
    await alex.fillField('Household name', 'Burrow');
    await alex.pressButton('Create household');
    await alex.pressButton(/^Add.* rabbit/);
    await alex.fillField('Name', 'Clover');
    await alex.pressButton('Save');
  });

  await test.step('Sam joins as a caregiver', async () => {
    await alex.openTab('Household');
    await alex.pressButton('Invite');
    await alex.pressButton('Create');
    await expect(alex.getButton('Share')).toBeVisible();
    const code = await alex.getText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/).innerText();
    await alex.pressButton('Back');
    await alex.openTab('Today');
    await registerThroughSignInPage(sam, 'Sam');
    await sam.fillField('Invite code', code);
    await sam.pressButton('Join household');
    await sam.waitForSync();
  });

  await test.step('Sam logs hay offline, and Alex sees it after the reconnect', async () => {
    await sam.goOffline();
    await sam.pressButton('Log hay');
    await sam.pressButton(/^Save/);
    await expect(sam.getButton('Sync status: 1 pending')).toBeVisible();
    await sam.goOnline();
    await expect(alex.getText(/Hay (just now|1 min ago)/)).toBeVisible();
  });

  await test.step('Sam completes the daily reminder that Alex adds', async () => {
    await alex.pressButton(/^Add (a )?reminder/);
    await alex.fillField('Title', 'Breakfast');
    await alex.chooseOption('Meal');
    await alex.pressButton('Save');
    await sam.pressButton(/^Complete Breakfast/);
    await expect(alex.getText(/Done .* by Sam/)).toBeVisible();
  });
});
