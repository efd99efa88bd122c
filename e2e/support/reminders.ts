import { DateTime } from 'luxon';

import { TIME_ZONE } from '@/e2e/support/environment';
import type { TestHousehold } from '@/e2e/support/household';
import type { Rabbit } from '@/lib/api/types';

/** Returns `time` in the household's time zone, `dayOffset` days from today. */
export function getTestTime(time: string, dayOffset = 0) {
  return DateTime.fromISO(time, { zone: TIME_ZONE }).plus({ days: dayOffset }).toJSDate();
}

/** Defaults to Breakfast, daily at 08:00 from the test day. */
export function addReminder(household: TestHousehold, rabbits: Rabbit[], fields: object = {}) {
  return household.addRecord('reminders', {
    title: 'Breakfast',
    category: 'meal',
    rabbitIds: rabbits.map((rabbit) => rabbit.id),
    startAt: getTestTime('08:00'),
    repeat: { kind: 'daily' },
    ...fields,
  });
}
