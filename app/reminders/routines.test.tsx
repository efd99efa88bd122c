import { screen } from '@testing-library/react-native';

import { buildRabbit, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { pressButton, pressByRole } from '@/dev/testing/interactions';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { renderScreen } from '@/dev/testing/render-screen';

describe('Routines', () => {
  it('adds the selected reminders', async () => {
    const { services } = await renderScreen('Routines', { records: { rabbits: [buildRabbit()] } });

    await pressByRole('checkbox', /Brush coat/);
    await pressByRole('checkbox', /Trim nails/);
    await pressButton('Add');
    await screen.findByText('7 reminders added');

    const reminders = await services.syncEngine.listRecords(HOUSEHOLD_ID, 'reminders');
    expect(reminders.filter(({ category }) => category === 'grooming')).toMatchObject([
      { title: 'Trim nails' },
    ]);
  });

  it('marks a routine that already exists', async () => {
    await renderScreen('Routines', { records: buildReminderRecords({ title: 'Breakfast' }) });

    expect(await screen.findByText('Already set up')).toBeOnTheScreen();
  });

  it('asks for a rabbit', async () => {
    await renderScreen('Routines', { records: { rabbits: [buildRabbit()] } });

    await pressByRole('checkbox', 'Clover');
    await pressButton('Add');

    expect(await screen.findByText('Choose at least one rabbit.')).toBeOnTheScreen();
  });
});
