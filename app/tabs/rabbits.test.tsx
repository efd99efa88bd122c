import { screen } from '@testing-library/react-native';

import { buildRabbit } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

describe('RabbitsScreen', () => {
  it('lists a rabbit with its breed and age', async () => {
    const rabbit = buildRabbit({ breed: 'Holland Lop', birthDate: '2023-11-02' });
    await renderScreen('Rabbits', { records: { rabbits: [rabbit] } });

    expect(await screen.findByText('Holland Lop · 3 years')).toBeOnTheScreen();
  });

  it('opens the detail screen of a pressed rabbit', async () => {
    await renderScreen('Rabbits', { records: { rabbits: [buildRabbit()] } });

    await pressButton(/Clover/);

    expect(await screen.findByRole('button', { name: 'About Clover' })).toBeOnTheScreen();
  });

  it('opens the form from the empty state', async () => {
    await renderScreen('Rabbits');

    await pressButton('Add rabbit');

    expect(await screen.findByRole('heading', { name: 'New rabbit' })).toBeOnTheScreen();
  });

  it.each(['caregiver', 'viewer'] as const)('offers a %s no Add button', async (role) => {
    await renderScreen('Rabbits', { role });
    await screen.findByText('No rabbits yet. An owner can add the first one.');

    expect(screen.queryByRole('button', { name: /Add/ })).toBeNull();
  });

  it('counts archived rabbits instead of listing them', async () => {
    await renderScreen('Rabbits', { records: { rabbits: [buildRabbit({ archived: true })] } });
    await screen.findByRole('button', { name: 'Archived (1)' });

    expect(screen.queryByText('Clover')).toBeNull();
  });
});
