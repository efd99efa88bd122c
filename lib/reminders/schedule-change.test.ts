import fc from 'fast-check';

import { buildIsoTime } from '@/dev/testing/reminder-state';
import vectors from '@/fixtures/schedule-changes.json';
import {
  applyEvents,
  computeNextDueAt,
  listOpenOccurrences,
} from '@/lib/reminders/open-occurrences';
import { parseSchedule } from '@/lib/reminders/schedule';
import { computeEffectiveAt, moveStartAt } from '@/lib/reminders/schedule-change';

function parseFields(fields) {
  return parseSchedule(fields, fields.timeZone);
}

function applyChange(fields, change, events, now) {
  const updated = { ...fields, ...change };
  updated.startAt = moveStartAt(updated.startAt, fields.timeZone, updated.timeZone);
  const scheduleEffectiveAt = computeEffectiveAt(
    parseFields(fields),
    parseFields(updated),
    events,
    Date.parse(now),
  );
  return { ...updated, scheduleEffectiveAt };
}

function createTimesArbitrary(length) {
  const hours = ['07', '08', '10', '12', '13', '16', '19', '20', '22'];
  return fc.subarray(
    hours.map((hour) => `${hour}:00`),
    { minLength: length, maxLength: length },
  );
}

describe('computeEffectiveAt', () => {
  it.each(vectors)('$name', ({ schedule, events, now, changes, expectedNextDueAt }) => {
    const updated = changes.reduce(
      (fields, change) => applyChange(fields, change, events, now),
      schedule,
    );

    const nextDueAt = computeNextDueAt(applyEvents(parseFields(updated), events));

    expect(nextDueAt).toBe(expectedNextDueAt && Date.parse(expectedNextDueAt));
  });

  it('never leaves more open doses today than there were before the times moved', () => {
    const edits = fc.integer({ min: 1, max: 4 }).chain((doseCount) =>
      fc.record({
        previousTimes: createTimesArbitrary(doseCount),
        updatedTimes: createTimesArbitrary(doseCount),
        completedCount: fc.nat(doseCount),
        editTime: createTimesArbitrary(1).map(([time]) => time),
      }),
    );

    fc.assert(
      fc.property(edits, (edit) => {
        expect(countOpenDosesAfterEdit(edit)).toBeLessThanOrEqual(
          edit.previousTimes.length - edit.completedCount,
        );
      }),
      { seed: 20270109, numRuns: 300 },
    );
  });

  it('keeps every open dose of today when evenly spaced times move by up to three hours', () => {
    const edits = fc.record({
      previousTimes: fc.constant(['06:00', '13:00', '20:00']),
      updatedTimes: fc
        .integer({ min: -3, max: 3 })
        .map((shift) => [6, 13, 20].map((hour) => `${String(hour + shift).padStart(2, '0')}:00`)),
      completedCount: fc.nat(3),
      editTime: createTimesArbitrary(1).map(([time]) => time),
    });

    fc.assert(
      fc.property(edits, (edit) => {
        expect(countOpenDosesAfterEdit(edit)).toBe(3 - edit.completedCount);
      }),
      { seed: 20270109, numRuns: 300 },
    );
  });
});

function countOpenDosesAfterEdit({ previousTimes, updatedTimes, completedCount, editTime }) {
  const startAt = buildIsoTime(9, '00:00');
  const fields = {
    timeZone: 'Europe/Berlin',
    startAt,
    repeat: { kind: 'daily', timesOfDay: previousTimes },
  };
  const events = previousTimes
    .slice(0, completedCount)
    .map((time) => ({ action: 'completed', dueAt: buildIsoTime(9, time), at: startAt }));
  const change = { repeat: { kind: 'daily', timesOfDay: updatedTimes } };
  const updated = applyChange(fields, change, events, buildIsoTime(9, editTime));
  const today = { from: Date.parse(startAt), to: Date.parse(buildIsoTime(10, '00:00')) };
  return listOpenOccurrences(applyEvents(parseFields(updated), events), today).length;
}
