import { range } from 'es-toolkit';
import fc from 'fast-check';
import { DateTime } from 'luxon';

import { iterateOccurrencesBackward, listOccurrences } from '@/lib/reminders/recurrence';
import { parseSchedule } from '@/lib/reminders/schedule';
import { toTimeOfDay } from '@/lib/reminders/wall-clock';

const PARAMETERS = { seed: 20270109, numRuns: 150 };
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Honolulu',
];

function createScheduleArbitrary({ minHour, maxHour }) {
  const timeOfDay = fc
    .integer({ min: minHour * 4, max: maxHour * 4 - 1 })
    .map((quarterHourCount) => toTimeOfDay(quarterHourCount * 15 * 60_000));
  return fc
    .record({
      timeZone: fc.constantFrom(...TIME_ZONES),
      dayOffset: fc.integer({ min: 0, max: 1500 }),
      repeat: fc.record({
        kind: fc.constantFrom('daily', 'everyNDays', 'weekly', 'monthly', 'yearly'),
        n: fc.integer({ min: 1, max: 45 }),
        weekdays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        timesOfDay: fc.uniqueArray(timeOfDay, { minLength: 1, maxLength: 3 }),
      }),
    })
    .map(({ timeZone, dayOffset, repeat }) => {
      const start = DateTime.fromISO('2024-01-01', { zone: timeZone }).plus({ days: dayOffset });
      return {
        start,
        repeat,
        schedule: parseSchedule({ startAt: start.toISO(), repeat }, timeZone),
      };
    });
}

/** A reference implementation that steps from `start` with Luxon's calendar arithmetic. */
function listExpectedOccurrences(start, repeat, limit) {
  const unit = { monthly: 'months', yearly: 'years' }[repeat.kind] ?? 'days';
  const step = repeat.kind === 'everyNDays' ? repeat.n : 1;
  return range(limit * 7)
    .map((index) => start.setZone('utc', { keepLocalTime: true }).plus({ [unit]: index * step }))
    .filter((date) => repeat.kind !== 'weekly' || repeat.weekdays.includes(date.weekday))
    .flatMap((date) => [...repeat.timesOfDay].sort().map((time) => `${date.toISODate()}T${time}`))
    .slice(0, limit)
    .map((localTime) => DateTime.fromISO(localTime, { zone: start.zone }).toMillis());
}

describe('occurrences', () => {
  const anySchedule = createScheduleArbitrary({ minHour: 0, maxHour: 24 });

  it('match calendar arithmetic outside the hours of DST transitions', () => {
    const daytimeSchedule = createScheduleArbitrary({ minHour: 4, maxHour: 22 });

    fc.assert(
      fc.property(daytimeSchedule, ({ start, repeat, schedule }) => {
        expect(listOccurrences(schedule, { limit: 15 })).toEqual(
          listExpectedOccurrences(start, repeat, 15),
        );
      }),
      PARAMETERS,
    );
  });

  it('increase strictly', () => {
    fc.assert(
      fc.property(anySchedule, ({ schedule }) => {
        const dueTimes = listOccurrences(schedule, { limit: 40 });

        expect(dueTimes).toEqual([...new Set(dueTimes)].sort((left, right) => left - right));
      }),
      PARAMETERS,
    );
  });

  it('are the same after a jump as after iterating from the start', () => {
    fc.assert(
      fc.property(anySchedule, fc.nat(29), ({ schedule }, index) => {
        const dueTimes = listOccurrences(schedule, { limit: 40 });

        const afterJump = listOccurrences(schedule, { from: dueTimes[index] + 1, limit: 10 });

        expect(afterJump).toEqual(dueTimes.slice(index + 1, index + 11));
      }),
      PARAMETERS,
    );
  });

  it('are the same backward as forward', () => {
    fc.assert(
      fc.property(anySchedule, ({ schedule }) => {
        const dueTimes = listOccurrences(schedule, { limit: 40 });

        const backward = [...iterateOccurrencesBackward(schedule, dueTimes.at(-1) + 1)];

        expect(backward.reverse()).toEqual(dueTimes);
      }),
      PARAMETERS,
    );
  });
});
