import { SECOND_MS } from '@/constants/durations';
import {
  buildReminderEvent,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  REMINDER_ID,
} from '@/dev/testing/factories';
import { buildReminderRecords, createReminderContext } from '@/dev/testing/reminder-context';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import {
  completeOccurrence,
  skipOccurrence,
  snoozeOccurrence,
  undoEvent,
} from '@/lib/reminders/occurrence-actions';
import { computeNextDueAt } from '@/lib/reminders/open-occurrences';
import { loadReminderState } from '@/lib/reminders/reminder-state';

const occurrence = { reminderId: REMINDER_ID, dueAt: buildInstant(9, '08:00') };
const completedBySam = buildReminderRecords({}, [buildReminderEvent({ byUserId: OTHER_USER_ID })]);

async function readNextDueAt({ syncEngine, household }) {
  return computeNextDueAt(await loadReminderState(syncEngine, household, REMINDER_ID));
}

describe('completeOccurrence', () => {
  it('writes one event for two concurrent calls', async () => {
    const context = await createReminderContext();

    await Promise.all([
      completeOccurrence(context, occurrence),
      completeOccurrence(context, occurrence),
    ]);

    expect(await context.syncEngine.listReminderEvents(HOUSEHOLD_ID)).toHaveLength(1);
  });

  it('records a completion beside that of another member', async () => {
    const context = await createReminderContext({ records: completedBySam });

    await completeOccurrence(context, occurrence);

    expect(await context.syncEngine.listReminderEvents(HOUSEHOLD_ID)).toHaveLength(2);
  });

  it('leaves today’s occurrence open when it completes yesterday’s', async () => {
    const records = buildReminderRecords({ startAt: buildIsoTime(8, '08:00') });
    const context = await createReminderContext({ records });

    await completeOccurrence(context, { ...occurrence, dueAt: buildInstant(8, '08:00') });

    expect(await readNextDueAt(context)).toBe(occurrence.dueAt);
  });

  it('writes nothing for a deleted reminder', async () => {
    const context = await createReminderContext({ records: {} });

    expect(await completeOccurrence(context, occurrence)).toBeNull();
  });
});

describe('skipOccurrence', () => {
  it('writes nothing for a completed occurrence', async () => {
    const context = await createReminderContext({ records: completedBySam });

    expect(await skipOccurrence(context, occurrence)).toBeNull();
  });
});

describe('snoozeOccurrence', () => {
  it('writes nothing when the same snooze is delivered again', async () => {
    const context = await createReminderContext();
    await snoozeOccurrence(context, occurrence, '1h');
    context.clock.advanceBy(5 * SECOND_MS);

    expect(await snoozeOccurrence(context, occurrence, '1h')).toBeNull();
  });

  it('replaces a longer snooze with a shorter one', async () => {
    const context = await createReminderContext();
    await snoozeOccurrence(context, occurrence, '3h');
    context.clock.advanceTo(buildInstant(9, '09:45'));

    await snoozeOccurrence(context, occurrence, '15min');

    expect(await readNextDueAt(context)).toBe(buildInstant(9, '10:00'));
  });

  it('writes nothing for a completed occurrence', async () => {
    const context = await createReminderContext({ records: completedBySam });

    expect(await snoozeOccurrence(context, occurrence, '1h')).toBeNull();
  });
});

describe('undoEvent', () => {
  it('reopens the occurrence', async () => {
    const context = await createReminderContext();
    const event = await completeOccurrence(context, occurrence);

    await undoEvent(context, event);

    expect(await readNextDueAt(context)).toBe(occurrence.dueAt);
  });
});
