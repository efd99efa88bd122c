import { buildReminderEvent, OTHER_USER_ID } from '@/dev/testing/factories';
import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { listDuplicateDoses } from '@/lib/reminders/duplicate-doses';

describe('listDuplicateDoses', () => {
  const now = buildInstant(9, '09:41');
  const firstDose = buildReminderEvent();
  const secondDose = buildReminderEvent({ byUserId: OTHER_USER_ID, at: buildIsoTime(9, '08:20') });
  const medication = buildReminderState({ category: 'medication' }, [secondDose, firstDose]);

  it('lists both completions of one occurrence, the earliest first', () => {
    expect(listDuplicateDoses([medication], now)).toMatchObject([
      { doses: [firstDose, secondDose] },
    ]);
  });

  it('pairs a completion of the previous schedule with one of the moved occurrence', () => {
    const moved = {
      category: 'medication',
      startAt: buildIsoTime(9, '09:00'),
      scheduleEffectiveAt: buildIsoTime(9, '07:00'),
    };
    const state = buildReminderState(moved, [
      firstDose,
      buildReminderEvent({ dueAt: moved.startAt }),
    ]);

    expect(listDuplicateDoses([state], now)).toHaveLength(1);
  });

  it('ignores other categories', () => {
    expect(listDuplicateDoses([buildReminderState({}, [firstDose, secondDose])], now)).toEqual([]);
  });

  it('expires two days after the later dose', () => {
    expect(listDuplicateDoses([medication], buildInstant(11, '08:20'))).toEqual([]);
  });
});
