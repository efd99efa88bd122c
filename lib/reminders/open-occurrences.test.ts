import vectors from '@/fixtures/recurrence.json';
import {
  applyEvents,
  computeNextDueAt,
  listOpenOccurrences,
} from '@/lib/reminders/open-occurrences';
import { parseSchedule } from '@/lib/reminders/schedule';

function buildState(vector) {
  return applyEvents(parseSchedule(vector, vector.timeZone), vector.events);
}

describe('computeNextDueAt', () => {
  it.each(vectors)('$name', (vector) => {
    const { nextDueAt } = vector.expected;

    expect(computeNextDueAt(buildState(vector))).toBe(nextDueAt && Date.parse(nextDueAt));
  });
});

describe('listOpenOccurrences', () => {
  it.each(vectors.filter((vector) => vector.range))('$name', (vector) => {
    const range = { from: Date.parse(vector.range.from), to: Date.parse(vector.range.to) };

    expect(listOpenOccurrences(buildState(vector), range)).toEqual(
      vector.expected.openOccurrences.map(({ dueAt, remindAt }) => ({
        dueAt: Date.parse(dueAt),
        remindAt: Date.parse(remindAt),
      })),
    );
  });
});
