import { screen, within } from '@testing-library/react-native';

import { buildRabbit, buildReminderEvent, RABBIT_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { arrangePartialDownload } from '@/dev/testing/partial-download';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { renderScreen } from '@/dev/testing/render-screen';

function renderTab(records, role = 'owner') {
  return renderScreen('RabbitDetail', {
    params: { rabbitId: RABBIT_ID, tab: 'reminders' },
    records,
    role,
  });
}

describe('RemindersTab', () => {
  it.each([
    ['Scheduled', {}],
    ['Paused', { paused: true }],
    ['Finished', { repeat: { kind: 'none' } }],
  ])('lists a reminder under %s', async (sectionName, overrides) => {
    await renderTab(buildReminderRecords(overrides, [buildReminderEvent()]));

    expect(
      within(await screen.findByLabelText(sectionName)).getByText('Breakfast'),
    ).toBeOnTheScreen();
  });

  it('shows the next due time', async () => {
    await renderTab(buildReminderRecords({}, [buildReminderEvent()]));

    expect(await screen.findByText('Due tomorrow 08:00')).toBeOnTheScreen();
  });

  it('shows no due time during the first download', async () => {
    await renderScreen('RabbitDetail', {
      params: { rabbitId: RABBIT_ID, tab: 'reminders' },
      records: buildReminderRecords({}, [buildReminderEvent()]),
      beforeRender: arrangePartialDownload,
    });

    await screen.findByLabelText('Scheduled');

    expect(screen.queryByText('Due tomorrow 08:00')).toBeNull();
  });

  it('preselects the rabbit in a new reminder', async () => {
    await renderTab({ rabbits: [buildRabbit(), buildRabbit({ id: 'pepper', name: 'Pepper' })] });

    await pressButton('Add reminder');

    expect(await screen.findByRole('checkbox', { name: 'Clover' })).toBeChecked();
  });

  it('offers no new reminder for an archived rabbit', async () => {
    await renderTab({ ...buildReminderRecords(), rabbits: [buildRabbit({ archived: true })] });

    await screen.findByLabelText('Paused');

    expect(screen.queryAllByRole('button', { name: /Add reminder|Set up a routine/ })).toEqual([]);
  });

  it('gives a viewer no add control', async () => {
    await renderTab(buildReminderRecords(), 'viewer');

    await screen.findByLabelText('Scheduled');

    expect(screen.queryAllByRole('button', { name: /Add reminder|Set up a routine/ })).toEqual([]);
  });
});
