import { orderBy, range } from 'es-toolkit';

import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { SeededRandom } from '@/dev/simulation/random';
import { selectLatestLogs, selectScheduleEvents } from '@/dev/simulation/reference-queries';
import {
  buildLog,
  buildRabbit,
  buildReminder,
  buildReminderEvent,
  HOUSEHOLD_ID,
} from '@/dev/testing/factories';
import { createOfflineHarness, buildPastTimestamp, listIds } from '@/dev/testing/sync-harness';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import { buildCreateBody } from '@/lib/sync/missing-records';

const RABBIT_IDS = ['clover', 'hazel', 'pip'];
const REMINDER_IDS = range(30).map((index) => `reminder-${index}`);
// A partition holds at most four such logs, so 150 of them need two index levels.
const LONG_NOTES = 'x'.repeat(15_000);
const TIME_RANGE = { from: DEFAULT_NOW - 20 * DAY_MS, to: DEFAULT_NOW - 5 * DAY_MS };

function drawTime(random) {
  return buildPastTimestamp(random.drawInteger(0, 60) * 12 * HOUR_MS);
}

function drawLog(random, index) {
  const details = random.drawItem([
    {},
    { type: 'weight', data: { weightGrams: 1750 } },
    { type: 'feeding', data: { appetite: 'none' } },
    { type: 'feeding', data: { appetite: 'all' } },
  ]);
  const times = { at: drawTime(random), createdAt: drawTime(random) };
  return buildLog({
    id: `log-${index}`,
    rabbitId: random.drawItem(RABBIT_IDS),
    notes: LONG_NOTES,
    ...times,
    ...details,
  });
}

function drawEvent(random, index) {
  const action = random.drawItem(['completed', 'skipped', 'snoozed']);
  return buildReminderEvent({
    id: `event-${index}`,
    reminderId: random.drawItem(REMINDER_IDS),
    action,
    dueAt: drawTime(random),
    at: drawTime(random),
  });
}

/** Deletes, edits and creates records at random. Returns the records that should remain. */
async function queueRandomWrites(engine, random, collection, records, createdRecords) {
  const expectedRecords = [...createdRecords];
  for (const record of createdRecords)
    await engine.createRecord(HOUSEHOLD_ID, collection, buildCreateBody(record));
  for (const record of records) {
    if (random.drawBoolean(0.25)) {
      await engine.deleteRecord(HOUSEHOLD_ID, collection, record);
    } else if (collection === 'logs' && random.drawBoolean(0.25)) {
      expectedRecords.push(
        await engine.updateRecord(HOUSEHOLD_ID, 'logs', record, {
          at: drawTime(random),
          rabbitId: random.drawItem(RABBIT_IDS),
        }),
      );
    } else {
      expectedRecords.push(record);
    }
  }
  return expectedRecords;
}

async function arrangeHistory(seed, writeState) {
  const random = new SeededRandom(seed);
  const logs = range(160).map((index) => drawLog(random, index));
  const events = range(260).map((index) => drawEvent(random, index));
  const harness = await createOfflineHarness({
    rabbits: RABBIT_IDS.map((id) => buildRabbit({ id })),
    reminders: REMINDER_IDS.map((id) => buildReminder({ id, rabbitIds: RABBIT_IDS })),
    logs: logs.slice(10),
    reminderEvents: events.slice(10),
  });
  const { engine } = harness;
  const expectedLogs = await queueRandomWrites(
    engine,
    random,
    'logs',
    logs.slice(10),
    logs.slice(0, 10),
  );
  const expectedEvents = await queueRandomWrites(
    engine,
    random,
    'reminderEvents',
    events.slice(10),
    events.slice(0, 10),
  );
  if (writeState === 'acknowledged') await harness.reconnect();
  await harness.restartApp();
  return {
    engine: harness.engine,
    logs: orderBy(expectedLogs, ['at', 'createdAt', 'id'], ['desc']),
    events: orderBy(expectedEvents, ['dueAt', 'createdAt', 'id'], ['desc']),
  };
}

function isInRange(instant) {
  return Date.parse(instant) >= TIME_RANGE.from && Date.parse(instant) < TIME_RANGE.to;
}

describe.each([
  [1, 'pending'],
  [2, 'acknowledged'],
])('queries equal a scan of random history %i with %s writes', (seed, writeState) => {
  let engine, logs, events;

  beforeAll(async () => {
    ({ engine, logs, events } = await arrangeHistory(seed, writeState));
  });

  it.each([
    ['nothing', {}, () => true],
    ['time range', TIME_RANGE, (log) => isInRange(log.at)],
    ['time range and limit', { ...TIME_RANGE, limit: 7 }, (log) => isInRange(log.at)],
    ['rabbit and limit', { rabbitId: 'pip', limit: 5 }, (log) => log.rabbitId === 'pip'],
    ['types', { types: ['weight', 'hay'] }, (log) => log.type !== 'feeding'],
  ])('listLogs filtered by %s', async (_description, query, matchesLog) => {
    expect(listIds(await engine.listLogs(HOUSEHOLD_ID, query))).toEqual(
      listIds(logs.filter(matchesLog).slice(0, query.limit)),
    );
  });

  it('listLatestLogs', async () => {
    expect(listIds(await engine.listLatestLogs(HOUSEHOLD_ID))).toEqual(
      listIds(selectLatestLogs(logs)),
    );
  });

  it('listUrgentLogs', async () => {
    expect(listIds(await engine.listUrgentLogs(HOUSEHOLD_ID))).toEqual(
      listIds(logs.filter(isUrgentLog)),
    );
  });

  it('listReminderEvents', async () => {
    const expectedEvents = events.filter(
      (event) => event.reminderId === 'reminder-1' && isInRange(event.dueAt),
    );

    expect(
      listIds(
        await engine.listReminderEvents(HOUSEHOLD_ID, { ...TIME_RANGE, reminderId: 'reminder-1' }),
      ),
    ).toEqual(listIds(expectedEvents));
  });

  it('listScheduleEvents', async () => {
    expect(listIds(await engine.listScheduleEvents(HOUSEHOLD_ID))).toEqual(
      listIds(selectScheduleEvents(events, DEFAULT_NOW)),
    );
  });
});

describe('listScheduleEvents', () => {
  it('returns a year-old completion right after the latest one is undone', async () => {
    const [latest, previous, oldest] = [0, 365, 730].map((dayCount) =>
      buildReminderEvent({ dueAt: buildPastTimestamp(dayCount * DAY_MS) }),
    );
    const { engine } = await createOfflineHarness({ reminderEvents: [oldest, previous, latest] });

    await engine.deleteRecord(HOUSEHOLD_ID, 'reminderEvents', latest);

    expect(listIds(await engine.listScheduleEvents(HOUSEHOLD_ID))).toEqual([previous.id]);
  });
});

describe('listLatestObservations', () => {
  it('returns the newest log of each appetite value', async () => {
    const logs = ['some', 'all', 'all'].map((appetite, dayCount) =>
      buildLog({ type: 'feeding', data: { appetite }, at: buildPastTimestamp(dayCount * DAY_MS) }),
    );
    const { engine } = await createOfflineHarness({ logs });

    expect(listIds(await engine.listLatestObservations(HOUSEHOLD_ID))).toEqual(
      listIds(logs.slice(0, 2)),
    );
  });
});

describe('listRecords', () => {
  it('returns the oldest record first', async () => {
    const rabbits = [
      buildRabbit({ id: 'newer' }),
      buildRabbit({ id: 'older', createdAt: buildPastTimestamp(DAY_MS) }),
    ];
    const { engine } = await createOfflineHarness({ rabbits });

    expect(listIds(await engine.listRecords(HOUSEHOLD_ID, 'rabbits'))).toEqual(['older', 'newer']);
  });
});
