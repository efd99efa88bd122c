import { HOUSEHOLD_ID, OTHER_USER_ID, REMINDER_ID, USER_ID } from '@/dev/testing/factories';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { createApiPushService } from '@/lib/push/api-push-service';

const PAYLOAD = { type: 'reminderChanged', householdId: HOUSEHOLD_ID, recordId: REMINDER_ID };

async function createPushService() {
  const app = await createSyncedTestApp();
  return { ...app, push: createApiPushService({ ...app.services, platform: 'ios' }) };
}

it('registers the token with its platform', async () => {
  const { push, server } = await createPushService();

  await push.register(USER_ID, 'push-token');

  expect(server.state.pushRegistrations).toEqual([
    { userId: USER_ID, token: 'push-token', platform: 'ios' },
  ]);
});

it('sends the payload with its recipients', async () => {
  const { push, server } = await createPushService();

  await push.send([OTHER_USER_ID], PAYLOAD);

  expect(server.state.pushNotifications).toEqual([{ userIds: [OTHER_USER_ID], payload: PAYLOAD }]);
});

it('receives the push events of the socket', async () => {
  const { push, fakes } = await createPushService();
  const handler = jest.fn();
  push.onReceive(handler);

  fakes.realtime.emitEvent('push', PAYLOAD);

  expect(handler).toHaveBeenCalledWith(PAYLOAD);
});
