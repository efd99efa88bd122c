import { screen, within } from '@testing-library/react-native';

import {
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
  REMINDER_ID,
} from '@/dev/testing/factories';
import {
  chooseOption,
  fillField,
  pressButton,
  pressByRole,
  selectPickerValue,
} from '@/dev/testing/interactions';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { renderScreen } from '@/dev/testing/render-screen';

const COURSE = {
  title: 'Meloxicam',
  category: 'medication',
  startAt: buildIsoTime(9, '09:41'),
  repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
  endDate: '2027-01-15',
  vetRecordId: 'vet-record-id',
  medicationId: 'medication-id',
};

function renderNewForm(defaults?: object) {
  return renderScreen('ReminderForm', {
    params: { defaults },
    records: { rabbits: [buildRabbit()] },
  });
}

function renderEditForm() {
  return renderScreen('ReminderForm', {
    params: { reminderId: REMINDER_ID },
    records: buildReminderRecords(),
  });
}

async function listSavedReminders({ services }) {
  await screen.findByRole('status');
  return services.syncEngine.listRecords(HOUSEHOLD_ID, 'reminders');
}

describe('Reminder form', () => {
  it('creates a twice-daily reminder for the only rabbit', async () => {
    const app = await renderNewForm();

    await fillField('Title', ' Eye drops ');
    await chooseOption('Medication');
    await pressButton('Add another time');
    await pressButton('Save');

    expect(await listSavedReminders(app)).toMatchObject([
      {
        title: 'Eye drops',
        category: 'medication',
        rabbitIds: [RABBIT_ID],
        startAt: buildIsoTime(9, '10:00'),
        repeat: { kind: 'daily', timesOfDay: ['10:00', '22:00'] },
      },
    ]);
  });

  it('assigns a reminder to a member', async () => {
    const app = await renderNewForm(COURSE);

    await selectPickerValue('Assigned to', OTHER_USER_ID);
    await pressButton('Save');

    expect(await listSavedReminders(app)).toMatchObject([{ assigneeId: OTHER_USER_ID }]);
  });

  it('offers the Medication category for a title that names a medicine', async () => {
    await renderNewForm();
    await fillField('Title', 'Metacam with breakfast');
    await chooseOption('Meal');

    await pressButton('Change to Medication');

    expect(screen.getByRole('radio', { name: 'Medication' })).toBeChecked();
  });

  it('warns when a medication is moved to another category', async () => {
    await renderNewForm({ ...COURSE, title: 'Emeprid' });

    await chooseOption('Other');

    expect(screen.getByText('Is this a medicine?')).toBeOnTheScreen();
  });

  it('says that a medication without a repeat is one dose', async () => {
    await renderNewForm({ ...COURSE, repeat: { kind: 'none' } });

    expect(await screen.findByText(/This is one dose only/)).toBeOnTheScreen();
  });

  it('asks for a category', async () => {
    await renderNewForm();

    await pressButton('Save');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  it('refuses a weekly repeat without a day', async () => {
    await renderNewForm(COURSE);

    await chooseOption('Weekly');
    await pressByRole('checkbox', 'Saturday');
    await pressButton('Save');

    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('previews the next due times and the length of a course', async () => {
    await renderNewForm(COURSE);

    expect(await screen.findByLabelText('Next due')).toHaveTextContent(
      /13 doses in all.*Today, 20:00.*Tomorrow, 08:00.*Tomorrow, 20:00/,
    );
  });

  it('updates the preview as the repeat changes', async () => {
    await renderNewForm();

    await chooseOption('Every few days');

    expect(
      within(screen.getByLabelText('Next due')).getByText('Mon, Jan 11, 10:00'),
    ).toBeOnTheScreen();
  });

  it('keeps the links of a course prefilled from a vet record', async () => {
    const app = await renderNewForm(COURSE);

    await pressButton('Save');

    expect(await listSavedReminders(app)).toMatchObject([
      { vetRecordId: 'vet-record-id', medicationId: 'medication-id' },
    ]);
  });

  it('pauses a reminder', async () => {
    const app = await renderEditForm();

    await pressByRole('switch', /Paused/);
    await pressButton('Save');

    expect(await listSavedReminders(app)).toMatchObject([{ paused: true }]);
  });

  it('deletes a reminder after confirmation', async () => {
    const app = await renderEditForm();

    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(await listSavedReminders(app)).toEqual([]);
  });
});
