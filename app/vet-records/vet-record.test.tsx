import { screen } from '@testing-library/react-native';

import {
  buildRabbit,
  buildVetRecord,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestAppOptions } from '@/dev/testing/test-app';
import { buildMedication } from '@/dev/testing/vet-records';
import type { Role, VetRecord } from '@/lib/api/types';

async function renderRecord(overrides: Partial<VetRecord>, options: TestAppOptions = {}) {
  const record = buildVetRecord({ reason: 'Drooling', ...overrides });
  const app = await renderScreen('VetRecord', {
    params: { vetRecordId: record.id },
    records: { rabbits: [buildRabbit()], vetRecords: [record] },
    ...options,
  });
  await screen.findByText('Drooling');
  return app;
}

describe('VetRecordScreen', () => {
  it('shows the directions of a medication', async () => {
    await renderRecord({ medications: [buildMedication({ until: '2027-01-16' })] });

    expect(screen.getByText('0.5 ml · Twice daily · until Jan 16')).toBeOnTheScreen();
  });

  it('shows a temperature and its usual range in the user’s unit', async () => {
    await renderRecord({ vitals: { tempC: 37.5 } }, { account: { temperatureUnit: 'fahrenheit' } });

    expect(screen.getByText('99.5 °F')).toBeOnTheScreen();
    expect(screen.getByText('Usually 101.3–104 °F')).toBeOnTheScreen();
    expect(screen.getByText('Below usual')).toBeOnTheScreen();
  });

  it.each<[Role, string, string, number]>([
    ['owner', 'another member’s', OTHER_USER_ID, 2],
    ['caregiver', 'their own', USER_ID, 2],
    ['caregiver', 'another member’s', OTHER_USER_ID, 0],
    ['viewer', 'their own', USER_ID, 0],
  ])(
    'applies the edit and delete rights of a %s to %s record',
    async (role, _description, authorId, expectedCount) => {
      await renderRecord({ authorId }, { role });

      expect(screen.queryAllByRole('button', { name: /^(Edit|Delete) vet record$/ })).toHaveLength(
        expectedCount,
      );
    },
  );

  it('offers a viewer no reminders', async () => {
    await renderRecord(
      { medications: [buildMedication()], followUpAt: '2027-01-12' },
      { role: 'viewer' },
    );

    expect(screen.queryByRole('button', { name: /^Set reminder/ })).not.toBeOnTheScreen();
  });

  it('deletes the record after confirmation', async () => {
    const app = await renderRecord({});

    await pressButton('Delete vet record');
    await pressButton('Delete');
    await screen.findByText('Vet record deleted');
    await waitForSync(app);

    expect(app.server.listRecords(HOUSEHOLD_ID, 'vetRecords')).toEqual([]);
  });

  it('creates a course from a medication’s offer', async () => {
    const medication = buildMedication({ frequency: 'BID', until: '2027-01-16' });
    const app = await renderRecord({ medications: [medication] });

    await pressButton('Set reminders for Meloxicam');
    await pressButton('Save');
    await screen.findByText('Reminder set');
    await waitForSync(app);

    expect(app.server.listRecords(HOUSEHOLD_ID, 'reminders')).toMatchObject([
      {
        title: 'Meloxicam',
        repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
        endDate: '2027-01-16',
        medicationId: medication.id,
      },
    ]);
  });
});

describe('a record whose medication has a reminder', () => {
  async function renderRecordWithReminder() {
    await renderRecord({ medications: [buildMedication()] });
    await pressButton('Set reminders for Meloxicam');
    await pressButton('Save');
    await screen.findByText('Reminder set');
  }

  it('opens the reminder', async () => {
    await renderRecordWithReminder();

    await pressButton('Reminder set for Meloxicam');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('says before deletion that the reminder stays on', async () => {
    await renderRecordWithReminder();

    await pressButton('Delete vet record');

    expect(await screen.findByText(/Reminders stay on for Meloxicam/)).toBeOnTheScreen();
  });
});
