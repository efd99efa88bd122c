import {
  buildReminder,
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  REMINDER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { createNotificationApp } from '@/dev/testing/notification-app';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import { handleNotificationResponse } from '@/lib/notifications/handle-response';

const MEDICATION = { title: 'Meloxicam', category: 'medication' };
const DOSE_BY_SAM = { reminderEvents: [buildReminderEvent({ byUserId: OTHER_USER_ID })] };

async function deliverReminder(overrides = {}) {
  const app = await createNotificationApp({ records: { reminders: [buildReminder(overrides)] } });
  app.clock.advanceTo(buildInstant(9, '08:10'));
  const [notification] = app.listDelivered();
  return {
    ...app,
    sendResponse: (action, { id, payload } = notification) =>
      handleNotificationResponse(app.services, { id, payload, action }),
    listEvents: () => app.services.syncEngine.listReminderEvents(HOUSEHOLD_ID),
  };
}

describe('a tap', () => {
  it('opens Today', async () => {
    const { sendResponse, services } = await deliverReminder();

    await sendResponse('open');

    expect(services.links.store.getState().pendingLink).toEqual({
      screen: 'today',
      householdId: HOUSEHOLD_ID,
    });
  });
});

describe('Complete', () => {
  it('writes a completion while offline', async () => {
    const { sendResponse, listEvents, server } = await deliverReminder();
    server.isReachable = false;

    await sendResponse('complete');

    expect(await listEvents()).toMatchObject([
      { action: 'completed', dueAt: buildIsoTime(9, '08:00'), isPending: true },
    ]);
  });

  it('writes one dose for a response that arrives twice', async () => {
    const { sendResponse, listEvents } = await deliverReminder(MEDICATION);

    await Promise.all([sendResponse('complete'), sendResponse('complete')]);

    expect(await listEvents()).toHaveLength(1);
  });

  it('does not warn about its own dose when the response is repeated', async () => {
    const { sendResponse, fakes } = await deliverReminder(MEDICATION);
    await sendResponse('complete');
    const scheduleSpy = jest.spyOn(fakes.notifications, 'scheduleNotification');

    await sendResponse('complete');

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('resolves only the dose of the previous day from its notification', async () => {
    const { sendResponse, listEvents, clock } = await deliverReminder(MEDICATION);
    clock.advanceTo(buildInstant(10, '08:10'));

    await sendResponse('complete');

    expect(await listEvents()).toMatchObject([{ dueAt: buildIsoTime(9, '08:00') }]);
  });
});

describe('Snooze', () => {
  it.each([
    ['snooze15min', '08:25'],
    ['snooze1h', '09:10'],
  ])('%s schedules the occurrence again for %s', async (action, time) => {
    const { sendResponse, listScheduled } = await deliverReminder();

    await sendResponse(action);

    expect(listScheduled()).toContainEqual(
      expect.objectContaining({ body: 'Snoozed from 08:00', triggerAt: buildInstant(9, time) }),
    );
  });

  it('ignores a response that is replayed later', async () => {
    const { sendResponse, listEvents, clock } = await deliverReminder();
    await sendResponse('snooze1h');
    clock.advanceTo(buildInstant(9, '08:40'));

    await sendResponse('snooze1h');

    expect(await listEvents()).toHaveLength(1);
  });
});

describe('the double-dose guard', () => {
  async function deliverOfflineWarning() {
    const app = await deliverReminder(MEDICATION);
    app.server.isReachable = false;
    await app.sendResponse('complete');
    return { ...app, warning: app.listDelivered()[0] };
  }

  it('names the member who already gave the dose', async () => {
    const { sendResponse, listDelivered, server } = await deliverReminder(MEDICATION);
    server.addRecords(HOUSEHOLD_ID, DOSE_BY_SAM);

    await sendResponse('complete');

    expect(listDelivered()).toMatchObject([
      {
        title: 'Not recorded: Meloxicam for Clover',
        body: expect.stringContaining('Sam gave this dose today at 08:00'),
      },
    ]);
  });

  it('finds a dose that was recorded after a recent background sync', async () => {
    const { sendResponse, listDelivered, server, syncInBackground } =
      await deliverReminder(MEDICATION);
    await syncInBackground();
    server.addRecords(HOUSEHOLD_ID, DOSE_BY_SAM);

    await sendResponse('complete');

    expect(listDelivered()).toMatchObject([{ payload: { warningKinds: ['alreadyGiven'] } }]);
  });

  it('writes nothing before the user has seen the warning', async () => {
    const { listEvents } = await deliverOfflineWarning();

    expect(await listEvents()).toEqual([]);
  });

  it('writes the dose after Record anyway', async () => {
    const { sendResponse, listEvents, warning } = await deliverOfflineWarning();

    await sendResponse('complete', warning);

    expect(await listEvents()).toMatchObject([{ action: 'completed' }]);
  });

  it('warns again about a dose that arrived after the first warning', async () => {
    const { sendResponse, listDelivered, server, warning } = await deliverOfflineWarning();
    server.addRecords(HOUSEHOLD_ID, DOSE_BY_SAM);
    server.isReachable = true;

    await sendResponse('complete', warning);

    expect(listDelivered()).toMatchObject([
      { body: expect.stringContaining('Sam gave this dose') },
    ]);
  });
});

describe('a refused action', () => {
  it('reports a storage error', async () => {
    const { sendResponse, listDelivered, fakes } = await deliverReminder();
    jest.spyOn(fakes.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await sendResponse('complete');

    expect(listDelivered()).toMatchObject([
      { title: 'Not saved', body: expect.stringContaining('couldn’t save') },
    ]);
  });

  it('reports that the user has become a viewer', async () => {
    const { sendResponse, listDelivered, server, syncInBackground } = await deliverReminder();
    server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'viewer' });
    await syncInBackground();

    await sendResponse('complete');

    expect(listDelivered()).toMatchObject([
      { body: expect.stringContaining('You can no longer complete') },
    ]);
  });

  it('reports that the reminder was deleted', async () => {
    const { sendResponse, listDelivered, server, syncInBackground } = await deliverReminder();
    await server.createClient(USER_ID).deleteRecord(HOUSEHOLD_ID, 'reminders', REMINDER_ID);
    await syncInBackground();

    await sendResponse('complete');

    expect(listDelivered()).toMatchObject([{ body: 'This reminder has been deleted.' }]);
  });
});
