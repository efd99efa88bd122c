import { addCloverWithRecords, REGULAR_VET } from '@/e2e/support/care-records';
import type { Phone } from '@/e2e/support/phone';
import { readSharedFile } from '@/e2e/support/reports';
import { expect, test } from '@/e2e/support/test';

function getAlert({ page }: Phone) {
  return page.getByRole('group', { name: 'Alert for Clover' });
}

async function logAppetite(phone: Phone, appetite: string) {
  await phone.pressButton('Log feeding');
  await phone.chooseOption(appetite);
  await phone.pressButton('Save for Clover');
}

test('a refused meal logged offline alerts the caregiver, then the owner', async ({
  household,
  openPhone,
}) => {
  await household.addRabbit();
  await household.addRecord('vetContacts', REGULAR_VET);
  const ownerPhone = await openPhone(household.owner);
  const caregiverPhone = await openPhone(await household.addMember('caregiver'));
  await caregiverPhone.waitForSync();
  await caregiverPhone.goOffline();

  await logAppetite(caregiverPhone, 'None');
  await expect(caregiverPhone.getText('Warning signs')).toBeVisible();
  await caregiverPhone.pressButton('Back');
  await expect(getAlert(caregiverPhone)).toContainText('Only on this phone so far');
  await expect(caregiverPhone.getButton('Call Meadow Lane Vets')).toBeInViewport();
  await expect(getAlert(ownerPhone)).toBeHidden();
  await caregiverPhone.goOnline();

  await expect(getAlert(ownerPhone)).toContainText(/Ate none.*Logged by Sam/);
});

test('a later eaten meal closes the alert', async ({ household, openPhone }) => {
  const { id: rabbitId } = await household.addRabbit();
  const at = new Date().toISOString();
  await household.addRecord('logs', { rabbitId, at, type: 'feeding', data: { appetite: 'none' } });
  const phone = await openPhone(household.owner);
  await expect(getAlert(phone)).toBeVisible();

  await logAppetite(phone, 'All');

  await expect(phone.getButton('Log feeding')).toBeVisible();
  await expect(getAlert(phone)).toBeHidden();
});

test('a vet added from Urgent gets a call button', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.pressButton(/See urgent signs/);

  await phone.pressButton('Add your vet’s number');
  await phone.fillField('Clinic or vet', 'Night Owl Vets');
  await phone.fillField('Phone number', 'Tel: +44 (0)20 7946 0958');
  await phone.pressButton('Save');

  await expect(phone.getButton('Call Night Owl Vets')).toBeInViewport();
});

test('the emergency card opens offline in two taps and shares with its photo', async ({
  household,
  openPhone,
}) => {
  const { photoKey } = await addCloverWithRecords(household);
  const phone = await openPhone(household.owner);
  await phone.waitForLocalFile(photoKey);
  await phone.goOffline();

  await phone.pressButton(/See urgent signs/);
  await phone.pressButton(/^Clover’s emergency card/);
  const html = await readSharedFile(phone, 'Share as PDF');

  expect(html).toMatch(
    /src="data:image\/.*1,750.*Meloxicam.*Molar spurs.*985112003456789.*555-0142/s,
  );
});

test('the care sheet shares medication, routine, notes, warning signs and vets', async ({
  household,
  openPhone,
}) => {
  await addCloverWithRecords(household);
  const phone = await openPhone(household.owner);
  await phone.waitForSync();
  await phone.openTab('Household');

  await phone.pressButton(/^Care sheet/);
  const text = await readSharedFile(phone, 'Share as text');

  expect(text).toMatch(/Meloxicam.*Evening greens.*Chews cables.*Not eating.*555-0142/s);
});
