import { buildReminderEvent } from '@/dev/testing/factories';
import { buildReminderRecords, createReminderContext } from '@/dev/testing/reminder-context';
import { buildIsoTime, buildSnoozeEvent } from '@/dev/testing/reminder-state';
import { loadHistory } from '@/lib/reminders/history';

function buildCompletions(...days) {
  return days.map((day) => buildReminderEvent({ dueAt: buildIsoTime(day, '08:00') }));
}

async function readHistory(events, limit, overrides = {}) {
  const records = buildReminderRecords({ startAt: buildIsoTime(4, '08:00'), ...overrides }, events);
  const { syncEngine, household } = await createReminderContext({ records });
  const { entries, hasMore } = await loadHistory(syncEngine, household, { limit });
  const outcomes = entries.map(
    ({ dueAt, event }) => `${new Date(dueAt).getUTCDate()} ${event?.action ?? 'missed'}`,
  );
  return { outcomes, hasMore };
}

describe('loadHistory', () => {
  it('lists the unresolved occurrences before the latest resolved one as missed', async () => {
    expect(await readHistory(buildCompletions(5, 7), 4)).toEqual({
      outcomes: ['7 completed', '6 missed', '5 completed', '4 missed'],
      hasMore: false,
    });
  });

  it('stops at the limit without marking unread completions as missed', async () => {
    expect(await readHistory(buildCompletions(4, 5, 6, 7, 9), 3)).toEqual({
      outcomes: ['9 completed', '8 missed', '7 completed'],
      hasMore: true,
    });
  });

  it('lists a snoozed occurrence that was never resolved as missed', async () => {
    const snooze = buildSnoozeEvent(buildIsoTime(4, '08:00'), buildIsoTime(4, '09:00'));

    const { outcomes } = await readHistory([snooze, ...buildCompletions(5)], 10);

    expect(outcomes).toEqual(['5 completed', '4 missed', '4 snoozed']);
  });

  it('keeps the events of a previous schedule and derives no missed occurrence from it', async () => {
    const moved = {
      startAt: buildIsoTime(4, '09:00'),
      scheduleEffectiveAt: buildIsoTime(6, '07:00'),
    };

    const { outcomes } = await readHistory(buildCompletions(5, 6), 10, moved);

    expect(outcomes).toEqual(['6 completed', '5 completed']);
  });
});
