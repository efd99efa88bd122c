import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/durations';
import { buildLog, buildRabbit, HOUSEHOLD_ID, RABBIT_ID } from '@/dev/testing/factories';
import { fillField, pressButton, pressByRole } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';
import type { TestApp, TestAppOptions } from '@/dev/testing/test-app';
import type { LogType } from '@/lib/api/types';

const CLOVER = buildRabbit();
const PEPPER = buildRabbit({ id: '00000000-0000-4000-8000-0000000000b2', name: 'Pepper' });

async function openSheet(type: LogType, { records, ...options }: TestAppOptions = {}) {
  const app = await renderScreen('Today', {
    ...options,
    records: { rabbits: [CLOVER], ...records },
  });
  await pressButton(`Log ${type}`);
  await screen.findByRole('heading', { name: `Log ${type}` });
  return app;
}

async function listSavedLogs(app: TestApp) {
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'logs');
}

async function saveLogs(app: TestApp) {
  await pressButton(/^Save/);
  return listSavedLogs(app);
}

describe('QuickLogBar', () => {
  it.each<[LogType, object]>([
    ['feeding', {}],
    ['water', { level: 'refilled' }],
    ['hay', { level: 'refilled' }],
    ['litter', { state: 'changed' }],
  ])('saves a %s log in two taps', async (type, expectedData) => {
    const app = await openSheet(type);

    expect(await saveLogs(app)).toEqual([expect.objectContaining({ type, data: expectedData })]);
  });

  it('opens the sheet named by the logType param', async () => {
    await renderScreen('Today', { params: { logType: 'weight' }, records: { rabbits: [CLOVER] } });

    expect(await screen.findByRole('heading', { name: 'Log weight' })).toBeOnTheScreen();
  });

  it('is absent for a viewer', async () => {
    await renderScreen('Today', { role: 'viewer', records: { rabbits: [CLOVER] } });
    await screen.findByText('No reminders yet');

    expect(screen.queryByRole('button', { name: 'Log hay' })).toBeNull();
  });
});

describe('rabbit selection', () => {
  const records = { rabbits: [CLOVER, PEPPER] };

  it('creates one log per selected rabbit', async () => {
    const app = await openSheet('hay', { records });

    expect(await saveLogs(app)).toMatchObject([{ rabbitId: RABBIT_ID }, { rabbitId: PEPPER.id }]);
  });

  it('deletes all of the created logs on Undo', async () => {
    const app = await openSheet('hay', { records });
    await saveLogs(app);

    await pressButton('Undo');

    expect(await listSavedLogs(app)).toEqual([]);
  });

  it('requires choosing a rabbit after switching to a single-rabbit type', async () => {
    await openSheet('hay', { records });
    await pressByRole('tab', 'Weight');
    await fillField('Weight', '1750');

    await pressButton('Save');

    expect(screen.getByText('Choose a rabbit.')).toBeOnTheScreen();
  });

  it('saves an urgent sign for several rabbits after confirmation', async () => {
    const app = await openSheet('feeding', { records });
    await pressByRole('radio', 'None');

    await pressButton('Save for 2 rabbits');
    await pressButton('Yes, save');

    expect(await listSavedLogs(app)).toHaveLength(2);
  });

  it('saves an urgent sign only for the rabbit chosen after declining', async () => {
    const app = await openSheet('feeding', { records });
    await pressByRole('radio', 'None');
    await pressButton('Save for 2 rabbits');

    await pressButton('Choose rabbits');
    await pressByRole('checkbox', 'Pepper');

    expect(await saveLogs(app)).toMatchObject([{ rabbitId: PEPPER.id }]);
  });

  it('logs each rabbit once when a partly failed save is retried', async () => {
    const app = await openSheet('hay', { records });
    const { syncEngine } = app.services;
    const { createRecord } = syncEngine;
    jest
      .spyOn(syncEngine, 'createRecord')
      .mockImplementationOnce(createRecord)
      .mockRejectedValueOnce(new Error('Storage is full'));
    await pressButton(/^Save/);

    expect(await saveLogs(app)).toHaveLength(2);
  });
});

describe('defaults', () => {
  it('repeats the usual meal without its appetite', async () => {
    const earlierLog = buildLog({
      type: 'feeding',
      data: { food: 'Romaine', amount: '1 cup', appetite: 'some' },
    });
    const app = await openSheet('feeding', { records: { logs: [earlierLog] } });

    const [, log] = await saveLogs(app);

    expect(log?.data).toEqual({ food: 'Romaine', amount: '1 cup' });
  });

  it('does not carry droppings over from the last litter log', async () => {
    const earlierLog = buildLog({
      type: 'litter',
      data: { state: 'abnormal', fecalOutput: 'normal' },
    });
    const app = await openSheet('litter', { records: { logs: [earlierLog] } });

    const [, log] = await saveLogs(app);

    expect(log?.data).toEqual({ state: 'changed' });
  });
});

describe('input', () => {
  it('stores pounds and ounces as grams', async () => {
    const app = await openSheet('weight', { account: { weightUnit: 'lbOz' } });
    await fillField('Pounds', '4');
    await fillField('Ounces', '6');

    expect(await saveLogs(app)).toMatchObject([{ data: { weightGrams: 1984 } }]);
  });

  it('saves a mood with chosen and typed behavior tags', async () => {
    const app = await openSheet('behavior');
    await pressByRole('radio', 'Joyful');
    await pressByRole('checkbox', 'Binkies');
    await fillField('Other behavior', 'Chinning');

    expect(await saveLogs(app)).toMatchObject([
      { data: { mood: 5, tags: ['Binkies', 'Chinning'] } },
    ]);
  });

  it('backdates a log with a time preset', async () => {
    const app = await openSheet('hay');
    await pressButton('Time: Now');
    await pressButton('1 h ago');

    const logs = await saveLogs(app);

    expect(logs.map((log) => Date.parse(log.at))).toEqual([app.clock.now() - HOUR_MS]);
  });

  it.each<[LogType, string]>([
    ['behavior', 'Choose a mood.'],
    ['weight', 'Enter a weight.'],
    ['health', 'Choose a severity.'],
    ['health', 'Choose a sign or describe what you saw.'],
  ])('refuses an empty %s log with %p', async (type, expectedMessage) => {
    await openSheet(type);

    await pressButton(/^Save/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks before discarding typed notes', async () => {
    await openSheet('hay');
    await fillField('Notes', 'New bale');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('urgent signs', () => {
  it('opens Urgent after a feeding of which nothing was eaten, while offline', async () => {
    const app = await openSheet('feeding');
    app.server.isReachable = false;
    await pressByRole('radio', 'None');

    await pressButton(/^Save/);

    expect(await screen.findByText('Warning signs')).toBeOnTheScreen();
  });

  it('does not open Urgent after a routine log', async () => {
    await saveLogs(await openSheet('feeding'));

    expect(screen.queryByText('Warning signs')).toBeNull();
  });

  it('stores a typed urgent sign as its tag', async () => {
    const app = await openSheet('health');
    await fillField('Other signs', 'head tilt');
    await pressByRole('radio', 'Mild');

    expect(await saveLogs(app)).toMatchObject([{ data: { tags: ['headTilt'] } }]);
  });
});
