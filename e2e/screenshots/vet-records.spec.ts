import { captureScene } from '@/e2e/support/capture-scene';
import { API_URL } from '@/e2e/support/environment';
import type { TestHousehold } from '@/e2e/support/household';
import { denyImagePermission, pickImage } from '@/e2e/support/images';
import { expect, test } from '@/e2e/support/test';
import {
  chooseScanTarget,
  INVOICE_PHOTO,
  LABEL_PHOTO,
  openVetRecordForm,
  openVetRecords,
  scanDocument,
} from '@/e2e/support/vet-records';
import { addDays, toCalendarDate } from '@/lib/time/calendar';

async function addVetHistory(household: TestHousehold) {
  const today = toCalendarDate(Date.now(), 'UTC');
  const visit = {
    rabbitId: (await household.addRabbit()).id,
    clinic: 'Meadow Lane Vets',
    vet: 'Dr. Okafor',
  };
  await household.addRecord('vetRecords', {
    ...visit,
    date: addDays(today, -200),
    reason: 'Yearly checkup',
    procedures: ['Vaccination', 'Nail trim'],
  });
  await household.addRecord('vetRecords', {
    ...visit,
    date: addDays(today, -1),
    reason: 'Dropping food and losing weight',
    diagnoses: ['Molar spurs'],
    procedures: ['X-ray'],
    medications: [
      { name: 'Meloxicam', dose: 'As labeled', frequency: 'Twice daily', until: addDays(today, 6) },
    ],
    vitals: { weightGrams: 1750, tempC: 38.9, heartRate: 210, respRate: 72 },
    followUpAt: addDays(today, 6),
    notes: 'Soft greens for a few days. Weigh every morning.',
  });
}

test('vet record list and read view', async ({ household, openPhone }) => {
  await addVetHistory(household);
  const phone = await openPhone(household.owner);
  const searchField = phone.page.getByRole('searchbox');
  await openVetRecords(phone);
  await expect(searchField).toBeVisible();
  await captureScene(phone.page, 'vet-list');
  await searchField.fill('flystrike');
  await captureScene(phone.page, 'vet-list-no-matches');
  await searchField.clear();
  await phone.pressButton(/^Dropping food/);
  await captureScene(phone.page, 'vet-record');
  await phone.pressButton('Delete vet record');
  await captureScene(phone.page, 'vet-record-delete');
});

test('vet record as a viewer', async ({ household, openPhone }) => {
  await addVetHistory(household);
  const phone = await openPhone(await household.addMember('viewer'));
  await openVetRecords(phone);
  await phone.pressButton(/^Dropping food/);
  await captureScene(phone.page, 'vet-record-read-only');
});

test('vet record form sections', async ({ household, openPhone }) => {
  await addVetHistory(household);
  const phone = await openPhone(household.owner);
  await openVetRecords(phone);
  await phone.pressButton(/^Dropping food/);
  await phone.pressButton('Edit vet record');
  await phone.pressButton('Visit');
  await captureScene(phone.page, 'vet-form-edit');
  await phone.pressButton(/^Meloxicam/);
  await phone.getButton('Done').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'vet-form-medication');
  await phone.pressButton(/^Follow-up/);
  await phone.pressButton(/^Vitals/);
  await phone.fillField('Weight', '1.75');
  await phone.pressButton('Save');
  await expect(phone.getText(/Did you mean 1,750 g/)).toBeVisible();
  await captureScene(phone.page, 'vet-form-invalid');
});

test('document scan', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openVetRecords(phone);
  await captureScene(phone.page, 'vet-list-empty');
  await phone.pressButton('Add vet record');
  await captureScene(phone.page, 'vet-form-new');
  await scanDocument(phone, INVOICE_PHOTO, 'Weight: 1707 g');
  await phone.pressButton('Diagnosis: Molar spurs, lower left');
  await captureScene(phone.page, 'vet-scan');
  await phone.pressButton(/^Field to fill/);
  await captureScene(phone.page, 'vet-scan-targets');
  await phone.restartApp();
  await openVetRecords(phone);
  await captureScene(phone.page, 'vet-list-draft');
});

test('document scan problems', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  const respondWith = (lines: string[]) =>
    phone.page.route(`${API_URL}/ocr`, (route) => route.fulfill({ json: { lines } }), { times: 1 });
  await openVetRecordForm(phone);
  await respondWith(['Meadow Lane Vets', 'Date: 09/01/2026']);
  await scanDocument(phone, LABEL_PHOTO, 'Date: 09/01/2026');
  await chooseScanTarget(phone, 'Visit date');
  await phone.pressButton('Date: 09/01/2026');
  await captureScene(phone.page, 'vet-scan-ambiguous');
  await phone.pressButton('Sep 1, 2026');
  await respondWith([]);
  await pickImage(phone);
  await expect(phone.getText('No text found')).toBeVisible();
  await captureScene(phone.page, 'vet-scan-no-text');
  await phone.page.route(`${API_URL}/ocr`, () => {});
  await pickImage(phone, LABEL_PHOTO);
  await expect(phone.getText('Reading text…')).toBeVisible();
  await denyImagePermission(phone);
  await phone.pressButton('Scan document');
  await captureScene(phone.page, 'vet-scan-reading-camera-denied');
});

test('document scan offline', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner);
  await openVetRecordForm(phone);
  await phone.goOffline();
  await pickImage(phone, LABEL_PHOTO);
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScene(phone.page, 'vet-scan-offline');
  await phone.pressButton('Save');
  await expect(phone.getButton('Attachment 1')).toBeVisible();
  await captureScene(phone.page, 'vet-record-pending');
  await phone.pressButton('Attachment 1');
  await captureScene(phone.page, 'vet-attachment-viewer');
});
