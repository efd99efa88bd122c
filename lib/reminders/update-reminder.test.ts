import { buildReminderEvent, REMINDER_ID } from '@/dev/testing/factories';
import { buildReminderRecords, createReminderContext } from '@/dev/testing/reminder-context';
import { buildInstant, buildIsoTime } from '@/dev/testing/reminder-state';
import { computeNextDueAt } from '@/lib/reminders/open-occurrences';
import { loadReminderState } from '@/lib/reminders/reminder-state';
import { updateReminder } from '@/lib/reminders/update-reminder';

const records = buildReminderRecords({}, [buildReminderEvent()]);
const [original] = records.reminders;

function readState({ syncEngine, household }) {
  return loadReminderState(syncEngine, household, REMINDER_ID);
}

describe('updateReminder', () => {
  it('keeps a completed dose resolved when its time is moved offline', async () => {
    const context = await createReminderContext({ records });
    context.server.isReachable = false;

    await updateReminder(context, original, { startAt: buildIsoTime(9, '11:00') });

    expect(computeNextDueAt(await readState(context))).toBe(buildInstant(10, '11:00'));
  });

  it('keeps a time that changed after the form opened', async () => {
    const context = await createReminderContext({ records });
    const startAt = buildIsoTime(9, '11:00');
    await updateReminder(context, original, { startAt });

    await updateReminder(context, original, { title: 'Pellets', startAt: original.startAt });

    expect((await readState(context)).reminder).toMatchObject({ title: 'Pellets', startAt });
  });
});
