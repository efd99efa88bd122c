import { buildRabbit, buildReminderEvent } from '@/dev/testing/factories';
import {
  buildInstant,
  buildIsoTime,
  buildReminderState,
  buildSnoozeEvent,
} from '@/dev/testing/reminder-state';
import { findNextDueItem, listCompletionChoices, listDueItems } from '@/lib/reminders/due-items';

const TWICE_DAILY = { repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] } };

function listStatuses(state, now) {
  return listDueItems(state, now, { to: now }).map(({ dueAt, status }) => [dueAt, status]);
}

describe('listDueItems', () => {
  it.each([
    ['08:00', 9, 'late'],
    ['08:00', 10, 'late'],
    ['08:01', 10, 'overdue'],
  ])('at %s on day %i marks an occurrence of 08:00 on day 9 as %s', (time, day, expectedStatus) => {
    const state = buildReminderState({ repeat: { kind: 'none' } });

    expect(listStatuses(state, buildInstant(day, time))).toEqual([
      [buildInstant(9, '08:00'), expectedStatus],
    ]);
  });

  it('lists the previous evening’s occurrence in the morning', () => {
    const state = buildReminderState({ startAt: buildIsoTime(8, '20:00') });

    expect(listStatuses(state, buildInstant(9, '07:00'))).toEqual([
      [buildInstant(8, '20:00'), 'late'],
    ]);
  });

  it('collapses passed occurrences into the latest, due since the earliest', () => {
    const state = buildReminderState({ startAt: buildIsoTime(5, '08:00') });

    const items = listDueItems(state, buildInstant(9, '09:00'), { limit: 0 });

    expect(items).toMatchObject([
      { dueAt: buildInstant(9, '08:00'), dueSince: buildInstant(5, '08:00'), status: 'overdue' },
    ]);
  });

  it('hides earlier occurrences while the latest is snoozed', () => {
    const snooze = buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(9, '10:00'));
    const state = buildReminderState({ startAt: buildIsoTime(5, '08:00') }, [snooze]);

    expect(listStatuses(state, buildInstant(9, '09:00'))).toEqual([
      [buildInstant(9, '08:00'), 'snoozed'],
    ]);
  });

  it('lists a later occurrence while an earlier one is snoozed', () => {
    const snooze = buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(10, '09:00'));

    expect(
      listStatuses(buildReminderState(TWICE_DAILY, [snooze]), buildInstant(9, '20:00')),
    ).toEqual([
      [buildInstant(9, '20:00'), 'late'],
      [buildInstant(9, '08:00'), 'snoozed'],
    ]);
  });

  it('counts the 24 hours until overdue from the end of a snooze', () => {
    const snooze = buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(10, '09:00'));
    const state = buildReminderState({ repeat: { kind: 'none' } }, [snooze]);

    expect(listStatuses(state, buildInstant(10, '09:00'))).toEqual([
      [buildInstant(9, '08:00'), 'late'],
    ]);
  });

  it('lists nothing when every rabbit of the reminder is archived', () => {
    const state = buildReminderState({}, [], [buildRabbit({ archived: true })]);

    expect(listStatuses(state, buildInstant(9, '09:00'))).toEqual([]);
  });
});

describe('findNextDueItem', () => {
  it('prefers the item that has been due the longest', () => {
    const states = [
      buildReminderState({ title: 'Greens', startAt: buildIsoTime(9, '18:00') }),
      buildReminderState({ title: 'Nails', startAt: buildIsoTime(7, '10:00') }),
    ];

    expect(findNextDueItem(states, buildInstant(9, '09:00')).state.reminder.title).toBe('Nails');
  });
});

describe('listCompletionChoices', () => {
  const state = buildReminderState({ ...TWICE_DAILY, startAt: buildIsoTime(8, '08:00') }, [
    buildReminderEvent({ dueAt: buildIsoTime(8, '20:00') }),
  ]);

  it('offers only the occurrence itself when no other has passed', () => {
    const dueAt = buildInstant(9, '08:00');

    expect(listCompletionChoices(state, dueAt, buildInstant(9, '07:00'))).toEqual([dueAt]);
  });

  it('offers the earlier open occurrence that an early completion would close', () => {
    const choices = listCompletionChoices(
      state,
      buildInstant(9, '20:00'),
      buildInstant(9, '07:00'),
    );

    expect(choices).toEqual([buildInstant(9, '20:00'), buildInstant(9, '08:00')]);
  });

  it('offers only the missed occurrence when completing from history', () => {
    const dueAt = buildInstant(8, '08:00');

    expect(listCompletionChoices(state, dueAt, buildInstant(9, '21:00'))).toEqual([dueAt]);
  });
});
