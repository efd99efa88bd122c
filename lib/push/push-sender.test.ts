import {
  buildLog,
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  REMINDER_ID,
} from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';

async function listMessagesAfterWrite({
  collection = 'reminderEvents',
  record = buildReminderEvent(),
  isReachable = true,
  ...options
} = {}) {
  const { fakes, server, services, syncInBackground } = await createNotificationApp(options);
  server.isReachable = isReachable;
  await services.syncEngine.createRecord(HOUSEHOLD_ID, collection, record);
  await syncInBackground();
  return fakes.push.sentMessages;
}

it('notifies the other members of an acknowledged reminder event', async () => {
  expect(await listMessagesAfterWrite()).toEqual([
    {
      userIds: [OTHER_USER_ID],
      payload: { type: 'reminderChanged', householdId: HOUSEHOLD_ID, recordId: REMINDER_ID },
    },
  ]);
});

it.each([
  ['an event that is still queued', { isReachable: false }],
  ['a household with one member', { isSoleMember: true }],
  ['a log', { collection: 'logs', record: buildLog() }],
])('sends nothing for %s', async (_name, options) => {
  expect(await listMessagesAfterWrite(options)).toEqual([]);
});
