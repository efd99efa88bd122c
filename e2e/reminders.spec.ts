import { HOUR_MS } from '@/constants/durations';
import { getNotification, waitForScheduledNotification } from '@/e2e/support/notifications';
import { addReminder, getTestTime } from '@/e2e/support/reminders';
import { expect, test } from '@/e2e/support/test';

test('acceptance 4: a daily reminder completed late is next due tomorrow at its own time', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, { now: getTestTime('09:30') });

  await phone.pressButton(/^Complete Breakfast/);
  await phone.pressButton(/^Breakfast Done/);

  await expect(phone.page.getByRole('group', { name: 'Next due' })).toContainText(
    /Tomorrow, 0?8:00/,
  );
  await expect(phone.getText(/Done 0?9:3\d.* by Alex/)).toBeVisible();
});

test('acceptance 5: a reminder snoozed for 1 h leaves the due list and returns with a notification', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, { now: getTestTime('08:00') });
  const dueRow = phone.page.getByRole('group', { name: 'Clover' }).getByText('Breakfast');

  await phone.pressButton(/^Snooze Breakfast/);
  await phone.pressButton(/^1 h/);
  await expect(phone.page.getByRole('group', { name: 'Snoozed' })).toContainText('Breakfast');
  await expect(dueRow).toBeHidden();
  await waitForScheduledNotification(phone.page, 'Breakfast', HOUR_MS);
  await phone.page.clock.fastForward(HOUR_MS);

  await expect(dueRow).toBeVisible();
  await expect(getNotification(phone.page, 'Breakfast')).toBeVisible();
});

test('two members who record one dose offline are both warned after reconnecting', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()], {
    title: 'Meloxicam',
    category: 'medication',
  });
  const caregiver = await household.addMember('caregiver');
  const phones = [
    await openPhone(household.owner, { now: getTestTime('08:10') }),
    await openPhone(caregiver, { now: getTestTime('08:30') }),
  ];
  for (const phone of phones) {
    await phone.waitForSync();
    await phone.goOffline();
    await phone.page.clock.fastForward('03:00');
    await phone.pressButton(/^Complete Meloxicam/);
    await phone.pressButton('Record anyway');
  }

  await Promise.all(phones.map((phone) => phone.goOnline()));

  for (const phone of phones) {
    await expect(
      phone.getText(/recorded by Alex today at 0?8:1\d.* and by Sam today at 0?8:3\d/),
    ).toBeVisible();
  }
});

test('a completion clears the row on another member’s phone, and Undo reopens it', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const caregiverPhone = await openPhone(await household.addMember('caregiver'), {
    now: getTestTime('09:30'),
  });
  const ownerPhone = await openPhone(household.owner, { now: getTestTime('09:30') });

  await ownerPhone.pressButton(/^Complete Breakfast/);
  await expect(caregiverPhone.getText(/^Done .* by Alex/)).toBeVisible();
  await ownerPhone.pressButton(/^Undo Breakfast/);
  await ownerPhone.page.getByRole('alertdialog').getByRole('button', { name: 'Undo' }).click();

  await expect(caregiverPhone.getButton(/^Complete Breakfast/)).toBeVisible();
});

test('a dose given offline stays given after another member moves its time', async ({
  household,
  openPhone,
}) => {
  const reminder = await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(await household.addMember('caregiver'), {
    now: getTestTime('08:05'),
  });
  await phone.waitForSync();
  await phone.goOffline();
  await phone.pressButton(/^Complete Breakfast/);
  await household.owner.apiClient.updateRecord(household.id, 'reminders', reminder.id, {
    startAt: getTestTime('09:00'),
    updatedAt: new Date(),
  });

  await phone.goOnline();
  await phone.pressButton(/^Breakfast Done/);

  await expect(phone.page.getByRole('group', { name: 'Next due' })).toContainText(
    /Tomorrow, 0?9:00/,
  );
});

test('a new household sets up a routine in two taps', async ({ household, openPhone }) => {
  await household.addRabbit();
  const phone = await openPhone(household.owner, { now: getTestTime('07:00') });

  await phone.pressButton('Set up a routine');
  await phone.pressButton('Add');
  await expect(phone.getText('7 reminders added')).toBeVisible();
  await phone.waitForSync();

  const dailyRows = phone.getButton(
    /^Complete (Breakfast|Fresh hay|Evening greens|Clean the litter)/,
  );
  await expect(dailyRows).toHaveCount(4);
});

test('deleting an edited reminder returns to Today without asking about the edits', async ({
  household,
  openPhone,
}) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, { now: getTestTime('07:00') });
  await phone.pressButton(/^Breakfast Due/);
  await phone.pressButton('Edit reminder');
  await phone.fillField('Notes', 'Two scoops');

  await phone.pressButton('Delete reminder');
  await phone.pressButton('Delete');

  await expect(phone.getText('No reminders yet')).toBeVisible();
});
