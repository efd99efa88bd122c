import { screen } from '@testing-library/react-native';

import {
  buildReminderEvent,
  buildVetRecord,
  OTHER_USER_ID,
  REMINDER_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { buildIsoTime, buildSnoozeEvent } from '@/dev/testing/reminder-state';
import { renderScreen } from '@/dev/testing/render-screen';

function buildRecords(overrides = {}) {
  return buildReminderRecords({ startAt: buildIsoTime(7, '08:00'), ...overrides }, [
    buildReminderEvent({ action: 'skipped', dueAt: buildIsoTime(7, '08:00') }),
    buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(9, '09:00')),
    buildReminderEvent({ byUserId: OTHER_USER_ID, at: buildIsoTime(9, '09:05') }),
  ]);
}

function renderDetail(overrides = {}, role = 'owner') {
  return renderScreen('ReminderHistory', {
    params: { reminderId: REMINDER_ID },
    records: buildRecords(overrides),
    role,
  });
}

describe('household history', () => {
  it('lists every outcome with who and when, the latest first', async () => {
    await renderScreen('ReminderHistory', { records: buildRecords() });
    await screen.findByText('Skipped 08:00 by Alex');

    const outcomes = screen.getAllByText(/^(Done|Snoozed|Skipped|Missed)/);

    expect(outcomes.map((outcome) => outcome.props.children)).toEqual([
      'Done 09:05 by Sam',
      'Snoozed 08:00 by Alex until 09:00',
      'Missed',
      'Skipped 08:00 by Alex',
    ]);
  });

  it('completes a missed occurrence', async () => {
    await renderScreen('ReminderHistory', { records: buildRecords() });

    await pressButton('Complete Breakfast for Clover, yesterday 08:00');

    expect(await screen.findByText('Done Jan 9, 09:41 by Alex')).toBeOnTheScreen();
  });

  it('shows an undone occurrence as missed when a later one is resolved', async () => {
    await renderScreen('ReminderHistory', { records: buildRecords() });

    await pressButton('Undo Breakfast for Clover, Thursday 08:00');
    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Complete Breakfast for Clover, Thursday 08:00' }),
    ).toBeOnTheScreen();
  });

  it('explains an empty history', async () => {
    await renderScreen('ReminderHistory');

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });
});

describe('history of one reminder', () => {
  it('shows the progress of a medication course', async () => {
    await renderDetail({ category: 'medication', endDate: '2027-01-20' });

    expect(await screen.findByText('Dose 4 of 14')).toBeOnTheScreen();
  });

  it('shows the next due time after resuming', async () => {
    await renderDetail({ paused: true });

    await pressButton('Resume');

    expect(await screen.findByText('Tomorrow, 08:00')).toBeOnTheScreen();
  });

  it.each([
    ['caregiver', /^(Edit|Pause)/],
    ['viewer', /^(Edit|Pause|Complete|Undo)/],
  ])(
    'hides the controls that a %s may not use on another member’s reminder',
    async (role, name) => {
      await renderDetail({ authorId: OTHER_USER_ID }, role);

      await screen.findByText('Missed');

      expect(screen.queryAllByRole('button', { name })).toEqual([]);
    },
  );
});

it('opens the vet record that a reminder was created from', async () => {
  const record = buildVetRecord({ reason: 'Drooling' });
  await renderScreen('ReminderHistory', {
    params: { reminderId: REMINDER_ID },
    records: { ...buildReminderRecords({ vetRecordId: record.id }), vetRecords: [record] },
  });

  await pressButton(/^Vet record/);

  expect(await screen.findByText('Drooling')).toBeOnTheScreen();
});
