import { buildReminder, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { buildInstant } from '@/dev/testing/reminder-state';
import {
  buildRoutineFields,
  listRabbitsWithoutRoutine,
  ROUTINE_TEMPLATES,
} from '@/lib/reminders/routines';

describe('buildRoutineFields', () => {
  it.each(ROUTINE_TEMPLATES)('starts $title after the current time', (template) => {
    const now = buildInstant(9, '22:00');

    expect(Date.parse(buildRoutineFields(template, now, TIME_ZONE).startAt)).toBeGreaterThan(now);
  });
});

describe('listRabbitsWithoutRoutine', () => {
  it('omits a rabbit that has a reminder with the same title', () => {
    const [template] = ROUTINE_TEMPLATES;
    const reminders = [buildReminder({ title: template.title.toUpperCase() })];

    expect(listRabbitsWithoutRoutine(template, [RABBIT_ID, 'pepper'], reminders)).toEqual([
      'pepper',
    ]);
  });
});
