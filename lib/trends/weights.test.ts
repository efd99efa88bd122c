import { buildRabbit, buildVetRecord, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { createReminderContext } from '@/dev/testing/reminder-context';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { buildWeightLog, buildWeightLogs } from '@/dev/testing/trends';
import type { LogEntry, VetRecord } from '@/lib/api/types';
import { listWeights, loadLatestWeight } from '@/lib/trends/weights';

function buildVisit(date: string, createdAt = buildIsoTime(9, '09:00')) {
  return buildVetRecord({ date, createdAt, updatedAt: createdAt, vitals: { weightGrams: 1900 } });
}

function listGrams(logs: LogEntry[], vetRecords: VetRecord[] = []) {
  return listWeights(logs, vetRecords, TIME_ZONE).map(({ grams }) => grams);
}

describe('listWeights', () => {
  it('merges logs and vet vitals by observation time', () => {
    const logs = buildWeightLogs({ 10: 2000, 1: 1800 });

    expect(listGrams(logs, [buildVisit('2027-01-04')])).toEqual([2000, 1900, 1800]);
  });

  it('orders a backdated log by its observation time', () => {
    const backdatedLog = {
      ...buildWeightLog(buildIsoTime(1, '08:00'), 2000),
      createdAt: buildIsoTime(9, '08:00'),
    };

    expect(listGrams([...buildWeightLogs({ 2: 1800 }), backdatedLog])).toEqual([2000, 1800]);
  });

  it('orders logs with the same observation time by creation time', () => {
    const firstLog = buildWeightLog(buildIsoTime(8, '08:00'), 2000);
    const secondLog = { ...buildWeightLog(firstLog.at, 1990), createdAt: buildIsoTime(8, '09:00') };

    expect(listGrams([secondLog, firstLog])).toEqual([2000, 1990]);
  });

  it('orders a visit that was recorded on its own date by its creation time', () => {
    const log = buildWeightLog(buildIsoTime(8, '14:00'), 2000);
    const visit = buildVisit('2027-01-08', buildIsoTime(8, '18:00'));

    expect(listGrams([log], [visit])).toEqual([2000, 1900]);
  });

  it('orders a future-dated visit before the weights logged after it was saved', () => {
    const visit = buildVisit('2027-12-01', buildIsoTime(2, '18:00'));

    expect(listGrams(buildWeightLogs({ 0: 1800 }), [visit])).toEqual([1900, 1800]);
  });

  it('ignores a visit without a weight', () => {
    expect(listGrams([], [buildVetRecord({ vitals: { tempC: 39 } })])).toEqual([]);
  });
});

describe('loadLatestWeight', () => {
  it('returns a vet weight that is newer than the latest log', async () => {
    const { syncEngine, household } = await createReminderContext({
      records: {
        rabbits: [buildRabbit()],
        logs: buildWeightLogs({ 10: 2000 }),
        vetRecords: [buildVisit('2027-01-04')],
      },
    });

    const weight = await loadLatestWeight(syncEngine, household, RABBIT_ID);

    expect(weight).toMatchObject({ grams: 1900, source: 'vet' });
  });
});
