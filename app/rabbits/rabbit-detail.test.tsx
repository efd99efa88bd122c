import { screen } from '@testing-library/react-native';

import {
  buildMilestone,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { pressButton, pressByRole } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestAppOptions } from '@/dev/testing/test-app';

function renderDetail({ records, ...options }: TestAppOptions = {}) {
  return renderScreen('RabbitDetail', {
    ...options,
    params: { rabbitId: RABBIT_ID },
    records: { rabbits: [buildRabbit()], ...records },
  });
}

describe('RabbitDetailScreen', () => {
  it('shows the content of the selected sub-tab', async () => {
    await renderDetail({ records: { milestones: [buildMilestone()] } });

    await pressByRole('tab', 'Milestones');

    expect(await screen.findByText('Came home')).toBeOnTheScreen();
  });

  it('shows the profile details to a viewer', async () => {
    await renderDetail({
      role: 'viewer',
      records: { rabbits: [buildRabbit({ microchip: '985112003456789' })] },
    });

    await pressButton('About Clover');

    expect(await screen.findByText('985112003456789')).toBeOnTheScreen();
  });

  it('offers a caregiver no Edit button', async () => {
    await renderDetail({ role: 'caregiver' });
    await screen.findByRole('button', { name: 'About Clover' });

    expect(screen.queryByRole('button', { name: 'Edit Clover' })).toBeNull();
  });

  it('unarchives a rabbit', async () => {
    const app = await renderDetail({ records: { rabbits: [buildRabbit({ archived: true })] } });

    await pressButton('Unarchive');

    await waitForSync(app);
    expect(app.server.listRecords(HOUSEHOLD_ID, 'rabbits')).toMatchObject([{ archived: false }]);
  });

  it('reports that another member deleted the rabbit', async () => {
    const app = await renderDetail({ role: 'caregiver' });
    await app.server.createClient(OTHER_USER_ID).deleteRecord(HOUSEHOLD_ID, 'rabbits', RABBIT_ID);

    await waitForSync(app);

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  });
});
