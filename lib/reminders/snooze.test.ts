import { TIME_ZONE } from '@/dev/testing/factories';
import { buildInstant } from '@/dev/testing/reminder-state';
import { computeSnoozeUntil } from '@/lib/reminders/snooze';

describe('computeSnoozeUntil', () => {
  const now = buildInstant(9, '09:41');

  it.each([
    ['15min', buildInstant(9, '09:56')],
    ['1h', buildInstant(9, '10:41')],
    ['3h', buildInstant(9, '12:41')],
    ['tomorrow', buildInstant(10, '09:00')],
  ])('counts %s from now for a passed occurrence', (option, expected) => {
    expect(computeSnoozeUntil(option, buildInstant(7, '08:00'), now, TIME_ZONE)).toBe(expected);
  });

  it('counts from the due time for an upcoming occurrence', () => {
    expect(computeSnoozeUntil('1h', buildInstant(9, '18:00'), now, TIME_ZONE)).toBe(
      buildInstant(9, '19:00'),
    );
  });

  it('keeps 09:00 across the start of DST', () => {
    const dueAt = Date.parse('2027-03-27T23:30:00+01:00');

    expect(computeSnoozeUntil('tomorrow', dueAt, dueAt, TIME_ZONE)).toBe(
      Date.parse('2027-03-28T09:00:00+02:00'),
    );
  });
});
