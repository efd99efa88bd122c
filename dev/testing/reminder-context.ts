import { buildRabbit, buildReminder, HOUSEHOLD_ID, TIME_ZONE } from '@/dev/testing/factories';
import { createSyncedTestApp, type TestAppOptions } from '@/dev/testing/test-app';
import type { Reminder, ReminderEvent } from '@/lib/api/types';

/** Returns the records of a household in which Clover has one reminder. */
export function buildReminderRecords(
  overrides: Partial<Reminder> = {},
  reminderEvents: ReminderEvent[] = [],
) {
  return { rabbits: [buildRabbit()], reminders: [buildReminder(overrides)], reminderEvents };
}

/** Returns a synced test app that is also a `ReminderContext`. */
export async function createReminderContext(options: TestAppOptions = {}) {
  const app = await createSyncedTestApp({ records: buildReminderRecords(), ...options });
  return {
    ...app,
    syncEngine: app.services.syncEngine,
    household: { id: HOUSEHOLD_ID, timeZone: TIME_ZONE },
  };
}
