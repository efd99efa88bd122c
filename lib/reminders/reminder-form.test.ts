import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import { buildReminder, TIME_ZONE } from '@/dev/testing/factories';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import {
  reminderFormSchema,
  toReminderFields,
  toReminderFormValues,
} from '@/lib/reminders/reminder-form';
import { suggestAdditionalTime } from '@/lib/reminders/schedule-form';

const course = buildReminder({
  startAt: buildIsoTime(9, '14:00'),
  repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
});

function buildValues(overrides = {}, reminder = buildReminder()) {
  return { ...toReminderFormValues(reminder, DEFAULT_NOW, TIME_ZONE), ...overrides };
}

describe('reminderFormSchema', () => {
  it.each([
    ['title', { title: '  ' }],
    ['title', { title: 'a'.repeat(61) }],
    ['rabbitIds', { rabbitIds: [] }],
    ['weekdays', { kind: 'weekly', weekdays: [] }],
    ['dayStep', { kind: 'everyNDays', dayStep: '0' }],
    ['dayStep', { kind: 'everyNDays', dayStep: '1.5' }],
    ['dayStep', { kind: 'everyNDays', dayStep: '' }],
    ['times', { times: ['08:00', '08:00'] }],
    ['endDate', { endDate: '2027-01-08' }],
    ['endDate', { kind: 'weekly', weekdays: [1], endDate: '2027-01-10' }],
  ])('reports an error at %s for %j', async (path, overrides) => {
    await expect(reminderFormSchema.validate(buildValues(overrides))).rejects.toMatchObject({
      path,
    });
  });

  it('ignores the fields that the chosen repeat hides', () => {
    const values = buildValues({ kind: 'none', weekdays: [], dayStep: '', endDate: '2020-01-01' });

    expect(reminderFormSchema.isValidSync(values)).toBe(true);
  });
});

describe('toReminderFormValues', () => {
  it('starts a new reminder at the next full hour in the household’s time zone', () => {
    expect(toReminderFormValues({}, DEFAULT_NOW, 'Asia/Kathmandu').times).toEqual(['15:00']);
  });
});

describe('toReminderFields', () => {
  it.each([
    ['14:00', buildIsoTime(9, '20:00')],
    ['21:00', buildIsoTime(10, '08:00')],
  ])('starts a course prefilled at %s with its next dose', (time, expected) => {
    const values = buildValues({}, { ...course, startAt: buildIsoTime(9, time) });

    expect(toReminderFields(values, TIME_ZONE).startAt).toBe(expected);
  });

  it('keeps the stored startAt when only the title is edited', () => {
    expect(
      toReminderFields(buildValues({ title: 'Pellets' }, course), TIME_ZONE, course).startAt,
    ).toBe(course.startAt);
  });

  it('sorts the times of day', () => {
    const { repeat } = toReminderFields(buildValues({ times: ['20:00', '08:00'] }), TIME_ZONE);

    expect(repeat).toEqual({ kind: 'daily', timesOfDay: ['08:00', '20:00'] });
  });
});

describe('suggestAdditionalTime', () => {
  it.each([
    [['08:00'], '20:00'],
    [['19:00'], '07:00'],
    [['20:00', '08:00'], '14:00'],
  ])('suggests the middle of the longest gap in %j', (times, expected) => {
    expect(suggestAdditionalTime(times)).toBe(expected);
  });
});
