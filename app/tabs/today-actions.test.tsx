import { screen, waitFor, within } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/durations';
import {
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { buildReminderRecords } from '@/dev/testing/reminder-context';
import { buildIsoTime, buildSnoozeEvent } from '@/dev/testing/reminder-state';
import { advanceClock, renderScreen, waitForSync } from '@/dev/testing/render-screen';

const TWICE_DAILY = { kind: 'daily', timesOfDay: ['08:00', '20:00'] };
const MEDICATION = { title: 'Meloxicam', category: 'medication', repeat: TWICE_DAILY };
const doneBySam = buildReminderEvent({ byUserId: OTHER_USER_ID, at: buildIsoTime(9, '08:10') });

function renderToday(overrides = {}, events = [], options = {}) {
  return renderScreen('Today', { records: buildReminderRecords(overrides, events), ...options });
}

describe('completing', () => {
  it('shows who completed the reminder and when', async () => {
    await renderToday();

    await pressButton(/^Complete Breakfast/);

    expect(await screen.findByText('Done 09:41 by Alex')).toBeOnTheScreen();
  });

  it('reopens the occurrence with Undo in the toast', async () => {
    await renderToday();
    await pressButton(/^Complete Breakfast/);
    await screen.findByText('Done 09:41 by Alex');

    await pressButton('Undo');

    expect(await screen.findByText('Due 08:00 · 1 h late')).toBeOnTheScreen();
  });

  it('reopens the occurrence with Undo in the done row', async () => {
    await renderToday({}, [doneBySam]);

    await pressButton(/^Undo Breakfast/);
    await pressButton('Undo');

    expect(await screen.findByText('Due 08:00 · 1 h late')).toBeOnTheScreen();
  });

  it('does not let a caregiver undo another member’s completion', async () => {
    await renderToday({}, [doneBySam], { role: 'caregiver' });

    await screen.findByText('Done 08:10 by Sam');

    expect(screen.queryByRole('button', { name: /^Undo/ })).not.toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap when it lands on another row', async () => {
    const { services } = await renderToday({ repeat: TWICE_DAILY });

    await pressButton('Complete Breakfast for Clover, 08:00');
    await screen.findByText('Done 09:41 by Alex');
    await pressButton('Complete Breakfast for Clover, 20:00');

    expect(await services.syncEngine.listReminderEvents(HOUSEHOLD_ID)).toHaveLength(1);
  });

  it('logs the feeding after a meal in one more tap', async () => {
    const { services } = await renderToday();
    await pressButton(/^Complete Breakfast/);

    await pressButton('Log as fed');

    expect(await services.syncEngine.listLogs(HOUSEHOLD_ID)).toMatchObject([
      { rabbitId: RABBIT_ID, type: 'feeding', data: { food: 'Breakfast' } },
    ]);
  });

  it('writes one event, for the chosen occurrence, when several have passed', async () => {
    const { services } = await renderToday({ startAt: buildIsoTime(7, '08:00') });

    await pressButton(/^Complete Breakfast/);
    await pressButton(/^Yesterday, 08:00/);

    expect(await services.syncEngine.listReminderEvents(HOUSEHOLD_ID)).toMatchObject([
      { dueAt: buildIsoTime(8, '08:00') },
    ]);
  });

  it('keeps the row open when the phone cannot store the completion', async () => {
    const { fakes } = await renderToday();
    await screen.findByText('Breakfast');
    jest.spyOn(fakes.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton(/^Complete Breakfast/);
    await screen.findByRole('status');

    expect(screen.getByText('Due 08:00 · 1 h late')).toBeOnTheScreen();
  });
});

describe('snoozing', () => {
  it('moves the row under Snoozed', async () => {
    await renderToday();

    await pressButton(/^Snooze Breakfast/);
    await pressButton(/^1 h/);

    expect(
      within(await screen.findByLabelText('Snoozed')).getByText(/^Snoozed until 10:41/),
    ).toBeOnTheScreen();
  });

  it('returns the row to its rabbit when the snooze ends', async () => {
    const app = await renderToday({}, [
      buildSnoozeEvent(buildIsoTime(9, '08:00'), buildIsoTime(9, '10:41')),
    ]);
    await screen.findByLabelText('Snoozed');

    await advanceClock(app, HOUR_MS);

    expect(await within(screen.getByLabelText('Clover')).findByText('Breakfast')).toBeOnTheScreen();
  });

  it('offers Skip', async () => {
    await renderToday();

    await pressButton(/^Snooze Breakfast/);
    await pressButton(/^Skip this time/);

    expect(await screen.findByText('Skipped 09:41 by Alex')).toBeOnTheScreen();
  });
});

describe('double-dose guard', () => {
  it('shows who gave the last dose and when', async () => {
    await renderToday(MEDICATION, [doneBySam]);

    expect(await screen.findByText('Last dose 08:10 by Sam')).toBeOnTheScreen();
  });

  it('names the recent dose before completing another', async () => {
    await renderToday(MEDICATION, [doneBySam]);

    await pressButton(/^Complete Meloxicam/);

    expect(
      await screen.findByText('Sam gave the last dose today at 08:10 (1 h ago).'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Record anyway', 2],
  ])('after %s holds %i doses', async (buttonName, expectedCount) => {
    const { services } = await renderToday(MEDICATION, [doneBySam]);
    await pressButton(/^Complete Meloxicam/);

    await pressButton(buttonName);

    expect(await services.syncEngine.listReminderEvents(HOUSEHOLD_ID)).toHaveLength(expectedCount);
  });

  it('warns before completing while a shared household is offline', async () => {
    const app = await renderToday(MEDICATION);
    app.server.isReachable = false;
    await waitForSync(app);

    await pressButton('Complete Meloxicam for Clover, 08:00');

    expect(await screen.findByText('Check with your household first')).toBeOnTheScreen();
  });

  it('names both members who recorded one dose', async () => {
    await renderToday(MEDICATION, [buildReminderEvent(), doneBySam]);

    expect(
      await screen.findByText(/by Alex today at 08:00 and by Sam today at 08:10/),
    ).toBeOnTheScreen();
  });

  it('hides a dismissed warning', async () => {
    await renderToday(MEDICATION, [buildReminderEvent(), doneBySam]);

    await pressButton('Dismiss');

    await waitFor(() =>
      expect(screen.queryByText('Meloxicam was recorded twice')).not.toBeOnTheScreen(),
    );
  });
});
