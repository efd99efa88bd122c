import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import {
  buildLog,
  buildPhoto,
  buildReminderEvent,
  buildVetRecord,
  HOUSEHOLD_ID,
} from '@/dev/testing/factories';
import { createOfflineHarness, buildPastTimestamp } from '@/dev/testing/sync-harness';

const MAX_VALUE_BYTES = 250_000;

describe('value size', () => {
  const rabbitIds = range(20).map(() => randomUUID());
  const types = ['feeding', 'water', 'hay', 'litter', 'behavior', 'weight', 'health'];

  function buildRotatingLog(index) {
    return buildLog({
      rabbitId: rabbitIds[index % 20],
      type: types[index % 7],
      data: { tags: [] },
      at: buildPastTimestamp((index * DAY_MS) / 200),
    });
  }

  it.each([
    ['20 rabbits and 200 logs a day', () => ({ logs: range(10_000).map(buildRotatingLog) })],
    ['logs that share one createdAt', () => ({ logs: range(3000).map(() => buildLog()) })],
    [
      'logs with long non-Latin notes',
      () => ({ logs: range(200).map(() => buildLog({ notes: '兎'.repeat(2000) })) }),
    ],
    [
      'vet records with recognized text',
      () => ({ vetRecords: range(20).map(() => buildVetRecord({ ocrText: 'x'.repeat(50_000) })) }),
    ],
    ['photos', () => ({ photos: range(2000).map(() => buildPhoto()) })],
  ])('stays bounded for %s', async (_description, buildRecords) => {
    const { storage } = await createOfflineHarness(buildRecords());

    const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
  });
});

describe('storage access with a history of more than 100 partitions', () => {
  let harness;

  function buildHistoryLog(index) {
    const at = buildPastTimestamp(index * HOUR_MS);
    if (index % 500 === 1) return buildLog({ at, type: 'feeding', data: { appetite: 'none' } });
    if (index % 100 === 0) return buildLog({ at, type: 'weight', data: { weightGrams: 1750 } });
    return buildLog({ at, rabbitId: `rabbit-${Math.floor(index / 1000)}` });
  }

  function buildHistoryEvent(index) {
    return buildReminderEvent({
      reminderId: `course-${Math.floor(index / 100)}`,
      dueAt: buildPastTimestamp(index * 4 * HOUR_MS),
    });
  }

  beforeAll(async () => {
    harness = await createOfflineHarness({
      logs: range(12_000).map(buildHistoryLog),
      reminderEvents: range(3000).map(buildHistoryEvent),
    });
  });
  beforeEach(() => harness.restartApp());
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['listLatestLogs', undefined, 2],
    ['listUrgentLogs', undefined, 1],
    ['listScheduleEvents', undefined, 4],
    ['listLogs', { types: ['weight'] }, 1],
    ['listLogs', { from: DEFAULT_NOW - DAY_MS }, 4],
    ['listLogs', { limit: 50 }, 4],
    ['listLogs', { rabbitId: 'rabbit-9', limit: 1 }, 3],
  ])('%s(%j) reads at most %i values', async (method, query, maxReadCount) => {
    const getItem = jest.spyOn(harness.storage, 'getItem');

    expect(await harness.engine[method](HOUSEHOLD_ID, query)).not.toEqual([]);
    expect(getItem.mock.calls.length).toBeLessThanOrEqual(maxReadCount);
  });

  it('reads only the account and the manifest at launch', async () => {
    const getItem = jest.spyOn(harness.storage, 'getItem');

    await harness.restartApp();

    expect(getItem).toHaveBeenCalledTimes(2);
  });

  it('writes one value for a save', async () => {
    const setItem = jest.spyOn(harness.storage, 'setItem').mockResolvedValue();

    await harness.createLog();

    expect(setItem).toHaveBeenCalledTimes(1);
  });
});
