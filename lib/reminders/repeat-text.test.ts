import { buildFormatter } from '@/dev/testing/factories';
import { buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';

describe('describeRepeat', () => {
  it.each([
    ['Once on Jan 9, 2027 at 18:00', { repeat: { kind: 'none' } }],
    ['Daily at 18:00, until Jan 16', { endDate: '2027-01-16' }],
    ['Daily at 10:00 and 22:00', { repeat: { kind: 'daily', timesOfDay: ['22:00', '10:00'] } }],
    ['Every 3 days at 18:00', { repeat: { kind: 'everyNDays', n: 3 } }],
    ['Every 6 weeks at 18:00', { repeat: { kind: 'everyNDays', n: 42 } }],
    ['Every Sunday at 18:00', { repeat: { kind: 'weekly', weekdays: [7] } }],
    ['Every Mon and Thu at 18:00', { repeat: { kind: 'weekly', weekdays: [4, 1] } }],
    ['Monthly on day 9 at 18:00', { repeat: { kind: 'monthly' } }],
    ['Yearly on Jan 9 at 18:00', { repeat: { kind: 'yearly' } }],
  ])('returns "%s"', (expected, overrides) => {
    const { schedule } = buildReminderState({ startAt: buildIsoTime(9, '18:00'), ...overrides });

    expect(describeRepeat(schedule, buildFormatter())).toBe(expected);
  });
});
