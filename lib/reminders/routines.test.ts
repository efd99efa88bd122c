import { buildReminder, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import { buildRoutineReminders, listDefaultRoutines } from '@/lib/reminders/routines';

const now = buildInstant(9, '12:00');
const routines = listDefaultRoutines('2027-01-09');

function buildReminders({ title, rabbitIds = [RABBIT_ID], existing = [], ...overrides }) {
  const routine = {
    ...routines.find((candidate) => candidate.title === title),
    isSelected: true,
    ...overrides,
  };
  return buildRoutineReminders({ routines: [routine], rabbitIds }, existing, now, TIME_ZONE);
}

describe('buildRoutineReminders', () => {
  it.each([
    ['Breakfast', buildIsoTime(10, '08:00')],
    ['Evening greens', buildIsoTime(9, '18:00')],
    ['Clean the pen', buildIsoTime(16, '10:00')],
  ])('starts %s at its next occurrence', (title, startAt) => {
    expect(buildReminders({ title })).toMatchObject([{ startAt }]);
  });

  it('keeps a yearly routine on today’s date after its time has passed', () => {
    const reminders = buildReminders({ title: 'Vaccination', startDate: '2027-01-09' });

    expect(reminders).toMatchObject([{ startAt: buildIsoTime(9, '10:00') }]);
  });

  it('omits a rabbit that has a reminder with the same title', () => {
    const existing = [buildReminder({ title: 'BREAKFAST' })];

    const reminders = buildReminders({
      title: 'Breakfast',
      rabbitIds: [RABBIT_ID, 'pepper'],
      existing,
    });

    expect(reminders).toMatchObject([{ rabbitIds: ['pepper'] }]);
  });

  it('omits a routine that every selected rabbit has', () => {
    expect(buildReminders({ title: 'Breakfast', existing: [buildReminder()] })).toEqual([]);
  });
});
