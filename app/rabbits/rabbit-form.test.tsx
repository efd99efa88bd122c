import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/durations';
import { buildRabbit, HOUSEHOLD_ID, RABBIT_ID, USER_ID } from '@/dev/testing/factories';
import { fillField, pressButton, pressByRole } from '@/dev/testing/interactions';
import { advanceClock, renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestApp } from '@/dev/testing/test-app';
import { toIsoString } from '@/lib/time/calendar';

function renderEditForm() {
  return renderScreen('RabbitForm', {
    params: { rabbitId: RABBIT_ID },
    records: { rabbits: [buildRabbit()] },
  });
}

async function listSavedRabbits(app: TestApp) {
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'rabbits');
}

describe('adding a rabbit', () => {
  it('saves the entered details', async () => {
    const app = await renderScreen('RabbitForm');
    await fillField('Name', '  Clover ');
    await fillField('Breed', 'holl');
    await pressButton('Holland Lop');
    await pressByRole('radio', 'Female');
    await pressByRole('switch', 'Neutered or spayed');

    await pressButton('Save');

    expect(await listSavedRabbits(app)).toMatchObject([
      { name: 'Clover', breed: 'Holland Lop', sex: 'female', neutered: true, color: null },
    ]);
  });

  it.each([
    [' ', 'Enter your rabbit’s name.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name %p', async (name, expectedMessage) => {
    await renderScreen('RabbitForm');
    await fillField('Name', name);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('counts the length of a name in code points', async () => {
    const name = '🐇'.repeat(30);
    const app = await renderScreen('RabbitForm');
    await fillField('Name', name);

    await pressButton('Save');

    expect(await listSavedRabbits(app)).toMatchObject([{ name }]);
  });

  it('keeps the input and shows an error when storage fails', async () => {
    const app = await renderScreen('RabbitForm');
    await fillField('Name', 'Clover');
    jest.spyOn(app.fakes.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

    await pressButton('Save');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clover');
  });
});

describe('closing a changed form', () => {
  beforeEach(async () => {
    await renderScreen('RabbitForm');
    await fillField('Name', 'Clover');
    await pressButton('Close');
  });

  it('stays after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clover');
  });

  it('leaves after Discard', async () => {
    await pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('editing a rabbit', () => {
  it('keeps a concurrent edit of another field', async () => {
    const app = await renderEditForm();
    await fillField('Name', 'Clo');
    await advanceClock(app, MINUTE_MS);
    await app.server.createClient(USER_ID).updateRecord(HOUSEHOLD_ID, 'rabbits', RABBIT_ID, {
      breed: 'Rex',
      updatedAt: toIsoString(app.clock.now()),
    });
    await advanceClock(app, MINUTE_MS);
    await waitForSync(app);

    await pressButton('Save');

    expect(await listSavedRabbits(app)).toMatchObject([{ name: 'Clo', breed: 'Rex' }]);
  });

  it('archives the rabbit', async () => {
    const app = await renderEditForm();

    await pressButton(/^Archive/);

    expect(await listSavedRabbits(app)).toMatchObject([{ archived: true }]);
  });

  it('deletes the rabbit after its name is typed', async () => {
    const app = await renderEditForm();
    await pressButton(/^Delete/);
    await fillField('Type “Clover” to confirm', 'Clover');

    await pressButton('Delete');

    expect(await listSavedRabbits(app)).toEqual([]);
  });
});
