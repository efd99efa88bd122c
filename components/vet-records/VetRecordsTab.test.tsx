import { screen } from '@testing-library/react-native';

import { buildRabbit, buildVetRecord, RABBIT_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';
import type { TestApp } from '@/dev/testing/test-app';
import { buildFormValues, getDraftStore } from '@/dev/testing/vet-records';
import type { Role, VetRecord } from '@/lib/api/types';

const RECORDS = [
  buildVetRecord({ reason: 'Drooling', notes: 'Soft food only' }),
  buildVetRecord({ reason: 'Vaccination', ocrText: 'Clinique Vétérinaire\nTotal 40.00' }),
];

function renderTab(
  vetRecords: VetRecord[],
  options: { role?: Role; beforeRender?: (app: TestApp) => unknown } = {},
) {
  return renderScreen('RabbitDetail', {
    params: { rabbitId: RABBIT_ID, tab: 'vet' },
    records: { rabbits: [buildRabbit()], vetRecords },
    ...options,
  });
}

describe('VetRecordsTab', () => {
  it('shows the empty state when only another rabbit has records', async () => {
    await renderTab([buildVetRecord({ rabbitId: 'another-rabbit' })]);

    expect(await screen.findByText('No vet records yet')).toBeOnTheScreen();
  });

  it('opens a record', async () => {
    await renderTab(RECORDS);

    await pressButton(/Drooling/);

    expect(await screen.findByText('Soft food only')).toBeOnTheScreen();
  });

  it('filters by recognized text, ignoring accents', async () => {
    await renderTab(RECORDS);

    await fillField('Search vet records', 'veterinaire');

    expect(await screen.findByText('Clinique Vétérinaire')).toBeOnTheScreen();
    expect(screen.queryByText('Drooling')).not.toBeOnTheScreen();
  });

  it('shows a viewer no add button', async () => {
    await renderTab(RECORDS, { role: 'viewer' });
    await screen.findByText('Drooling');

    expect(screen.queryByRole('button', { name: 'Add vet record' })).not.toBeOnTheScreen();
  });

  it('leads back to an unsaved draft', async () => {
    await renderTab([], {
      beforeRender: (app) => getDraftStore(app).writeDraft(buildFormValues({ reason: 'Limping' })),
    });

    await pressButton(/Unsaved draft/);

    expect(await screen.findByDisplayValue('Limping')).toBeOnTheScreen();
  });
});
