import { screen } from '@testing-library/react-native';

import { buildLog, buildRabbit } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

describe('ArchivedRabbitsScreen', () => {
  it('opens the history of an archived rabbit', async () => {
    await renderScreen('ArchivedRabbits', {
      records: { rabbits: [buildRabbit({ archived: true })], logs: [buildLog()] },
    });

    await pressButton('Clover');

    expect(await screen.findByText('Refilled')).toBeOnTheScreen();
  });

  it('omits active rabbits', async () => {
    await renderScreen('ArchivedRabbits', { records: { rabbits: [buildRabbit()] } });

    expect(await screen.findByText('No rabbits are archived.')).toBeOnTheScreen();
  });
});
