import { captureScene } from '@/e2e/support/capture-scene';
import { setNotificationAccess } from '@/e2e/support/notifications';
import { addReminder, getTestTime } from '@/e2e/support/reminders';
import { expect, test } from '@/e2e/support/test';

const BANNER_SCENES = [
  {
    name: 'notifications-denied',
    title: 'Notifications are off',
    access: { permission: 'denied' },
  },
  {
    name: 'notifications-inexact',
    title: 'Reminders may be late',
    access: { hasExactAlarmAccess: false },
  },
] as const;

for (const { name, title, access } of BANNER_SCENES) {
  test(name, async ({ household, openPhone }) => {
    await addReminder(household, [await household.addRabbit()]);
    const phone = await openPhone(household.owner, { now: getTestTime('07:00') });

    await setNotificationAccess(phone.page, access);

    await expect(phone.getText(title)).toBeVisible();
    await captureScene(phone.page, name);
  });
}

test('notification settings', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner);
  await phone.openTab('Household');
  await phone.pressButton(/^Notifications/);
  await phone.page.getByRole('switch', { name: 'Grooming' }).click();
  await phone.getButton(/^Notifications/).evaluate((header) => header.scrollIntoView());
  await captureScene(phone.page, 'notification-settings');

  await setNotificationAccess(phone.page, { permission: 'requestable' });
  await expect(phone.getButton('Turn on')).toBeVisible();
  await captureScene(phone.page, 'notification-settings-off');
});
