import { expect, type Page } from '@playwright/test';

import { HOUR_MS } from '@/constants/durations';
import type { FakeNotificationService } from '@/dev/fakes/fake-notification-service';

type NotificationAccess = Pick<
  FakeNotificationService,
  'permission' | 'promptResult' | 'hasExactAlarmAccess'
>;

/** Locates the card of a delivered notification whose title contains `title`. */
export function getNotification(page: Page, title: string) {
  return page
    .getByRole('region', { name: 'Phone notifications' })
    .getByRole('article', { name: title });
}

/** Lists the ascending trigger times of the scheduled notifications whose title contains `title`. */
export async function listTriggerTimes(page: Page, title: string) {
  const requests = await page.evaluate(
    () => globalThis.previewNotifications?.listScheduledNotifications() ?? [],
  );
  return requests
    .filter((request) => request.title.includes(title))
    .map((request) => request.triggerAt)
    .sort((left, right) => left - right);
}

/** Waits until a notification is scheduled within `durationMs`. Call it before advancing the clock. */
export async function waitForScheduledNotification(page: Page, title: string, durationMs: number) {
  const now = await page.evaluate(() => Date.now());
  await expect
    .poll(async () => Math.min(...(await listTriggerTimes(page, title))))
    .toBeLessThanOrEqual(now + durationMs);
}

/** Advances the clock by an hour, within which the notification must be due, and returns its card. */
export async function advanceToNotification(page: Page, title: string) {
  await waitForScheduledNotification(page, title, HOUR_MS);
  await page.clock.fastForward(HOUR_MS);
  await expect(getNotification(page, title)).toBeVisible();
  return getNotification(page, title);
}

/** Simulates a change in the system settings, followed by a return to the open app. */
export async function setNotificationAccess(page: Page, access: Partial<NotificationAccess>) {
  await page.evaluate((changes) => {
    Object.assign(globalThis.previewNotifications!, changes);
    document.dispatchEvent(new Event('visibilitychange'));
  }, access);
}
