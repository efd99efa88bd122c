import { DAY_MS } from '@/constants/durations';
import { captureScene } from '@/e2e/support/capture-scene';
import { TestHousehold } from '@/e2e/support/household';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInSeedUser } from '@/e2e/support/users';
import { toIsoString } from '@/lib/time/calendar';

test('sign in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await captureScene(phone.page, 'sign-in');

  await phone.goOffline();
  await phone.pressButton('Sign in');
  await expect(phone.getText('needs a connection')).toBeVisible();
  await captureScene(phone.page, 'sign-in-offline');
});

test('create or join', async ({ openPhone }) => {
  const phone = await openPhone(await registerUser('Jordan'));
  await captureScene(phone.page, 'onboarding');

  await phone.pressButton('Create household');
  await phone.fillField('Invite code', 'abcd-2345');
  await phone.pressButton('Join household');
  await expect(phone.getText('Invite code not valid')).toBeVisible();
  await captureScene(phone.page, 'onboarding-errors');
});

test('household tab and settings', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await phone.waitForSync();
  await phone.openTab('Household');
  await captureScene(phone.page, 'household');

  await phone.pressButton('Units and theme');
  await phone.pressButton('Household settings');
  await phone.pressButton(/^Account/);
  await phone.getButton('Sign out').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'household-settings');

  await phone.pressButton('Leave household');
  await captureScene(phone.page, 'household-last-owner');
  await phone.pressButton('OK');

  await phone.pressButton('Delete account');
  await captureScene(phone.page, 'household-delete-account');
  await phone.pressButton('Cancel');

  await phone.pressButton(/owner@/);
  await captureScene(phone.page, 'household-profile-form');
  await phone.pressButton('Close');

  await phone.pressButton(/Name and time zone/);
  await phone.page.getByRole('searchbox').fill('australia');
  await captureScene(phone.page, 'household-form');
});

test('members and invites with long names', async ({ household, openPhone }) => {
  const accessExpiresAt = toIsoString(Date.now() + 7 * DAY_MS);
  await household.addMember('caregiver', 'Maximiliana Featherstonehaugh', accessExpiresAt);
  await TestHousehold.createHousehold(household.owner, 'The Featherstonehaugh Rabbit Foster Home');
  const phone = await openPhone(household.owner);
  await phone.pressButton(/switch household/);
  await captureScene(phone.page, 'household-switcher');
  await phone.pressButton('Create or join another');
  await captureScene(phone.page, 'household-add');
  await phone.pressButton('Back');

  await phone.openTab('Household');
  await phone.pressButton('Invite');
  await captureScene(phone.page, 'household-invite-form');
  await phone.pressButton('Create');
  await expect(phone.getButton('Share')).toBeVisible();
  await captureScene(phone.page, 'household-invite');

  await phone.pressButton('Back');
  await captureScene(phone.page, 'household-open-invite');
  await phone.pressButton(/^Maximiliana/);
  await captureScene(phone.page, 'household-member-form');
});

test('sync status', async ({ household, openPhone }) => {
  await household.addRabbit();
  const sam = await household.addMember('caregiver');
  const phone = await openPhone(sam);
  await phone.pressButton('Sync status: Synced');
  await captureScene(phone.page, 'sync-synced');
  await phone.pressButton('Back');

  await phone.goOffline();
  await phone.pressButton('Log hay');
  await phone.pressButton(/^Save/);
  await phone.pressButton('Sync status: 1 pending');
  await captureScene(phone.page, 'sync-pending');

  await household.owner.apiClient.updateMember(household.id, sam.userId, { role: 'viewer' });
  await phone.goOnline();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScene(phone.page, 'sync-not-saved');
});
