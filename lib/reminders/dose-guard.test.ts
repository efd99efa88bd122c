import { setImmediate } from 'node:timers/promises';

import {
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  REMINDER_ID,
} from '@/dev/testing/factories';
import { arrangePartialDownload } from '@/dev/testing/partial-download';
import { buildReminderRecords, createReminderContext } from '@/dev/testing/reminder-context';
import { buildInstant, buildIsoTime, buildReminderState } from '@/dev/testing/reminder-state';
import {
  findDoseConflict,
  listDoseWarnings,
  SYNC_STALE_AFTER_MS,
  SYNC_TIMEOUT_MS,
} from '@/lib/reminders/dose-guard';

const MEDICATION = {
  category: 'medication',
  repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
};
const OTHER_MEMBER_DOSE = { reminderEvents: [buildReminderEvent({ byUserId: OTHER_USER_ID })] };

describe('findDoseConflict', () => {
  const eveningDueAt = buildInstant(9, '20:00');

  it.each([
    ['20:59', 'recentDose'],
    ['21:00', undefined],
  ])('at %s measures half the interval from a late dose at 15:00', (time, expectedKind) => {
    const state = buildReminderState(MEDICATION, [
      buildReminderEvent({ at: buildIsoTime(9, '15:00') }),
    ]);

    expect(findDoseConflict(state, eveningDueAt, buildInstant(9, time))?.kind).toBe(expectedKind);
  });

  it('uses the overnight interval for the first dose of the day', () => {
    const repeat = { kind: 'daily', timesOfDay: ['08:00', '10:00'] };
    const state = buildReminderState({ ...MEDICATION, repeat }, [
      buildReminderEvent({ dueAt: buildIsoTime(9, '10:00') }),
    ]);

    expect(findDoseConflict(state, buildInstant(10, '08:00'), buildInstant(9, '18:00')).kind).toBe(
      'recentDose',
    );
  });

  it('matches a dueAt of the previous schedule to the moved dose', () => {
    const moved = {
      category: 'medication',
      startAt: buildIsoTime(9, '09:00'),
      scheduleEffectiveAt: buildIsoTime(9, '07:00'),
    };
    const state = buildReminderState(moved, [buildReminderEvent({ dueAt: moved.startAt })]);

    expect(findDoseConflict(state, buildInstant(9, '08:00'), buildInstant(9, '22:00'))?.kind).toBe(
      'alreadyGiven',
    );
  });

  it('does not count a skip as a dose', () => {
    const state = buildReminderState(MEDICATION, [buildReminderEvent({ action: 'skipped' })]);

    expect(findDoseConflict(state, eveningDueAt, buildInstant(9, '09:00'))).toBeNull();
  });
});

describe('listDoseWarnings', () => {
  const occurrence = { reminderId: REMINDER_ID, dueAt: buildInstant(9, '08:00') };

  async function createStaleContext({ isReachable, ...options }) {
    const context = await createReminderContext({
      records: buildReminderRecords(MEDICATION),
      ...options,
    });
    context.clock.advanceBy(SYNC_STALE_AFTER_MS + 1);
    context.server.isReachable = isReachable;
    return context;
  }

  it('syncs a stale household and reports the dose that another member recorded', async () => {
    const context = await createStaleContext({ isReachable: true });
    context.server.addRecords(HOUSEHOLD_ID, OTHER_MEMBER_DOSE);

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'alreadyGiven' }]);
  });

  it('waits for a running sync that carries another member’s dose', async () => {
    const context = await createReminderContext({ records: buildReminderRecords(MEDICATION) });
    context.server.onRequest = async (request) => {
      await setImmediate();
      return context.server.handleRequest(request);
    };
    context.server.addRecords(HOUSEHOLD_ID, OTHER_MEMBER_DOSE);
    void context.syncEngine.syncAll();

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'alreadyGiven' }]);
  });

  it('syncs when the clock was set back since the last sync', async () => {
    const context = await createReminderContext({ records: buildReminderRecords(MEDICATION) });
    context.server.addRecords(HOUSEHOLD_ID, OTHER_MEMBER_DOSE);
    jest.spyOn(context.clock, 'now').mockReturnValue(occurrence.dueAt);

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'alreadyGiven' }]);
  });

  it('warns a sole member whose first download is incomplete', async () => {
    const context = await createStaleContext({ isReachable: true, isSoleMember: true });
    await arrangePartialDownload(context);

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'staleSync' }]);
  });

  it('warns when a stale shared household cannot sync', async () => {
    const context = await createStaleContext({ isReachable: false });

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'staleSync' }]);
  });

  it('warns when the sync exceeds its timeout', async () => {
    const context = await createStaleContext({ isReachable: true });
    context.server.onRequest = () => new Promise(() => context.clock.advanceBy(SYNC_TIMEOUT_MS));

    expect(await listDoseWarnings(context, occurrence)).toMatchObject([{ kind: 'staleSync' }]);
  });

  it('does not warn a sole member who is offline', async () => {
    const context = await createStaleContext({ isReachable: false, isSoleMember: true });

    expect(await listDoseWarnings(context, occurrence)).toEqual([]);
  });

  it('does not warn for a meal', async () => {
    const context = await createStaleContext({
      isReachable: false,
      records: buildReminderRecords(),
    });

    expect(await listDoseWarnings(context, occurrence)).toEqual([]);
  });
});
