import { HOUR_MS } from '@/constants/durations';
import { buildLog, buildReminderEvent } from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';

it('retains the timeline when only a log changed', async () => {
  const { fakes, syncInBackground } = await createNotificationApp();
  const { timeline } = fakes.widget;

  await syncInBackground({ logs: [buildLog()] });

  expect(fakes.widget.timeline).toBe(timeline);
});

it('recomputes the timeline after a completion', async () => {
  const { fakes, syncInBackground } = await createNotificationApp();

  await syncInBackground({ reminderEvents: [buildReminderEvent()] });

  expect(fakes.widget.timeline[0].rows[0].dueLabel).toBe('Due tomorrow 08:00');
});

it('extends an unchanged timeline after an hour', async () => {
  const { clock, fakes, syncInBackground } = await createNotificationApp();
  clock.advanceBy(HOUR_MS);

  await syncInBackground();

  expect(fakes.widget.timeline[0].startAt).toBe(clock.now());
});

it('restores the timeline when the same user signs in again', async () => {
  const { fakes, services, syncInBackground } = await createNotificationApp();
  await services.session.signOut();
  await syncInBackground();

  await services.session.signIn();
  await syncInBackground();

  expect(fakes.widget.timeline[0].heading).toBe('Burrow');
});
