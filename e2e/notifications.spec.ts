import { HOUR_MS } from '@/constants/durations';
import {
  advanceToNotification,
  getNotification,
  listTriggerTimes,
  setNotificationAccess,
  waitForScheduledNotification,
} from '@/e2e/support/notifications';
import { addReminder, getTestTime } from '@/e2e/support/reminders';
import { expect, test } from '@/e2e/support/test';

const TITLE = 'Breakfast for Clover';
const BEFORE_BREAKFAST = { now: getTestTime('07:30') };

test('a completion clears the row and the notification of another member', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const caregiverPhone = await openPhone(await household.addMember('caregiver'), {
    now: getTestTime('08:05'),
  });
  const ownerPhone = await openPhone(household.owner, BEFORE_BREAKFAST);
  const notification = await advanceToNotification(ownerPhone.page, TITLE);

  await caregiverPhone.pressButton(/^Complete Breakfast/);

  await expect(notification).toBeHidden();
  await expect(ownerPhone.getText(/^Done .* by Sam/)).toBeVisible();
});

test('Complete on a notification records the occurrence', async ({ household, openPhone }) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, BEFORE_BREAKFAST);
  const notification = await advanceToNotification(phone.page, TITLE);

  await notification.getByRole('button', { name: 'Complete' }).click();

  await expect(phone.getText(/^Done .* by Alex/)).toBeVisible();
});

test('an offline dose from a notification is recorded only after a warning', async ({
  household,
  openPhone,
}) => {
  await household.addMember('caregiver');
  await addReminder(household, [await household.addRabbit()], {
    title: 'Meloxicam',
    category: 'medication',
  });
  const phone = await openPhone(household.owner, BEFORE_BREAKFAST);
  await waitForScheduledNotification(phone.page, 'Meloxicam', HOUR_MS);
  await phone.goOffline();
  await advanceToNotification(phone.page, 'Meloxicam');

  await phone.pressButton('Complete');
  await getNotification(phone.page, 'Not recorded')
    .getByRole('button', { name: 'Record anyway' })
    .click();

  await expect(phone.getText(/^Done .* by Alex/)).toBeVisible();
});

test('an urgent log notifies another member', async ({ household, openPhone }) => {
  const rabbit = await household.addRabbit();
  const caregiver = await household.addMember('caregiver');
  const phone = await openPhone(household.owner);
  await phone.waitForSync();

  await household.addRecord(
    'logs',
    { rabbitId: rabbit.id, type: 'feeding', at: new Date(), data: { appetite: 'none' } },
    caregiver,
  );

  await expect(getNotification(phone.page, 'Contact a vet now about Clover')).toContainText(
    'Logged by Sam',
  );
});

test('allowing notifications from the banner schedules the reminders', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, BEFORE_BREAKFAST);
  await setNotificationAccess(phone.page, { permission: 'denied' });
  await expect.poll(() => listTriggerTimes(phone.page, TITLE)).toEqual([]);

  await phone.pressButton('Open settings');

  await expect.poll(() => listTriggerTimes(phone.page, TITLE)).toHaveLength(7);
});
