import { HOUR_MS } from '@/constants/durations';
import { DEFAULT_NOW, FakeClock } from '@/dev/fakes/fake-clock';
import { FakeNotificationService } from '@/dev/fakes/fake-notification-service';
import { buildNotificationRequest } from '@/dev/testing/notification-factories';
import { EMPTY_PLAN, NotificationScheduler } from '@/lib/notifications/notification-scheduler';

const REQUEST = buildNotificationRequest({ triggerAt: DEFAULT_NOW + HOUR_MS });
const PLAN = { ...EMPTY_PLAN, requests: [REQUEST] };

async function createSchedulerWithPlan() {
  const clock = new FakeClock();
  const notifications = new FakeNotificationService(clock);
  const scheduler = new NotificationScheduler(notifications);
  await scheduler.applyPlan(PLAN);
  return {
    clock,
    notifications,
    scheduler,
    scheduleSpy: jest.spyOn(notifications, 'scheduleNotification'),
  };
}

it('does not reschedule an unchanged request', async () => {
  const { scheduler, scheduleSpy } = await createSchedulerWithPlan();

  await scheduler.applyPlan({ ...PLAN, requests: [{ ...REQUEST }] });

  expect(scheduleSpy).not.toHaveBeenCalled();
});

it('replaces a request whose text changed', async () => {
  const { scheduler, notifications } = await createSchedulerWithPlan();

  await scheduler.applyPlan({ ...PLAN, requests: [{ ...REQUEST, title: 'Greens for Clover' }] });

  expect(await notifications.listScheduledNotifications()).toMatchObject([
    { title: 'Greens for Clover' },
  ]);
});

it('cancels a request that left the plan', async () => {
  const { scheduler, notifications } = await createSchedulerWithPlan();

  await scheduler.applyPlan(EMPTY_PLAN);

  expect(notifications.scheduled.size).toBe(0);
});

it('schedules a canceled request that returns to the plan', async () => {
  const { scheduler, notifications } = await createSchedulerWithPlan();
  await scheduler.applyPlan(EMPTY_PLAN);

  await scheduler.applyPlan(PLAN);

  expect(notifications.scheduled.size).toBe(1);
});

it('reschedules the requests of a previous process', async () => {
  const { notifications, scheduleSpy } = await createSchedulerWithPlan();

  await new NotificationScheduler(notifications).applyPlan(PLAN);

  expect(scheduleSpy).toHaveBeenCalledWith(REQUEST);
});

it('retains a current notification whose inexact alarm has not fired', async () => {
  const { scheduler, notifications } = await createSchedulerWithPlan();

  await scheduler.applyPlan({ requests: [], isCurrent: () => true });

  expect(notifications.scheduled.size).toBe(1);
});

it.each([
  [true, 1],
  [false, 0],
])('with isCurrent %s leaves %i delivered notifications', async (isCurrent, expectedCount) => {
  const { scheduler, notifications, clock } = await createSchedulerWithPlan();
  clock.advanceBy(HOUR_MS);

  await scheduler.applyPlan({ requests: [], isCurrent: () => isCurrent });

  expect(notifications.delivered.size).toBe(expectedCount);
});
