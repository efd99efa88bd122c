import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { describeCourseProgress, isCurrentMedication } from '@/lib/reminders/course';

function buildCourse(overrides = {}) {
  return buildReminderState({
    category: 'medication',
    startAt: buildIsoTime(7, '08:00'),
    repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
    endDate: '2027-01-13',
    ...overrides,
  });
}

describe('describeCourseProgress', () => {
  it.each([
    ['a twice-daily course', {}, 'Dose 5 of 14'],
    ['a course that starts in the evening', { startAt: buildIsoTime(7, '14:00') }, 'Dose 4 of 13'],
    ['an edited course', { scheduleEffectiveAt: buildIsoTime(9, '00:00') }, 'Dose 5 of 14'],
    ['a course on alternate days', { repeat: { kind: 'everyNDays', n: 2 } }, 'Dose 2 of 4'],
    ['a medication without an end date', { endDate: null }, null],
    ['another category', { category: 'meal' }, null],
  ])('describes 08:00 on day 9 of %s', (_name, overrides, expected) => {
    expect(describeCourseProgress(buildCourse(overrides), buildInstant(9, '08:00'))).toBe(expected);
  });
});

describe('isCurrentMedication', () => {
  it.each([
    [6, false],
    [7, true],
    [13, true],
    [14, false],
  ])('on day %i returns %s', (day, expected) => {
    expect(isCurrentMedication(buildCourse(), buildInstant(day, '23:00'))).toBe(expected);
  });

  it('excludes a paused course', () => {
    expect(isCurrentMedication(buildCourse({ paused: true }), buildInstant(9, '09:00'))).toBe(
      false,
    );
  });
});
