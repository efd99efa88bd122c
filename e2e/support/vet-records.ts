import { readFileSync } from 'node:fs';

import { pickImage } from '@/e2e/support/images';
import type { Phone } from '@/e2e/support/phone';
import { openRabbit } from '@/e2e/support/rabbits';
import { expect } from '@/e2e/support/test';

const RECOGNITION_TIMEOUT_MS = 90_000;

export const LABEL_PHOTO = readFileSync('fixtures/ocr/05_label_7.jpg');
export const INVOICE_PHOTO = readFileSync('fixtures/ocr/02_invoice_3.jpg');

export async function openVetRecords(phone: Phone) {
  await openRabbit(phone);
  await phone.openTab('Vet');
}

export async function openVetRecordForm(phone: Phone) {
  await openVetRecords(phone);
  await phone.pressButton('Add vet record');
}

/** Scans `photo` and waits for the chip of `expectedLine`. */
export async function scanDocument(phone: Phone, photo: Buffer, expectedLine: string) {
  await pickImage(phone, photo, 'Scan document');
  await expect(phone.getButton(expectedLine)).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}

export async function chooseScanTarget(phone: Phone, label: string) {
  await phone.pressButton(/^Field to fill/);
  await phone.chooseOption(label);
}
