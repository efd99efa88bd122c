import { buildRabbit, buildReminderEvent, OTHER_USER_ID } from '@/dev/testing/factories';
import {
  buildInstant,
  buildIsoTime,
  buildReminderState,
  buildSnoozeEvent,
} from '@/dev/testing/reminder-state';
import { buildAgenda } from '@/lib/reminders/agenda';

const clover = buildRabbit();
const pepper = buildRabbit({ id: 'pepper', name: 'Pepper' });
const rabbits = [clover, pepper];

function buildMorningAgenda(...states) {
  const day = { from: buildInstant(9, '00:00'), to: buildInstant(10, '00:00') };
  return buildAgenda({ states, rabbits, day, now: buildInstant(9, '09:41') });
}

describe('buildAgenda', () => {
  it('lists a shared reminder once, in a group of all its rabbits before the empty groups', () => {
    const state = buildReminderState({ rabbitIds: [pepper.id, clover.id] }, [], rabbits);

    const { groups } = buildMorningAgenda(state);

    expect(groups.map((group) => [group.rabbits, group.items.length])).toEqual([
      [rabbits, 1],
      [[clover], 0],
      [[pepper], 0],
    ]);
  });

  it('keeps a completed item before the later open one', () => {
    const repeat = { kind: 'daily', timesOfDay: ['08:00', '20:00'] };

    const { groups } = buildMorningAgenda(buildReminderState({ repeat }, [buildReminderEvent()]));

    expect(groups[0].items.map((item) => item.status)).toEqual(['completed', 'upcoming']);
  });

  it('shows a completion in preference to a skip of the same occurrence', () => {
    const completion = buildReminderEvent({ byUserId: OTHER_USER_ID });
    const state = buildReminderState({}, [buildReminderEvent({ action: 'skipped' }), completion]);

    expect(buildMorningAgenda(state).groups[0].items).toMatchObject([
      { status: 'completed', events: [completion] },
    ]);
  });

  it('omits an occurrence that was due and completed yesterday', () => {
    const dueAt = buildIsoTime(8, '08:00');
    const state = buildReminderState({ startAt: dueAt }, [buildReminderEvent({ dueAt })]);

    expect(buildMorningAgenda(state).groups[0].items).toMatchObject([{ status: 'late' }]);
  });

  it.each([
    ['skipped', buildReminderEvent({ action: 'skipped' }), 0],
    [
      'snoozed until later today',
      buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(9, '12:00')),
      1,
    ],
    [
      'snoozed until tomorrow',
      buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(10, '09:00')),
      0,
    ],
  ])(
    'counts an occurrence toward progress only while it belongs to today: %s',
    (_name, event, expectedCount) => {
      expect(buildMorningAgenda(buildReminderState({}, [event])).progressItems).toHaveLength(
        expectedCount,
      );
    },
  );
});
