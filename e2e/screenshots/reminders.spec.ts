import { range } from 'es-toolkit';

import { captureScene } from '@/e2e/support/capture-scene';
import { API_URL } from '@/e2e/support/environment';
import type { TestHousehold } from '@/e2e/support/household';
import { addReminder, getTestTime } from '@/e2e/support/reminders';
import { expect, test } from '@/e2e/support/test';

const now = getTestTime('09:41');

function buildEvent(reminder, dueTime: string, time: string, dayOffset = 0, action = 'completed') {
  return {
    reminderId: reminder.id,
    action,
    dueAt: getTestTime(dueTime, dayOffset),
    at: getTestTime(time, dayOffset),
  };
}

async function arrangeMorning(household: TestHousehold) {
  const sam = await household.addMember('caregiver');
  const clover = await household.addRecord('rabbits', {
    name: 'Clover',
    breed: 'Holland Lop',
    color: 'Fawn',
  });
  const pepper = await household.addRecord('rabbits', { name: 'Pepper', color: 'Gray' });
  const meloxicam = await addReminder(household, [clover], {
    title: 'Meloxicam',
    category: 'medication',
    startAt: getTestTime('09:00', -2),
    repeat: { kind: 'daily', timesOfDay: ['09:00', '21:00'] },
    endDate: getTestTime('12:00', 4).toISOString().slice(0, 10),
    notes: 'With food',
  });
  await addReminder(household, [clover, pepper], {
    title: 'Evening greens',
    startAt: getTestTime('18:00'),
    assigneeId: sam.userId,
  });
  await addReminder(household, [pepper], {
    title: 'Trim nails',
    category: 'grooming',
    startAt: getTestTime('10:00', -2),
    repeat: { kind: 'everyNDays', n: 42 },
  });
  await addReminder(household, [clover], {
    title: 'Brush coat',
    category: 'grooming',
    repeat: { kind: 'weekly', weekdays: [3, 7] },
    paused: true,
  });
  const breakfast = await addReminder(household, [pepper], { startAt: getTestTime('07:30', -1) });
  const litter = await addReminder(household, [clover, pepper], {
    title: 'Clean the litter box',
    category: 'cleaning',
  });
  for (const event of [
    buildEvent(meloxicam, '09:00', '09:04', -2),
    buildEvent(meloxicam, '21:00', '20:55', -2),
    buildEvent(meloxicam, '21:00', '21:05', -1),
    buildEvent(breakfast, '07:30', '07:10', -1, 'skipped'),
    buildEvent(breakfast, '07:30', '07:32'),
    { ...buildEvent(litter, '08:00', '08:15', 0, 'snoozed'), snoozeUntil: getTestTime('11:15') },
  ]) {
    await household.addRecord('reminderEvents', event, sam);
  }
  return { sam, meloxicam };
}

test('Today and its actions', async ({ household, openPhone }) => {
  await arrangeMorning(household);
  const phone = await openPhone(household.owner, { now });
  await phone.waitForSync();
  await captureScene(phone.page, 'today');

  await phone.pressButton(/^Snooze Trim nails/);
  await expect(phone.getButton(/^Skip this time/)).toBeInViewport();
  await captureScene(phone.page, 'today-snooze');
  await phone.pressButton(/^Skip this time/);

  await phone
    .getButton(/^Complete Meloxicam/)
    .last()
    .click();
  await expect(phone.getText('Which one was done?')).toBeInViewport();
  await captureScene(phone.page, 'today-which-one');
  await phone.pressButton('Close');

  await phone.getButton('Reminder history').scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'today-snoozed');
});

test('Today’s dose warnings', async ({ household, openPhone }) => {
  const { sam, meloxicam } = await arrangeMorning(household);
  await household.addRecord('reminderEvents', buildEvent(meloxicam, '09:00', '09:02'));
  await household.addRecord('reminderEvents', buildEvent(meloxicam, '09:00', '09:20'), sam);
  const phone = await openPhone(household.owner, { now });
  await expect(phone.getText('Meloxicam was recorded twice')).toBeVisible();
  await captureScene(phone.page, 'today-duplicate-dose');

  await phone.pressButton(/^Complete Meloxicam/);
  await expect(phone.getButton('Record anyway')).toBeVisible();
  await captureScene(phone.page, 'today-dose-guard');
});

test('Today for a viewer in another time zone, with long names and 20 rabbits', async ({
  household,
  openPhone,
}) => {
  const rabbits = [];
  for (const index of range(20)) {
    rabbits.push(
      await household.addRabbit(index === 0 ? 'Sir Reginald Fluffington III' : `Rabbit ${index}`),
    );
  }
  await addReminder(household, rabbits.slice(0, 1), {
    title: 'Critical Care by syringe, slowly, with a break halfway',
    startAt: getTestTime('08:00', -9),
  });
  await addReminder(household, rabbits);
  const phone = await openPhone(await household.addMember('viewer'), {
    now,
    timezoneId: 'America/New_York',
  });
  await phone.waitForSync();
  await captureScene(phone.page, 'today-viewer');
});

test('Today during the first download', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner, {
    beforeLaunch: ({ page }) => page.route(`${API_URL}/households/*/sync*`, () => {}),
  });
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScene(phone.page, 'today-loading');
});

test('empty Today and routines', async ({ household, openPhone }) => {
  const phone = await openPhone(household.owner, { now });
  await expect(phone.getButton('Add rabbit')).toBeVisible();
  await captureScene(phone.page, 'today-no-rabbits');

  await household.addRabbit();
  await expect(phone.getText('No reminders yet')).toBeVisible();
  await captureScene(phone.page, 'today-no-reminders');

  await phone.pressButton('Set up a routine');
  await captureScene(phone.page, 'routines');

  await phone.page.getByRole('checkbox', { name: /Yearly checkup/ }).click();
  await captureScene(phone.page, 'routines-occasional');
});

test('reminder form', async ({ household, openPhone }) => {
  await arrangeMorning(household);
  const phone = await openPhone(household.owner, { now });
  await phone.pressButton('Add reminder');
  await captureScene(phone.page, 'reminder-form');

  await phone.chooseOption('Weekly');
  await phone.pressButton('Save');
  await expect(phone.getText('Enter a title.')).toBeVisible();
  await captureScene(phone.page, 'reminder-form-errors');
});

test('a rabbit’s reminders', async ({ household, openPhone }) => {
  await arrangeMorning(household);
  const phone = await openPhone(household.owner, { now });
  await phone.pressButton(/^Clover /);
  await phone.openTab('Reminders');
  await captureScene(phone.page, 'reminders-tab');

  await phone.pressButton(/^Meloxicam/);
  await expect(phone.getText('Dose 5 of 14')).toBeVisible();
  await captureScene(phone.page, 'reminder-detail');

  await phone.pressButton('Edit reminder');
  await phone.page.getByRole('group', { name: 'Next due' }).scrollIntoViewIfNeeded();
  await captureScene(phone.page, 'reminder-form-course');
});

test('reminder history', async ({ household, openPhone }) => {
  await arrangeMorning(household);
  const phone = await openPhone(household.owner, { now });
  await phone.pressButton('Reminder history');
  await expect(phone.getText('Missed')).toBeVisible();
  await captureScene(phone.page, 'reminder-history');
});

test('reminders without history', async ({ household, openPhone }) => {
  const clover = await household.addRabbit();
  const phone = await openPhone(household.owner, { now });
  await phone.pressButton(/^Clover /);
  await phone.openTab('Reminders');
  await captureScene(phone.page, 'reminders-tab-empty');

  await addReminder(household, [clover], { paused: true });
  await phone.pressButton(/^Breakfast/);
  await captureScene(phone.page, 'reminder-detail-paused');
});

test('a completion that is pending', async ({ household, openPhone }) => {
  await addReminder(household, [await household.addRabbit()]);
  const phone = await openPhone(household.owner, { now });
  await phone.waitForSync();
  await phone.goOffline();
  await phone.pressButton(/^Complete Breakfast/);
  await expect(phone.getButton('Sync status: 1 pending')).toBeVisible();
  await captureScene(phone.page, 'today-pending');
});
