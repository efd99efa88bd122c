import { expect, test } from '@/e2e/support/test';

test('an article note typed offline reaches the user’s other phone', async ({
  household,
  openPhone,
}) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Resources');
  await phone.goOffline();
  await phone.pressButton(/^Diet/);
  await phone.fillField('Note', 'No kale for Clover');
  await phone.goOnline();
  await expect(phone.getText(/^Saved$/)).toBeVisible();

  const otherPhone = await openPhone(household.owner);
  await otherPhone.openTab('Resources');
  await otherPhone.pressButton(/^Diet/);

  await expect(otherPhone.page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'No kale for Clover',
  );
});
