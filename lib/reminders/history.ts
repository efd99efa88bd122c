import { groupBy, orderBy } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { getItemKey } from '@/lib/reminders/agenda';
import { isResolvingEvent, matchOccurrence } from '@/lib/reminders/open-occurrences';
import { iterateOccurrencesBackward } from '@/lib/reminders/recurrence';
import {
  type HouseholdScope,
  loadReminderStates,
  type ReminderState,
} from '@/lib/reminders/reminder-state';
import type { LocalRecord, RecordReader } from '@/lib/sync/types';

export interface HistoryEntry {
  key: string;
  state: ReminderState;
  dueAt: number;
  /** Null for a missed occurrence: an unresolved one that precedes a resolved one. */
  event: LocalRecord<ReminderEvent> | null;
}

export interface HistoryPage {
  /** The latest `dueAt` first. */
  entries: HistoryEntry[];
  hasMore: boolean;
}

interface HistoryQuery {
  reminderId?: string;
  limit: number;
}

/** `events` must include every event of the reminder that can resolve an occurrence since `from`. */
function listMissedEntries(
  state: ReminderState,
  events: readonly ReminderEvent[],
  { from, limit }: { from: number; limit: number },
): HistoryEntry[] {
  const resolvedDueTimes = new Set(
    events
      .filter(isResolvingEvent)
      .map((event) => matchOccurrence(state.schedule, Date.parse(event.dueAt))),
  );
  const entries: HistoryEntry[] = [];
  for (const dueAt of iterateOccurrencesBackward(state.schedule, state.openFrom)) {
    if (dueAt < from || entries.length >= limit) break;
    if (!resolvedDueTimes.has(dueAt)) {
      entries.push({ key: getItemKey({ state, dueAt }), state, dueAt, event: null });
    }
  }
  return entries;
}

/** Reads at least `query.limit` events, and all that can resolve an occurrence since `from`. */
async function readEvents(
  reader: RecordReader,
  householdId: string,
  query: HistoryQuery,
): Promise<{ events: LocalRecord<ReminderEvent>[]; from: number }> {
  const latestEvents = await reader.listReminderEvents(householdId, query);
  const oldestEvent = latestEvents[query.limit - 1];
  if (!oldestEvent) return { events: latestEvents, from: -Infinity };

  const from = Date.parse(oldestEvent.dueAt);
  // matchOccurrence maps a dueAt to an occurrence that is up to a day later.
  const range = { reminderId: query.reminderId, from: from - DAY_MS };
  return { events: await reader.listReminderEvents(householdId, range), from };
}

/** Returns the latest `limit` events and missed occurrences of one reminder or of the household. */
export async function loadHistory(
  reader: RecordReader,
  household: HouseholdScope,
  { reminderId, limit }: HistoryQuery,
): Promise<HistoryPage> {
  const [allStates, { events, from }] = await Promise.all([
    loadReminderStates(reader, household),
    readEvents(reader, household.id, { reminderId, limit: limit + 1 }),
  ]);
  const states = allStates.filter((state) => !reminderId || state.reminder.id === reminderId);
  const eventsByReminderId = groupBy(events, (event) => event.reminderId);
  const entries = states.flatMap((state) => {
    const reminderEvents = eventsByReminderId[state.reminder.id] ?? [];
    return [
      ...reminderEvents.map((event) => ({
        key: event.id,
        state,
        dueAt: Date.parse(event.dueAt),
        event,
      })),
      ...listMissedEntries(state, reminderEvents, { from, limit: limit + 1 }),
    ];
  });
  const getRecordedAt = ({ event }: HistoryEntry): number =>
    event ? Date.parse(event.at) : Infinity;
  return {
    entries: orderBy(entries, ['dueAt', getRecordedAt], ['desc', 'desc']).slice(0, limit),
    hasMore: entries.length > limit,
  };
}
