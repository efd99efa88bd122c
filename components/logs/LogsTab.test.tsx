import { screen, waitFor } from '@testing-library/react-native';

import {
  buildLog,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { fillField, pressButton, pressByRole } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestApp, TestAppOptions } from '@/dev/testing/test-app';
import type { LogEntry } from '@/lib/api/types';

function renderLogs(logs: LogEntry[], options: TestAppOptions = {}) {
  return renderScreen('RabbitDetail', {
    ...options,
    params: { rabbitId: RABBIT_ID },
    records: { rabbits: [buildRabbit()], logs },
  });
}

async function listSavedLogs(app: TestApp) {
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'logs');
}

describe('LogsTab', () => {
  it('shows who logged an entry and when', async () => {
    await renderLogs([buildLog({ authorId: OTHER_USER_ID, at: '2027-01-08T17:30:00Z' })]);

    expect(await screen.findByText('Hay · 18:30 · Sam')).toBeOnTheScreen();
  });

  it('groups logs by day in the household time zone', async () => {
    await renderLogs([
      buildLog({ at: '2027-01-08T22:30:00Z' }),
      buildLog({ at: '2027-01-08T23:30:00Z' }),
    ]);

    expect(await screen.findAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
  });

  it('filters by type', async () => {
    await renderLogs([buildLog(), buildLog({ type: 'weight', data: { weightGrams: 1034 } })]);

    await pressByRole('radio', 'Weight');

    await screen.findByText('1,034 g');
    expect(screen.queryByText('Refilled')).toBeNull();
  });

  it('marks a log as pending until it syncs', async () => {
    const app = await renderLogs([]);
    app.server.isReachable = false;
    await pressButton('Add log');
    await pressButton('Save for Clover');
    await screen.findByText('Pending');

    app.server.isReachable = true;
    await waitForSync(app);

    await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  });

  it('offers a viewer no Add button', async () => {
    await renderLogs([], { role: 'viewer' });
    await screen.findByText('No logs for Clover yet.');

    expect(screen.queryByRole('button', { name: 'Add log' })).toBeNull();
  });

  it('offers a caregiver no actions on the log of another member', async () => {
    await renderLogs([buildLog({ authorId: OTHER_USER_ID })], { role: 'caregiver' });
    await screen.findByText('Refilled');

    expect(screen.queryByRole('button', { name: /Refilled/ })).toBeNull();
  });
});

describe('editing', () => {
  it('does not reconvert an untouched weight', async () => {
    const log = buildLog({ type: 'weight', data: { weightGrams: 1034 } });
    const app = await renderLogs([log], { account: { weightUnit: 'lbOz' } });
    await pressButton(/2 lb 4.5 oz/);
    await pressButton('Edit');
    await fillField('Notes', 'After breakfast');

    await pressButton('Save');

    expect(await listSavedLogs(app)).toMatchObject([
      { data: { weightGrams: 1034 }, notes: 'After breakfast' },
    ]);
  });

  it('restores the previous values on Undo', async () => {
    const app = await renderLogs([buildLog()], { role: 'caregiver' });
    await pressButton(/Refilled/);
    await pressButton('Edit');
    await pressByRole('radio', 'Low');
    await pressButton('Save');
    await screen.findByText('Low');

    await pressButton('Undo');

    expect(await listSavedLogs(app)).toMatchObject([{ data: { level: 'refilled' } }]);
  });
});

describe('deleting', () => {
  async function deleteLog(log: LogEntry) {
    const app = await renderLogs([log]);
    await pressButton(/Refilled/);
    await pressButton('Delete');
    return app;
  }

  it('deletes the log of the current user without confirmation', async () => {
    const app = await deleteLog(buildLog());

    expect(await listSavedLogs(app)).toEqual([]);
  });

  it('recreates the log on Undo', async () => {
    const fields = { at: '2027-01-07T10:00:00.000Z', notes: 'New bale' };
    const app = await deleteLog(buildLog(fields));

    await pressButton('Undo');

    expect(await listSavedLogs(app)).toMatchObject([fields]);
  });

  it('asks before deleting the log of another member', async () => {
    await deleteLog(buildLog({ authorId: OTHER_USER_ID }));

    expect(screen.getByText('Delete this log?')).toBeOnTheScreen();
  });
});
