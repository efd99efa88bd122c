import { API_URL } from '@/e2e/support/environment';
import { pickImage } from '@/e2e/support/images';
import { expect, test } from '@/e2e/support/test';
import {
  chooseScanTarget,
  INVOICE_PHOTO,
  LABEL_PHOTO,
  openVetRecordForm,
  openVetRecords,
  scanDocument,
} from '@/e2e/support/vet-records';

const LABEL_PHOTO_WIDTH = 2000;

test.beforeEach(({ household }) => household.addRabbit());

test('acceptance 9: a scanned label’s lines appear as chips, and one fills the diagnosis', async ({
  household,
  openPhone,
}) => {
  const phone = await openPhone(household.owner);
  const diagnosis = phone.page.getByRole('textbox', { name: 'Diagnosis' });
  await openVetRecordForm(phone);

  await scanDocument(phone, LABEL_PHOTO, 'Enrofloxacin 25 mg/ml');
  await expect(diagnosis).toBeHidden();
  await phone.pressButton('Enrofloxacin 25 mg/ml');

  await expect(diagnosis).toHaveValue('Enrofloxacin 25 mg/ml');
});

test('an invoice’s diagnosis and weight are saved without their labels', async ({
  household,
  openPhone,
}) => {
  const phone = await openPhone(household.owner);
  await openVetRecordForm(phone);
  await scanDocument(phone, INVOICE_PHOTO, 'Weight: 1707 g');

  await phone.pressButton('Diagnosis: Molar spurs, lower left');
  await chooseScanTarget(phone, 'Weight');
  await phone.pressButton('Weight: 1707 g');
  await phone.pressButton('Save');

  await expect
    .poll(
      async () =>
        (await household.owner.apiClient.getSyncPage(household.id, null)).changes.vetRecords,
    )
    .toMatchObject([{ diagnoses: ['Molar spurs, lower left'], vitals: { weightGrams: 1707 } }]);
});

test('a follow-up date leads to one checkup reminder, however often the record is saved', async ({
  household,
  openPhone,
}) => {
  const phone = await openPhone(household.owner);
  await openVetRecordForm(phone);
  await phone.pressButton('Follow-up');
  await phone.chooseOption('1 week');

  await phone.pressButton('Set reminder for the checkup');
  await expect(phone.getText('New reminder')).toBeVisible();
  await phone.pressButton('Save');
  await expect(phone.getText('Reminder set')).toBeVisible();
  await phone.pressButton('Save');
  await phone.pressButton('Edit vet record');
  await phone.fillField('Notes', 'Soft food');
  await phone.pressButton('Save');

  await expect
    .poll(async () => (await household.owner.apiClient.getSyncPage(household.id, null)).changes)
    .toMatchObject({ vetRecords: [{ notes: 'Soft food' }], reminders: [{ category: 'checkup' }] });
  await expect(phone.getText('Reminder set')).toBeVisible();
});

test('a draft and its scan survive a restart', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await openVetRecordForm(phone);
  await phone.fillField('Reason', 'Drooling');
  await scanDocument(phone, LABEL_PHOTO, 'Enrofloxacin 25 mg/ml');

  await phone.restartApp();
  await openVetRecords(phone);
  await phone.pressButton(/Unsaved draft/);

  await expect(phone.page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Drooling');
  await expect(phone.getButton('Scanned document').locator('img')).toHaveJSProperty(
    'naturalWidth',
    LABEL_PHOTO_WIDTH,
  );
});

test('another member reads an attachment offline without having opened it', async ({
  household,
  openPhone,
}) => {
  const ownerPhone = await openPhone(household.owner);
  await openVetRecordForm(ownerPhone);
  await pickImage(ownerPhone, LABEL_PHOTO);
  await expect(ownerPhone.getText('1 of 10 attachments')).toBeVisible();
  const upload = ownerPhone.page.waitForResponse(`${API_URL}/media`);
  await ownerPhone.pressButton('Save');
  const { key } = await (await upload).json();
  const phone = await openPhone(await household.addMember('viewer'));
  await phone.waitForLocalFile(key);

  await phone.goOffline();
  await phone.restartApp();
  await openVetRecords(phone);
  await phone.pressButton(/^Vet visit/);
  await phone.pressButton('Attachment 1');

  await expect(phone.page.getByLabel('Image viewer').locator('img')).toHaveJSProperty(
    'naturalWidth',
    LABEL_PHOTO_WIDTH,
  );
});
