import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import type { RecordsByCollection } from '@/dev/in-memory-server/in-memory-server';
import { buildRabbit, buildVetRecord, HOUSEHOLD_ID, RABBIT_ID } from '@/dev/testing/factories';
import { createReminderContext } from '@/dev/testing/reminder-context';
import { buildFeedingLog, buildWeightLogs, TEXT_CONTEXT } from '@/dev/testing/trends';
import { renderReportText } from '@/lib/reports/render-text';
import { loadVetSummary } from '@/lib/reports/vet-summary';
import { toIsoString } from '@/lib/time/calendar';

function createApp(records: RecordsByCollection = {}) {
  return createReminderContext({ records: { rabbits: [buildRabbit()], ...records } });
}

async function loadSummaryText(
  { syncEngine, household }: Awaited<ReturnType<typeof createApp>>,
  units = TEXT_CONTEXT.units,
) {
  const context = { ...TEXT_CONTEXT, units, now: DEFAULT_NOW };
  return renderReportText(await loadVetSummary(syncEngine, household, RABBIT_ID, context));
}

it('starts with the flags and symptoms', async () => {
  const logs = [
    ...buildWeightLogs({ 10: 2000, 0: 1750 }),
    buildFeedingLog(25, { appetite: 'none' }),
  ];

  const text = await loadSummaryText(await createApp({ logs }));

  expect(text.split('\n').slice(0, 10)).toEqual([
    'Vet summary for Clover',
    'Female',
    'Dec 10, 2026 to Jan 9, 2027',
    '',
    'FLAGS',
    '! 12.5% loss in 10 days: 2,000 g on Dec 30 to 1,750 g on Jan 9',
    '! No feeding logged in 24 h',
    '',
    'SYMPTOMS',
    '! Jan 8, 08:41: Ate none',
  ]);
});

it('includes a pending log', async () => {
  const app = await createApp();
  app.server.isReachable = false;
  await app.syncEngine.createRecord(HOUSEHOLD_ID, 'logs', {
    id: 'pending-log',
    rabbitId: RABBIT_ID,
    type: 'weight',
    at: toIsoString(DEFAULT_NOW),
    data: { weightGrams: 1034 },
  });

  expect(await loadSummaryText(app)).toContain('Latest: 1,034 g on Jan 9');
});

it('uses the units of the account', async () => {
  const vetRecords = [buildVetRecord({ vitals: { weightGrams: 1984, tempC: 38.5 } })];
  const units = { weightUnit: 'lbOz', temperatureUnit: 'fahrenheit', locale: 'en-US' } as const;

  const text = await loadSummaryText(await createApp({ vetRecords }), units);

  expect(text).toContain('Weight 4 lb 6 oz · Temperature 101.3 °F');
});

it('includes medication that began before the period and continues', async () => {
  const medications = [{ name: 'Meloxicam', dose: '0.5 ml', frequency: 'Daily' }];
  const app = await createApp({
    vetRecords: [buildVetRecord({ date: '2026-06-01', medications })],
  });

  expect(await loadSummaryText(app)).toContain('Meloxicam: 0.5 ml · Daily');
});

it('includes diagnoses from before the period', async () => {
  const vetRecords = [buildVetRecord({ date: '2026-06-01', diagnoses: ['Molar spurs'] })];

  expect(await loadSummaryText(await createApp({ vetRecords }))).toContain(
    'Earlier diagnoses: Molar spurs (June 2026)',
  );
});

it('includes the latest weight however old', async () => {
  const app = await createApp({ logs: buildWeightLogs({ 365: 2000 }) });

  expect(await loadSummaryText(app)).toContain('Latest: 2,000 g on Jan 9, 2026');
});

it('flags a loss from a high before the period', async () => {
  const app = await createApp({ logs: buildWeightLogs({ 110: 2000, 20: 1800 }) });

  expect(await loadSummaryText(app)).toContain('! 10% loss in 90 days');
});

it('omits symptoms from before the period', async () => {
  const app = await createApp({ logs: [buildFeedingLog(31 * 24, { appetite: 'none' })] });

  expect(await loadSummaryText(app)).toContain('SYMPTOMS\n- None logged');
});

it('omits the records of other rabbits', async () => {
  const app = await createApp({
    rabbits: [buildRabbit(), buildRabbit({ id: 'pepper', name: 'Pepper' })],
    logs: buildWeightLogs({ 0: 1620 }).map((log) => ({ ...log, rabbitId: 'pepper' })),
    vetRecords: [buildVetRecord({ rabbitId: 'pepper', vitals: { weightGrams: 1620 } })],
  });

  expect(await loadSummaryText(app)).not.toContain('1,620 g');
});
