import { DAY_MS } from '@/constants/durations';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';
import { toIsoString } from '@/lib/time/calendar';

test('acceptance 8: a used invite code is not valid', async ({ household, openPhone }) => {
  const { code } = await household.createInvite('caregiver');
  await (await registerUser('Sam')).apiClient.joinHousehold(code);
  const phone = await openPhone(await registerUser('Robin'));

  await phone.fillField('Invite code', code);
  await phone.pressButton('Join household');

  await expect(phone.getText('Invite code not valid')).toBeVisible();
});

test('acceptance 11: the last owner cannot leave', async ({ household, openPhone }) => {
  await household.addMember('caregiver');
  const phone = await openPhone(household.owner);
  await phone.waitForSync();
  await phone.openTab('Household');
  await phone.pressButton('Household settings');

  await phone.pressButton('Leave household');

  await expect(phone.getText('Make another member an owner first')).toBeVisible();
});

test('an invite link opens Join with the code filled in', async ({ household, openPhone }) => {
  const { code } = await household.createInvite('caregiver');
  const phone = await openPhone(await registerUser('Sam'), { path: `/join?code=${code}` });

  await phone.pressButton('Join household');

  await expect(phone.getButton('Burrow, switch household')).toBeVisible();
});

test('a removed member loses the household while the app is open', async ({
  household,
  openPhone,
}) => {
  const samPhone = await openPhone(await household.addMember('caregiver'));
  const ownerPhone = await openPhone(household.owner);
  await ownerPhone.openTab('Household');
  await ownerPhone.pressButton(/^Sam/);

  await ownerPhone.pressButton('Remove from household');
  await ownerPhone.pressButton('Remove');

  await expect(samPhone.getText('Start a household')).toBeVisible();
});

test('a sitter loses the household at the end date while offline', async ({
  household,
  openPhone,
}) => {
  const sitter = await household.addMember('caregiver', 'Sam', toIsoString(Date.now() + DAY_MS));
  const phone = await openPhone(sitter, { now: Date.now() });
  await phone.waitForSync();
  await phone.goOffline();

  await phone.page.clock.fastForward(2 * DAY_MS);

  await expect(phone.getText('Start a household')).toBeVisible();
});

test('an owner exports the household as a ZIP', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Household');
  await phone.pressButton('Household settings');
  const download = phone.page.waitForEvent('download');

  await phone.pressButton(/Export everything/);

  expect((await download).suggestedFilename()).toBe('Burrow export.zip');
});

test('signing out revokes the session', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Household');
  await phone.pressButton(/^Account/);

  await phone.pressButton('Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect
    .poll(() => household.owner.apiClient.getAccount().catch(({ status }) => status))
    .toBe(401);
});
