import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, WEEK_MS } from '@/constants/durations';
import { buildReminderEvent } from '@/dev/testing/factories';
import { buildHouseholdSnapshot } from '@/dev/testing/notification-factories';
import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { toIsoString } from '@/lib/time/calendar';
import { buildWidgetTimeline } from '@/lib/widget/widget-timeline';

const NOW = buildInstant(9, '07:00');

/** Selects the entry that the native widgets show at `instant`. */
function findEntry(states, instant, { computedAt = NOW, ...overrides } = {}) {
  const timeline = buildWidgetTimeline(buildHouseholdSnapshot(states, overrides), computedAt);
  return timeline.findLast(({ startAt }) => startAt <= instant);
}

it('lists the three reminders that are due first', () => {
  const states = ['20:00', '09:00', '12:00', '08:00'].map((time) =>
    buildReminderState({ title: time, startAt: buildIsoTime(9, time) }),
  );

  expect(findEntry(states, NOW).rows.map(({ title }) => title)).toEqual([
    '08:00',
    '09:00',
    '12:00',
  ]);
});

it('names the household and the rabbit', () => {
  expect(findEntry([buildReminderState()], NOW)).toMatchObject({
    heading: 'Burrow',
    rows: [{ title: 'Breakfast', rabbitNames: 'Clover' }],
  });
});

it.each([
  [9, '23:59', 'Due tomorrow 08:00', 'upcoming'],
  [10, '00:00', 'Due 08:00', 'upcoming'],
  [10, '08:00', 'Due since 08:00', 'late'],
  [11, '00:00', 'Due since yesterday 08:00', 'late'],
  [11, '08:01', 'Overdue since yesterday', 'overdue'],
])('on day %i at %s reads "%s" without the app running', (day, time, dueLabel, status) => {
  const state = buildReminderState({}, [buildReminderEvent()]);

  expect(findEntry([state], buildInstant(day, time)).rows).toMatchObject([{ dueLabel, status }]);
});

it('shows 20:00 when 08:00 is snoozed until tomorrow', () => {
  const snooze = buildReminderEvent({ action: 'snoozed', snoozeUntil: buildIsoTime(10, '09:00') });
  const state = buildReminderState({ repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] } }, [
    snooze,
  ]);

  expect(findEntry([state], buildInstant(9, '12:00')).rows[0].dueLabel).toBe('Due 20:00');
});

it('has an empty state', () => {
  expect(findEntry([], NOW)).toMatchObject({ rows: [], message: 'No reminders coming up.' });
});

it('asks to open the app after 7 days', () => {
  expect(findEntry([buildReminderState()], NOW + WEEK_MS)).toMatchObject({
    rows: [],
    message: 'Open Hayloft to see what’s due.',
  });
});

it('hides the household when the access of a sitter ends', () => {
  const accessEndsAt = buildInstant(10, '18:00');

  expect(findEntry([buildReminderState()], accessEndsAt, { accessEndsAt })).toMatchObject({
    heading: 'Hayloft',
    rows: [],
  });
});

describe('a precomputed entry', () => {
  const stateArbitrary = fc
    .record({
      startHour: fc.integer({ min: -48, max: 72 }),
      repeat: fc.constantFrom({ kind: 'none' }, { kind: 'daily' }, { kind: 'everyNDays', n: 3 }),
      snoozedDay: fc.integer({ min: 0, max: 3 }),
      snoozeHours: fc.integer({ min: 1, max: 30 }),
    })
    .map(({ startHour, repeat, snoozedDay, snoozeHours }) => {
      const [startAt, dueAt, snoozeUntil] = [0, 24 * snoozedDay, 24 * snoozedDay + snoozeHours].map(
        (hours) => toIsoString(NOW + (startHour + hours) * HOUR_MS),
      );
      return buildReminderState({ title: startAt, startAt, repeat }, [
        buildReminderEvent({ action: 'snoozed', dueAt, snoozeUntil }),
      ]);
    });

  it('equals the entry that the app would compute at that instant', () => {
    const minuteArbitrary = fc.integer({ min: 0, max: WEEK_MS / MINUTE_MS - 1 });
    const property = fc.property(
      fc.array(stateArbitrary, { maxLength: 6 }),
      minuteArbitrary,
      (states, minute) => {
        const instant = NOW + minute * MINUTE_MS;
        expect(findEntry(states, instant).rows).toEqual(
          findEntry(states, instant, { computedAt: instant }).rows,
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
