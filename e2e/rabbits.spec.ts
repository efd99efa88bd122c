import { openRabbit } from '@/e2e/support/rabbits';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

test('acceptance 1: a new account creates Burrow and adds Clover', async ({ openPhone }) => {
  const phone = await openPhone(await registerUser('Alex'));
  await phone.fillField('Household name', 'Burrow');
  await phone.pressButton('Create household');

  await phone.pressButton('Add rabbit');
  await phone.fillField('Name', 'Clover');
  await phone.pressButton('Save');

  await expect(phone.getText(/Add a reminder/)).toBeVisible();
  await phone.openTab('Rabbits');
  await expect(phone.getButton(/^Clover/)).toBeVisible();
});

test('deleting a rabbit removes its history on the server and on another phone', async ({
  household,
  openPhone,
}) => {
  const { id: rabbitId } = await household.addRabbit();
  await household.addRecord('logs', {
    rabbitId,
    type: 'hay',
    at: new Date().toISOString(),
    data: { level: 'low' },
  });
  const viewerPhone = await openPhone(await household.addMember('viewer'));
  await openRabbit(viewerPhone);
  const ownerPhone = await openPhone(household.owner);
  await openRabbit(ownerPhone);

  await ownerPhone.pressButton('Edit Clover');
  await ownerPhone.pressButton(/^Delete/);
  await ownerPhone.fillField('Type “Clover” to confirm', 'Clover');
  await ownerPhone.pressButton('Delete');

  await expect(ownerPhone.getText('No rabbits yet. Add your first rabbit.')).toBeVisible();
  await expect(viewerPhone.getText('No longer here')).toBeVisible();
  const { changes } = await household.owner.apiClient.getSyncPage(household.id, null);
  expect(changes).toMatchObject({ rabbits: [], logs: [] });
});

test('saving an invalid form scrolls to the first error', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.page.setViewportSize({ width: 320, height: 480 });
  await phone.pressButton('Add rabbit');
  await phone.fillField('Notes', 'Loves basil');

  await phone.pressButton('Save');

  await expect(phone.getText('Enter your rabbit’s name.')).toBeInViewport();
});
