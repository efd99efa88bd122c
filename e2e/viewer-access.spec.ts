import { addCloverWithRecords } from '@/e2e/support/care-records';
import type { Phone } from '@/e2e/support/phone';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

const WRITE_CONTROL_NAME =
  /^(Add|Archive|Complete|Delete|Edit|Invite|Log|New|Pause|Remove|Resolve|Save|Set|Skip|Snooze|Undo)\b/;

async function expectReadOnlyContent(phone: Phone, text: string | RegExp) {
  await expect(phone.getText(text).first()).toBeVisible();
  await expect(phone.getButton(WRITE_CONTROL_NAME)).toHaveCount(0);
}

test('acceptance 6: a viewer sees all data and no add or edit control', async ({
  household,
  openPhone,
}) => {
  await addCloverWithRecords(household);
  const { code } = await household.createInvite('viewer');
  const phone = await openPhone(await registerUser('Robin'));

  await phone.fillField('Invite code', code);
  await phone.pressButton('Join household');

  await expectReadOnlyContent(phone, 'Evening greens');
  await phone.openTab('Household');
  await expectReadOnlyContent(phone, 'Meadow Lane Vets');
  await phone.openTab('Rabbits');
  await expectReadOnlyContent(phone, '1,750');

  await phone.pressButton(/^Clover/);
  await expectReadOnlyContent(phone, /^Weight · .* · Alex$/);
  await expect(phone.getButton(/1,750/)).toHaveCount(0);
  await phone.openTab('Trends');
  await expectReadOnlyContent(phone, 'Logs per day');

  await phone.openTab('Reminders');
  await expectReadOnlyContent(phone, 'Evening greens');
  await phone.pressButton(/^Evening greens/);
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await expectReadOnlyContent(phone, /Daily at/);
  await phone.pressButton('Back');

  await phone.openTab('Vet');
  await expectReadOnlyContent(phone, 'Molar spurs');
  await phone.pressButton(/^Dental check/);
  await expectReadOnlyContent(phone, 'Twice daily');
  await phone.pressButton('Back');

  await phone.openTab('Milestones');
  await expectReadOnlyContent(phone, 'First binky');

  await phone.openTab('Photos');
  await expectReadOnlyContent(phone, 'Moonlit');
  await phone.pressButton(/^Moonlit/);
  await expectReadOnlyContent(phone, 'Added by Alex');
});
