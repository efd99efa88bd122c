import { screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/durations';
import {
  buildLog,
  buildRabbit,
  buildReminder,
  buildReminderEvent,
  OTHER_USER_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import { advanceClock, renderScreen } from '@/dev/testing/render-screen';

describe('Today', () => {
  it('asks for the first rabbit in an empty household', async () => {
    await renderScreen('Today');

    expect(await screen.findByText('No rabbits yet. Add your first rabbit.')).toBeOnTheScreen();
  });

  it('does not ask for a first rabbit when the only one is archived', async () => {
    await renderScreen('Today', { records: { rabbits: [buildRabbit({ archived: true })] } });

    expect(await screen.findByText(/^Every rabbit here is archived/)).toBeOnTheScreen();
  });

  it('shows the add-reminder hint when there is no reminder', async () => {
    await renderScreen('Today', { records: { rabbits: [buildRabbit()] } });

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });

  it.each([
    ['Due 18:00 · Sam', { startAt: buildIsoTime(9, '18:00'), assigneeId: OTHER_USER_ID }],
    ['Due 09:00 · 41 min late', { startAt: buildIsoTime(9, '09:00') }],
    ['Due yesterday 20:00 · 13 h late', { startAt: buildIsoTime(8, '20:00') }],
    ['Overdue since Thursday', { startAt: buildIsoTime(7, '10:00'), repeat: { kind: 'none' } }],
  ])('labels a row "%s"', async (expected, overrides) => {
    await renderScreen('Today', { records: buildReminderRecords(overrides) });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows the notes of a due meal', async () => {
    await renderScreen('Today', { records: buildReminderRecords({ notes: '2 tbsp of pellets' }) });

    expect(await screen.findByText('2 tbsp of pellets')).toBeOnTheScreen();
  });

  it('lists a shared reminder under the names of all its rabbits', async () => {
    const rabbits = [buildRabbit(), buildRabbit({ id: 'pepper', name: 'Pepper' })];
    const reminders = [buildReminder({ rabbitIds: [RABBIT_ID, 'pepper'] })];

    await renderScreen('Today', { records: { rabbits, reminders } });

    expect(
      within(await screen.findByLabelText('Clover and Pepper')).getByText('Breakfast'),
    ).toBeOnTheScreen();
  });

  it('shows when a rabbit was last fed and what else was logged last', async () => {
    const logs = [
      buildLog({ type: 'feeding', data: {}, at: buildIsoTime(9, '07:30') }),
      buildLog({ at: buildIsoTime(9, '09:41') }),
    ];

    await renderScreen('Today', { records: { rabbits: [buildRabbit()], logs } });

    expect(await screen.findByText('Fed 2 h ago · Hay just now')).toBeOnTheScreen();
  });

  it('counts the day’s progress', async () => {
    const repeat = { kind: 'daily', timesOfDay: ['08:00', '20:00'] };

    await renderScreen('Today', {
      records: buildReminderRecords({ repeat }, [buildReminderEvent()]),
    });

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('lists the next day’s reminders after midnight', async () => {
    const records = buildReminderRecords({}, [buildReminderEvent()]);
    const app = await renderScreen('Today', { records, now: buildInstant(9, '23:30') });
    await screen.findByText('All done for today');

    await advanceClock(app, HOUR_MS);

    expect(await screen.findByText('Due 08:00')).toBeOnTheScreen();
  });

  it('states the household’s time on a phone in another time zone', async () => {
    await renderScreen('Today', {
      records: buildReminderRecords(),
      locale: { timeZone: 'America/New_York' },
    });

    expect(await screen.findByText('It’s 09:41 in Berlin.')).toBeOnTheScreen();
  });

  it('opens Urgent from the vet banner', async () => {
    await renderScreen('Today');

    await pressButton(/Not a substitute for a vet/);

    expect(await screen.findByText('Contact a vet now')).toBeOnTheScreen();
  });

  it('gives a viewer no control that writes', async () => {
    const repeat = { kind: 'daily', timesOfDay: ['08:00', '20:00'] };
    await renderScreen('Today', {
      role: 'viewer',
      records: buildReminderRecords({ repeat }, [buildReminderEvent()]),
    });

    await screen.findByText('Due 20:00');

    expect(screen.queryAllByRole('button', { name: /^(Complete|Snooze|Undo|Add|Set up)/ })).toEqual(
      [],
    );
  });
});
