import { screen } from '@testing-library/react-native';

import { buildRabbit, buildVetContact, HOUSEHOLD_ID, RABBIT_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestApp, TestAppOptions } from '@/dev/testing/test-app';
import type { VetRecord } from '@/lib/api/types';

interface FormOptions extends TestAppOptions {
  record?: VetRecord;
  beforeRender?: (app: TestApp) => unknown;
}

export async function renderVetRecordForm({ record, ...options }: FormOptions = {}) {
  const app = await renderScreen('VetRecordForm', {
    params: { rabbitId: RABBIT_ID, vetRecordId: record?.id },
    records: {
      rabbits: [buildRabbit()],
      vetContacts: [buildVetContact({ name: 'Harbor Vets' })],
      vetRecords: record ? [record] : [],
    },
    ...options,
  });
  await screen.findByText('Vet record for Clover');
  return app;
}

/** Presses Save and returns the vet records that the server then holds. */
export async function saveVetRecord(app: TestApp) {
  await pressButton('Save');
  await screen.findByText('Vet record saved');
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'vetRecords');
}
