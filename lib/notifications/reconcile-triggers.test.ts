import { buildReminder, HOUSEHOLD_ID, USER_ID } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { RECONCILE_DELAY_MS, startReconcileTriggers } from '@/lib/notifications/reconcile-triggers';

async function startTriggers() {
  const app = await createNotificationApp();
  const reconcileSpy = jest
    .spyOn(app.services.notificationReconciler, 'reconcile')
    .mockResolvedValue();
  const stopTriggers = startReconcileTriggers(app.services);
  app.clock.advanceBy(RECONCILE_DELAY_MS);
  return { ...app, stopTriggers, reconcileSpy: reconcileSpy.mockClear() };
}

function pauseReminder({ services }) {
  return services.syncEngine.updateRecord(HOUSEHOLD_ID, 'reminders', buildReminder(), {
    paused: true,
  });
}

function demoteUser({ server, services }) {
  server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'viewer' });
  return services.syncEngine.refreshAccount();
}

it.each([
  ['a write', pauseReminder],
  ['a role change', demoteUser],
  ['sign-out', ({ services }) => services.session.signOut()],
  [
    'a muted category',
    ({ services }) =>
      services.notificationReconciler.settings.setState({ mutedCategories: ['meal'] }),
  ],
  ['a return to the foreground', ({ fakes }) => fakes.lifecycle.setForeground(true)],
])('reconciles once after %s', async (_name, applyChange) => {
  const app = await startTriggers();

  await applyChange(app);
  app.clock.advanceBy(RECONCILE_DELAY_MS);

  expect(app.reconcileSpy).toHaveBeenCalledTimes(1);
});

it('does not reconcile before a write has resolved', async () => {
  const app = await startTriggers();

  await pauseReminder(app);

  expect(app.reconcileSpy).not.toHaveBeenCalled();
});

it('reconciles without a timer when the app leaves the foreground', async () => {
  const app = await startTriggers();
  await pauseReminder(app);

  app.fakes.lifecycle.setForeground(false);

  expect(app.reconcileSpy).toHaveBeenCalled();
});

it('cancels a pending reconcile when stopped', async () => {
  const app = await startTriggers();
  await pauseReminder(app);

  app.stopTriggers();
  app.clock.advanceBy(RECONCILE_DELAY_MS);

  expect(app.reconcileSpy).not.toHaveBeenCalled();
});
