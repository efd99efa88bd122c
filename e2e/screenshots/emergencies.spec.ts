import { HOUR_MS } from '@/constants/durations';
import { captureScene } from '@/e2e/support/capture-scene';
import { addCloverWithRecords } from '@/e2e/support/care-records';
import { captureReport } from '@/e2e/support/reports';
import { expect, test } from '@/e2e/support/test';
import { signInSeedUser } from '@/e2e/support/users';
import { toIsoString } from '@/lib/time/calendar';

const URGENT_LOGS = [
  { type: 'feeding', data: { food: 'Romaine', appetite: 'none' }, notes: 'Turned down basil too' },
  { type: 'litter', data: { state: 'clean', fecalOutput: 'none' } },
  { type: 'feeding', data: { food: 'Pellets', appetite: 'none' } },
];

test('Urgent and the emergency card', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await phone.waitForSync();
  await phone.pressButton(/See urgent signs/);
  await captureScene(phone.page, 'urgent');
  await phone.getText('Don’t put your rabbit in cold water.').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'urgent-advice');
  await phone.pressButton(/^Clover’s emergency card/);
  await captureScene(phone.page, 'emergency-card');
  await captureReport(phone, 'emergency-card-pdf');
});

test('vet contacts and the care sheet', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeedUser('owner'));
  await phone.waitForSync();
  await phone.openTab('Household');
  await phone.getButton('Add a vet').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'vet-contacts');
  await phone.pressButton(/^Care sheet/);
  await captureScene(phone.page, 'care-sheet');
  await captureReport(phone, 'care-sheet-pdf');
  await phone.pressButton('Back');
  await phone.pressButton(/^Edit .*Regular vet/);
  await phone.fillField('Phone number', '555-0142 / 555-0143');
  await phone.pressButton('Save');
  await captureScene(phone.page, 'vet-contact-form-invalid');
});

test('open and resolved alert', async ({ household, openPhone }) => {
  const { rabbitId } = await addCloverWithRecords(household);
  for (const [index, log] of URGENT_LOGS.entries()) {
    const at = toIsoString(Date.now() - (index + 1) * HOUR_MS);
    await household.addRecord('logs', { ...log, rabbitId, at });
  }
  const phone = await openPhone(household.owner);
  await phone.waitForSync();
  await captureScene(phone.page, 'urgent-alert');
  await phone.pressButton('Emergency card for Clover');
  await captureReport(phone, 'emergency-card-urgent-pdf');
  await phone.pressButton('Back');
  await phone.pressButton('Resolve alert for Clover');
  await expect(phone.getText('Earlier alert for Clover')).toBeVisible();
  await captureScene(phone.page, 'urgent-alert-resolved');
});

test('offline alert without a vet', async ({ household, openPhone }) => {
  await household.addRabbit('Sir Bartholomew Fluffington II');
  const phone = await openPhone(household.owner);
  await phone.waitForSync();
  await phone.goOffline();
  await phone.pressButton('Log feeding');
  await phone.chooseOption('None');
  await phone.pressButton(/^Save for/);
  await expect(phone.getText('Warning signs')).toBeVisible();
  await captureScene(phone.page, 'urgent-offline');
  await phone.pressButton(/^Emergency card for/);
  await captureScene(phone.page, 'emergency-card-offline');
});

test('Urgent signed out', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.pressButton(/urgent signs/);
  await captureScene(phone.page, 'urgent-signed-out');
});
