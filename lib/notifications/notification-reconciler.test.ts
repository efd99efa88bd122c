import {
  buildLog,
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildInstant } from '@/dev/testing/reminder-state';
import { createNotificationReconciler } from '@/lib/notifications/notification-reconciler';
import { createServices } from '@/lib/services/services';
import { SIGNED_OUT_TIMELINE } from '@/lib/widget/widget-timeline';

async function createAppWithDeliveredReminder() {
  const app = await createNotificationApp({ role: 'caregiver' });
  app.clock.advanceTo(buildInstant(9, '08:00'));
  return app;
}

it('retains the delivered notification of an unanswered occurrence', async () => {
  const { syncInBackground, listDelivered } = await createAppWithDeliveredReminder();

  await syncInBackground();

  expect(listDelivered()).toMatchObject([{ title: 'Breakfast for Clover' }]);
});

it('dismisses a delivered notification that another member completed', async () => {
  const { syncInBackground, listDelivered } = await createAppWithDeliveredReminder();

  await syncInBackground({ reminderEvents: [buildReminderEvent({ byUserId: OTHER_USER_ID })] });

  expect(listDelivered()).toEqual([]);
});

it('reschedules every notification once exact alarms are allowed', async () => {
  const { fakes, syncInBackground, listScheduled } = await createNotificationApp();
  fakes.notifications.hasExactAlarmAccess = false;
  await syncInBackground();
  const scheduleSpy = jest.spyOn(fakes.notifications, 'scheduleNotification');

  fakes.notifications.hasExactAlarmAccess = true;
  await syncInBackground();

  expect(scheduleSpy).toHaveBeenCalledTimes(listScheduled().length);
});

it('applies the stored mute settings after a restart', async () => {
  const { services, listScheduled } = await createNotificationApp();
  await services.notificationReconciler.settings.setState({ mutedCategories: ['meal'] });

  await createNotificationReconciler(services).reconcile();

  expect(listScheduled()).toEqual([]);
});

it('retains the notifications when the session has expired', async () => {
  const { server, syncInBackground, listScheduled } = await createNotificationApp();
  server.expireTokens(USER_ID);

  await syncInBackground();

  expect(listScheduled()).not.toEqual([]);
});

it('retains the notifications when the credentials cannot be read', async () => {
  const { fakes, services, listScheduled } = await createNotificationApp();
  jest
    .spyOn(fakes.credentials, 'readCredentials')
    .mockRejectedValue(new Error('keychain is locked'));

  await createServices(services).notificationReconciler.reconcile();

  expect(listScheduled()).not.toEqual([]);
});

it.each([
  ['America/New_York', 'Due 08:00 Berlin time'],
  ['Europe/Paris', 'Due 08:00'],
])('on a phone in %s words a notification as "%s"', async (timeZone, expectedBody) => {
  const { listScheduled } = await createNotificationApp({ locale: { timeZone } });

  expect(listScheduled()[0].body).toBe(expectedBody);
});

it('shows the selected household in the widget', async () => {
  const { fakes, server, services, syncInBackground } = await createNotificationApp();
  services.session.selectHousehold(server.addHousehold(USER_ID, { name: 'Warren' }).id);

  await syncInBackground();

  expect(fakes.widget.timeline[0].heading).toBe('Warren');
});

describe('after removal from the household', () => {
  async function removeUser() {
    const app = await createAppWithDeliveredReminder();
    await app.server.createClient(OTHER_USER_ID).removeMember(HOUSEHOLD_ID, USER_ID);
    await app.syncInBackground();
    return app;
  }

  it('removes every notification', async () => {
    const { listScheduled, listDelivered } = await removeUser();

    expect([...listScheduled(), ...listDelivered()]).toEqual([]);
  });

  it('removes the rows of the widget', async () => {
    const { fakes } = await removeUser();

    expect(fakes.widget.timeline).toMatchObject([{ heading: 'Hayloft', rows: [] }]);
  });
});

describe('after sign-out', () => {
  async function signOutUser() {
    const app = await createAppWithDeliveredReminder();
    app.services.notificationReconciler.settings.setState({ mutedCategories: ['medication'] });
    await app.services.session.signOut();
    await app.services.notificationReconciler.reconcile();
    return app;
  }

  it('removes every notification', async () => {
    const { listScheduled, listDelivered } = await signOutUser();

    expect([...listScheduled(), ...listDelivered()]).toEqual([]);
  });

  it('shows the signed-out widget', async () => {
    const { fakes } = await signOutUser();

    expect(fakes.widget.timeline).toEqual(SIGNED_OUT_TIMELINE);
  });

  it('unmutes every category for the next user', async () => {
    const { services } = await signOutUser();

    expect(services.notificationReconciler.settings.getState().mutedCategories).toEqual([]);
  });
});

it('unmutes every category for another user who signs in without a sign-out', async () => {
  const { fakes, services } = await createNotificationApp();
  services.notificationReconciler.settings.setState({ mutedCategories: ['medication'] });
  fakes.authorization.requestAuthorization = async () => ({ code: OTHER_USER_ID });

  await services.session.signIn();
  await services.notificationReconciler.reconcile();

  expect(services.notificationReconciler.settings.getState().mutedCategories).toEqual([]);
});

it('announces an urgent log when the reminders cannot be scheduled', async () => {
  const { fakes, syncInBackground, listDelivered } = await createNotificationApp();
  const log = buildLog({ type: 'feeding', data: { appetite: 'none' }, authorId: OTHER_USER_ID });
  jest
    .spyOn(fakes.notifications, 'listScheduledNotifications')
    .mockRejectedValue(new Error('Scheduler is unavailable'));

  await syncInBackground({ logs: [log] });

  expect(listDelivered()).toMatchObject([{ channel: 'urgent' }]);
});
