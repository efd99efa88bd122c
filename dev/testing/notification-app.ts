import { buildRabbit, buildReminder, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { buildInstant } from '@/dev/testing/reminder-state';
import { createTestApp, type TestAppOptions } from '@/dev/testing/test-app';
import { runBackgroundSync } from '@/lib/background/background-work';

/** Creates a closed app that has synced Clover and her daily 08:00 Breakfast at 07:00. */
export async function createNotificationApp({ records, ...options }: TestAppOptions = {}) {
  const app = createTestApp({
    now: buildInstant(9, '07:00'),
    records: { rabbits: [buildRabbit()], reminders: [buildReminder()], ...records },
    ...options,
  });

  /** Adds `serverRecords` to the server, then runs the background sync. */
  async function syncInBackground(serverRecords: TestAppOptions['records'] = {}) {
    app.server.addRecords(HOUSEHOLD_ID, serverRecords);
    await runBackgroundSync(app.services);
  }

  await syncInBackground();
  return {
    ...app,
    syncInBackground,
    listDelivered: () => [...app.fakes.notifications.delivered.values()],
    listScheduled: () => [...app.fakes.notifications.scheduled.values()],
  };
}
