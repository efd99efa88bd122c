import {
  buildRabbit,
  buildReminderEvent,
  OTHER_USER_ID,
  REMINDER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import {
  buildHouseholdSnapshot,
  buildHouseholdSummary,
} from '@/dev/testing/notification-factories';
import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { DEFAULT_MUTE_SETTINGS } from '@/lib/notifications/notification-settings';
import {
  listUnansweredNotifications,
  planReminderNotifications,
} from '@/lib/notifications/plan-reminders';

const TWICE_DAILY = { kind: 'daily', timesOfDay: ['08:00', '20:00'] };
const TWELVE_TIMES_DAILY = {
  kind: 'daily',
  timesOfDay: Array.from({ length: 12 }, (_, index) => `${index + 10}:00`),
};

function buildInput(snapshots, { now = buildInstant(9, '07:00'), ...settings } = {}) {
  const recipient = { id: USER_ID, households: snapshots.map(({ household }) => household) };
  return { snapshots, recipient, now, settings: { ...DEFAULT_MUTE_SETTINGS, ...settings } };
}

function planState(state, options = {}, snapshotOverrides = {}) {
  return planReminderNotifications(
    buildInput([buildHouseholdSnapshot([state], snapshotOverrides)], options),
  );
}

function listTriggerTimes(requests, kind = 'reminder') {
  return requests.filter(({ payload }) => payload.kind === kind).map(({ triggerAt }) => triggerAt);
}

function buildSnooze(snoozeUntil) {
  return buildReminderEvent({ action: 'snoozed', snoozeUntil });
}

describe('planReminderNotifications', () => {
  it('plans each occurrence of the next 7 days', () => {
    const expectedTimes = [9, 10, 11, 12, 13, 14, 15].map((day) => buildInstant(day, '08:00'));

    expect(listTriggerTimes(planState(buildReminderState()))).toEqual(expectedTimes);
  });

  it('plans at most 60 reminders', () => {
    expect(
      listTriggerTimes(planState(buildReminderState({ repeat: TWELVE_TIMES_DAILY }))),
    ).toHaveLength(60);
  });

  it.each([
    ['the 61st occurrence', { repeat: TWELVE_TIMES_DAILY }, buildInstant(14, '10:00')],
    ['the first occurrence after 7 days', {}, buildInstant(16, '08:00')],
    [
      'a checkup three weeks away',
      { repeat: { kind: 'none' }, startAt: buildIsoTime(30, '11:00') },
      buildInstant(30, '11:00'),
    ],
  ])('asks to open the app at %s', (_name, overrides, expectedTime) => {
    expect(listTriggerTimes(planState(buildReminderState(overrides)), 'scheduleEnd')).toEqual([
      expectedTime,
    ]);
  });

  it('does not ask to open the app when every occurrence is planned', () => {
    expect(
      listTriggerTimes(planState(buildReminderState({ endDate: '2027-01-11' })), 'scheduleEnd'),
    ).toEqual([]);
  });

  it('orders the occurrences of all households by time', () => {
    const household = buildHouseholdSummary({ id: 'other-household', name: 'Warren' });
    const snapshots = [
      buildHouseholdSnapshot([buildReminderState()]),
      buildHouseholdSnapshot([buildReminderState({ startAt: buildIsoTime(9, '07:30') })], {
        household,
      }),
    ];

    const [first, second] = planReminderNotifications(buildInput(snapshots));

    expect([first.body, second.body]).toEqual(['Due 07:30 · Warren', 'Due 08:00 · Burrow']);
  });

  it('omits an occurrence that was completed early', () => {
    const [first] = planState(buildReminderState({}, [buildReminderEvent()]));

    expect(first.triggerAt).toBe(buildInstant(10, '08:00'));
  });

  it('plans 20:00 when 08:00 is snoozed until tomorrow', () => {
    const state = buildReminderState({ repeat: TWICE_DAILY }, [
      buildSnooze(buildIsoTime(10, '09:00')),
    ]);

    const bodies = planState(state, { now: buildInstant(9, '08:05') }).map(({ body }) => body);

    expect(bodies.slice(0, 3)).toEqual(['Due 20:00', 'Due 08:00', 'Snoozed from yesterday 08:00']);
  });

  it('plans nothing after the access of a sitter ends', () => {
    const requests = planState(
      buildReminderState(),
      {},
      { accessEndsAt: buildInstant(10, '08:00') },
    );

    expect(requests.map(({ triggerAt }) => triggerAt)).toEqual([buildInstant(9, '08:00')]);
  });

  it.each([
    ['a paused reminder', buildReminderState({ paused: true }), {}],
    ['an archived rabbit', buildReminderState({}, [], [buildRabbit({ archived: true })]), {}],
    ['a muted category', buildReminderState(), { mutedCategories: ['meal'] }],
    [
      'a muted assignment to another member',
      buildReminderState({ assigneeId: OTHER_USER_ID }),
      { isAssignedToOthersMuted: true },
    ],
  ])('plans nothing for %s', (_name, state, settings) => {
    expect(planState(state, settings)).toEqual([]);
  });

  it.each([USER_ID, null])(
    'plans assigneeId %s while assignments to others are muted',
    (assigneeId) => {
      expect(
        listTriggerTimes(
          planState(buildReminderState({ assigneeId }), { isAssignedToOthersMuted: true }),
        ),
      ).toHaveLength(7);
    },
  );
});

describe('the content of a reminder notification', () => {
  it.each([
    ['the rabbit', {}, { title: 'Breakfast for Clover' }],
    ['another assignee', { assigneeId: OTHER_USER_ID }, { body: 'Due 08:00 · Assigned to Sam' }],
    ['the recipient as assignee', { assigneeId: USER_ID }, { body: 'Due 08:00 · Assigned to you' }],
    ['the notes', { notes: 'Half a cup' }, { body: 'Due 08:00\nHalf a cup' }],
    ['the medication channel', { category: 'medication' }, { channel: 'medication' }],
  ])('includes %s', (_name, overrides, expected) => {
    expect(planState(buildReminderState(overrides))[0]).toMatchObject(expected);
  });

  it.each([
    ['caregiver', 'reminder'],
    ['viewer', undefined],
  ])('gives a %s the action set %s', (role, expectedActionSet) => {
    const [request] = planState(
      buildReminderState(),
      {},
      { household: buildHouseholdSummary({ role }) },
    );

    expect(request.actionSet).toBe(expectedActionSet);
  });
});

describe('listUnansweredNotifications', () => {
  function listIds(state, now) {
    const input = buildInput([buildHouseholdSnapshot([state])], { now });
    return listUnansweredNotifications(input).map(({ id }) => id);
  }

  function buildId(dueAt, remindAt = dueAt) {
    return `reminder:${REMINDER_ID}:${dueAt}:${remindAt}`;
  }

  it('lists only the latest of several passed occurrences', () => {
    expect(listIds(buildReminderState(), buildInstant(10, '09:00'))).toEqual([
      buildId(buildInstant(10, '08:00')),
    ]);
  });

  it.each(['completed', 'skipped'])('omits a %s occurrence', (action) => {
    expect(
      listIds(buildReminderState({}, [buildReminderEvent({ action })]), buildInstant(9, '09:00')),
    ).toEqual([]);
  });

  it('omits an occurrence during its snooze', () => {
    const state = buildReminderState({}, [buildSnooze(buildIsoTime(9, '09:00'))]);

    expect(listIds(state, buildInstant(9, '08:30'))).toEqual([]);
  });

  it('lists the notification of a snooze that has ended', () => {
    const state = buildReminderState({}, [buildSnooze(buildIsoTime(9, '09:00'))]);

    expect(listIds(state, buildInstant(9, '09:00'))).toEqual([
      buildId(buildInstant(9, '08:00'), buildInstant(9, '09:00')),
    ]);
  });
});
