import {
  buildFormatter,
  buildLog,
  buildRabbit,
  buildReminder,
  buildReminderEvent,
  buildVetRecord,
  HOUSEHOLD_ID,
  RABBIT_ID,
  TIME_ZONE,
} from '@/dev/testing/factories';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { buildEmergencyCard, loadEmergencyRecords } from '@/lib/emergency/emergency-card';
import { renderReportText } from '@/lib/reports/render-text';

const PEPPER = buildRabbit({ id: '00000000-0000-4000-8000-0000000000b2', name: 'Pepper' });

async function renderCard(records = {}) {
  const { services, clock } = await createSyncedTestApp({
    records: { rabbits: [buildRabbit(), PEPPER], ...records },
  });
  const household = { id: HOUSEHOLD_ID, timeZone: TIME_ZONE };
  const card = buildEmergencyCard(
    await loadEmergencyRecords(services.syncEngine, household, RABBIT_ID),
    {
      formatter: buildFormatter(),
      now: clock.now(),
      getMemberName: () => 'Sam',
      units: { weightUnit: 'g', locale: 'en-US' },
    },
  );
  return renderReportText(card);
}

function buildNoonLog(dayOfMonth, type, data) {
  return buildLog({ type, data, at: buildIsoTime(dayOfMonth, '12:00') });
}

it('reports missing observations as not logged', async () => {
  expect(await renderCard()).toContain(
    '- Food: Not logged\n- Droppings: Not logged\n- Weight: Not logged',
  );
});

it('adds the last eaten meal after a refused one', async () => {
  const logs = [
    buildNoonLog(7, 'feeding', { appetite: 'some' }),
    buildNoonLog(8, 'feeding', { appetite: 'none' }),
  ];

  expect(await renderCard({ logs })).toContain('Last seen eating: Ate some\n  Jan 7, 2027, 12:00');
});

it('skips litter logs without a droppings value', async () => {
  const logs = [
    buildNoonLog(7, 'litter', { state: 'clean', fecalOutput: 'small' }),
    buildNoonLog(8, 'litter', { state: 'changed' }),
  ];

  expect(await renderCard({ logs })).toContain('Droppings: Small droppings\n  Jan 7, 2027, 12:00');
});

it('takes the weight from a vet visit that is later than the last weight log', async () => {
  const logs = [buildNoonLog(2, 'weight', { weightGrams: 2000 })];
  const vetRecords = [buildVetRecord({ vitals: { weightGrams: 1934 } })];

  expect(await renderCard({ logs, vetRecords })).toMatch(/Weight: 1,934\sg/);
});

it('lists a repeated diagnosis once, with its latest date', async () => {
  const vetRecords = ['2026-03-01', '2027-01-08'].map((date) =>
    buildVetRecord({ date, diagnoses: ['Molar spurs'] }),
  );

  expect(await renderCard({ vetRecords })).toContain('DIAGNOSES\n- Molar spurs\n  Jan 8, 2027\n\n');
});

it('states the last dose of a current medication', async () => {
  const reminders = [buildReminder({ title: 'Meloxicam', category: 'medication' })];
  const reminderEvents = [buildReminderEvent({ at: buildIsoTime(9, '08:05') })];

  expect(await renderCard({ reminders, reminderEvents })).toContain(
    'Last recorded dose Jan 9, 2027, 08:05',
  );
});

it("omits another rabbit's records", async () => {
  const logs = [buildLog({ rabbitId: PEPPER.id, type: 'feeding', data: { appetite: 'none' } })];
  const medications = [{ name: 'Meloxicam', dose: '', frequency: '' }];
  const vetRecords = [
    buildVetRecord({ rabbitId: PEPPER.id, diagnoses: ['Arthritis'], medications }),
  ];

  expect(await renderCard({ logs, vetRecords })).toBe(await renderCard());
});
