import { buildRabbit, buildReminder, buildReminderEvent, TIME_ZONE } from '@/dev/testing/factories';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import { findDoseConflict } from '@/lib/reminders/dose-guard';
import { findLastDose } from '@/lib/reminders/doses';
import { listDuplicateDoses } from '@/lib/reminders/duplicate-doses';
import { buildReminderStates } from '@/lib/reminders/reminder-state';

const MELOXICAM = { title: 'Meloxicam', category: 'medication', medicationId: 'prescription' };
const MORNING_DOSE = buildReminderEvent();

/** Builds a daily 08:00 reminder with `MORNING_DOSE`, and a copy of it with `overrides`. */
function buildTwoStates(overrides = {}, otherEvents = []) {
  const records = {
    rabbits: [buildRabbit(), buildRabbit({ id: 'hazel' })],
    reminders: [
      buildReminder(MELOXICAM),
      buildReminder({ ...MELOXICAM, id: 'second', ...overrides }),
    ],
    events: [MORNING_DOSE, ...otherEvents],
  };
  return buildReminderStates(records, TIME_ZONE);
}

describe('findLastDose', () => {
  it.each([
    ['title', { title: 'meloxicam ', medicationId: null }],
    ['prescription', { title: 'Pain relief' }],
  ])('includes a reminder with the same %s', (_description, overrides) => {
    expect(findLastDose(buildTwoStates(overrides)[1])).toEqual(MORNING_DOSE);
  });

  it.each([
    ['medicine', { title: 'Cisapride', medicationId: null }],
    ['rabbit', { rabbitIds: ['hazel'] }],
    ['category', { category: 'other' }],
  ])('excludes a reminder of another %s', (_description, overrides) => {
    expect(findLastDose(buildTwoStates(overrides)[1])).toBeUndefined();
  });
});

describe('two reminders for one medicine', () => {
  it.each([
    ['08:00', 'alreadyGiven'],
    ['09:00', 'recentDose'],
    ['18:00', undefined],
  ])('after a dose at 08:00, the one at %s has the conflict %s', (time, expectedKind) => {
    const [, state] = buildTwoStates({ startAt: buildIsoTime(9, time) });
    const dueAt = buildInstant(9, time);

    expect(findDoseConflict(state, dueAt, dueAt)?.kind).toBe(expectedKind);
  });

  it('yield one duplicate when both are completed for the same time', () => {
    const states = buildTwoStates({}, [buildReminderEvent({ reminderId: 'second' })]);

    expect(listDuplicateDoses(states, buildInstant(9, '09:00'))).toHaveLength(1);
  });
});
