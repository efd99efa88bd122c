import { screen } from '@testing-library/react-native';

import { buildVetContact, HOUSEHOLD_ID, OTHER_USER_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

async function listServerContacts(app) {
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'vetContacts');
}

function renderEditForm() {
  const contact = buildVetContact();
  return renderScreen('VetContactForm', {
    params: { vetContactId: contact.id },
    records: { vetContacts: [contact] },
  });
}

it('saves a pasted number without its label', async () => {
  const app = await renderScreen('VetContactForm');
  await fillField('Clinic or vet', 'Meadow Lane Vets');
  await fillField('Phone number', 'Tel: \u202A(202) 555-0142\u202C');

  await pressButton('Save');

  expect(await listServerContacts(app)).toMatchObject([
    { kind: 'regular', phone: '(202) 555-0142', address: null },
  ]);
});

it.each([
  ['', 'Enter a phone number.'],
  ['555-0142 / 555-0143', 'Enter one number. You can add the other as a second vet.'],
])('refuses the phone number %j', async (phone, expectedMessage) => {
  await renderEditForm();
  await fillField('Phone number', phone);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('updates a contact', async () => {
  const app = await renderEditForm();
  await fillField('Phone number', '202 555 0199');

  await pressButton('Save');

  expect(await listServerContacts(app)).toMatchObject([{ phone: '202 555 0199' }]);
});

it('deletes a contact after confirmation', async () => {
  const app = await renderEditForm();

  await pressButton('Delete vet contact');
  await pressButton('Delete');

  expect(await listServerContacts(app)).toEqual([]);
});

it('preselects the kind of vet that the household lacks', async () => {
  await renderScreen('Household', { records: { vetContacts: [buildVetContact()] } });

  await pressButton('Add an out-of-hours vet');

  expect(await screen.findByRole('radio', { name: 'Out-of-hours vet' })).toBeChecked();
});

it("lets a caregiver call but not edit another member's contact", async () => {
  const vetContacts = [buildVetContact({ authorId: OTHER_USER_ID })];
  await renderScreen('Household', { role: 'caregiver', records: { vetContacts } });

  expect(await screen.findByRole('button', { name: /^Call Meadow Lane Vets/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit Meadow Lane Vets/ })).toBeNull();
});
