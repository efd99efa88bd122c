import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/durations';
import { buildMilestone, buildRabbit } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { advanceClock, renderScreen } from '@/dev/testing/render-screen';

it('announces the birthday of each unarchived rabbit', async () => {
  const rabbits = [
    buildRabbit({ birthDate: '2024-01-09' }),
    buildRabbit({ id: 'biscuit', name: 'Biscuit', birthDate: '2020-01-09', archived: true }),
  ];

  await renderScreen('Today', { records: { rabbits } });

  expect(await screen.findByText(/turns \d today/)).toHaveTextContent('Clover turns 3 today');
});

it('appears when midnight passes in the household time zone', async () => {
  const app = await renderScreen('Today', {
    now: Date.parse('2027-01-09T22:59:30Z'),
    locale: { timeZone: 'Pacific/Honolulu' },
    records: { rabbits: [buildRabbit({ birthDate: '2024-01-10' })] },
  });

  await advanceClock(app, MINUTE_MS);

  expect(await screen.findByText('Clover turns 3 today')).toBeOnTheScreen();
});

it('opens the milestones from a gotcha day', async () => {
  await renderScreen('Today', {
    records: { rabbits: [buildRabbit()], milestones: [buildMilestone({ date: '2025-01-09' })] },
  });

  await pressButton(/Came home 2 years ago today/);

  expect(await screen.findByText('Jan 9 · Gotcha day')).toBeOnTheScreen();
});
