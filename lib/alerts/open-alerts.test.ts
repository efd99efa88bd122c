import { buildAlertResolution, buildLog, buildRabbit, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { loadOpenAlerts } from '@/lib/alerts/open-alerts';

const PEPPER = buildRabbit({ id: '00000000-0000-4000-8000-0000000000b2', name: 'Pepper' });

function buildFeeding(appetite, time, overrides = {}) {
  return buildLog({ type: 'feeding', data: { appetite }, at: buildIsoTime(8, time), ...overrides });
}

function buildLitter(fecalOutput, time) {
  return buildLog({
    type: 'litter',
    data: { state: 'clean', fecalOutput },
    at: buildIsoTime(8, time),
  });
}

function buildHealth(tags, severity, time) {
  return buildLog({ type: 'health', data: { tags, severity }, at: buildIsoTime(8, time) });
}

const ATE_NONE = buildFeeding('none', '12:00');

async function createEngine(records) {
  const app = await createSyncedTestApp({
    records: { rabbits: [buildRabbit(), PEPPER], ...records },
  });
  return app.services.syncEngine;
}

async function loadAlerts(records) {
  return loadOpenAlerts(await createEngine(records), HOUSEHOLD_ID);
}

it.each([
  ['appetite none', [ATE_NONE, buildFeeding('all', '13:00')]],
  ['no droppings', [buildLitter('none', '12:00'), buildLitter('normal', '13:00')]],
  ['watery droppings', [buildLitter('watery', '12:00'), buildLitter('normal', '13:00')]],
])('closes an alert for %s after a later normal value', async (_name, logs) => {
  expect(await loadAlerts({ logs })).toEqual([]);
});

it.each([
  ['a partly eaten meal', buildFeeding('some', '13:00')],
  ['a feeding without appetite', buildFeeding(undefined, '13:00')],
  ['a normal value of another field', buildLitter('normal', '13:00')],
  ['a normal value of another rabbit', buildFeeding('all', '13:00', { rabbitId: PEPPER.id })],
  ['a normal value at the same instant', buildFeeding('all', '12:00')],
  [
    'a backdated normal value',
    buildFeeding('all', '11:00', { createdAt: buildIsoTime(8, '13:00') }),
  ],
  [
    'a normal value dated ahead',
    buildFeeding('all', '20:00', { createdAt: buildIsoTime(8, '08:00') }),
  ],
])('retains an appetite alert despite %s', async (_name, otherLog) => {
  expect(await loadAlerts({ logs: [ATE_NONE, otherLog] })).toMatchObject([
    { logs: [{ id: ATE_NONE.id }] },
  ]);
});

it('retains a symptom alert despite a later mild health log', async () => {
  const logs = [
    buildHealth(['headTilt'], 'severe', '12:00'),
    buildHealth(['sneezing'], 'mild', '13:00'),
  ];

  expect(await loadAlerts({ logs })).toHaveLength(1);
});

it('retains an unanswered alert regardless of its age', async () => {
  const logs = [buildFeeding('none', '12:00', { at: '2025-01-01T12:00:00.000Z' })];

  expect(await loadAlerts({ logs })).toHaveLength(1);
});

it('does not reopen a closed alert after logs that are not normal', async () => {
  const laterLogs = [buildFeeding('some', '14:00'), buildFeeding(undefined, '15:00')];

  expect(
    await loadAlerts({ logs: [ATE_NONE, buildFeeding('all', '13:00'), ...laterLogs] }),
  ).toEqual([]);
});

it('reopens an alert when its only normal log is deleted', async () => {
  const normalLog = buildFeeding('all', '13:00');
  const engine = await createEngine({ logs: [ATE_NONE, normalLog] });

  await engine.deleteRecord(HOUSEHOLD_ID, 'logs', normalLog);

  expect(await loadOpenAlerts(engine, HOUSEHOLD_ID)).toHaveLength(1);
});

it('does not reopen an alert when the later of two normal logs is edited', async () => {
  const laterLog = buildFeeding('all', '14:00');
  const engine = await createEngine({ logs: [ATE_NONE, buildFeeding('all', '13:00'), laterLog] });

  await engine.updateRecord(HOUSEHOLD_ID, 'logs', laterLog, { data: { appetite: 'some' } });

  expect(await loadOpenAlerts(engine, HOUSEHOLD_ID)).toEqual([]);
});

it('excludes only the log that a resolution names', async () => {
  const unseenLog = buildFeeding('none', '11:00');
  const alertResolutions = [buildAlertResolution({ logId: ATE_NONE.id })];

  expect(await loadAlerts({ logs: [ATE_NONE, unseenLog], alertResolutions })).toMatchObject([
    { logs: [{ id: unseenLog.id }] },
  ]);
});

it('groups the urgent logs of one rabbit into one alert', async () => {
  expect(await loadAlerts({ logs: [ATE_NONE, buildLitter('none', '13:00')] })).toMatchObject([
    { rabbit: { name: 'Clover' }, logs: [{ type: 'litter' }, { type: 'feeding' }] },
  ]);
});

it('omits an archived rabbit', async () => {
  expect(
    await loadAlerts({ rabbits: [buildRabbit({ archived: true })], logs: [ATE_NONE] }),
  ).toEqual([]);
});
