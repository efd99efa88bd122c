import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { isOpenOccurrence, isResolvingEvent } from '@/lib/reminders/open-occurrences';
import {
  type HouseholdScope,
  loadReminderState,
  type ReminderState,
} from '@/lib/reminders/reminder-state';
import { computeSnoozeUntil, type SnoozeOption } from '@/lib/reminders/snooze';
import type { SyncEngine } from '@/lib/sync/types';
import { toIsoString } from '@/lib/time/calendar';
import type { Clock } from '@/lib/time/clock';

export interface ReminderContext {
  syncEngine: SyncEngine;
  clock: Clock;
  household: HouseholdScope;
}

export interface OccurrenceKey {
  reminderId: string;
  /** The scheduled time, never the end of a snooze. */
  dueAt: number;
}

interface EventRequest {
  action: ReminderEvent['action'];
  snoozeUntil?: string;
  /** Receives the reminder's current state and the existing events of the occurrence. */
  isRedundant(state: ReminderState, events: readonly ReminderEvent[]): boolean;
}

// Makes the check and the write atomic, so that a double tap or a repeated notification response
// writes one event.
const eventMutex = new Mutex();

/** Resolves to null, having written nothing, if the event is redundant or the reminder is deleted. */
function writeEvent(
  { syncEngine, clock, household }: ReminderContext,
  { reminderId, dueAt }: OccurrenceKey,
  { isRedundant, ...fields }: EventRequest,
): Promise<ReminderEvent | null> {
  return eventMutex.runExclusive(async () => {
    const [state, events] = await Promise.all([
      loadReminderState(syncEngine, household, reminderId),
      syncEngine.listReminderEvents(household.id, { reminderId, from: dueAt, to: dueAt + 1 }),
    ]);
    if (!state || isRedundant(state, events)) return null;
    return syncEngine.createRecord(household.id, 'reminderEvents', {
      ...fields,
      id: generateId(),
      reminderId,
      dueAt: toIsoString(dueAt),
      at: toIsoString(clock.now()),
    });
  });
}

/** Another member's completion does not suppress this one, because it can be a second dose. */
export function completeOccurrence(
  context: ReminderContext,
  occurrence: OccurrenceKey,
): Promise<ReminderEvent | null> {
  const userId = context.syncEngine.store.getState().account?.id;
  return writeEvent(context, occurrence, {
    action: 'completed',
    isRedundant: (_state, events) =>
      events.some((event) => event.action === 'completed' && event.byUserId === userId),
  });
}

export function skipOccurrence(
  context: ReminderContext,
  occurrence: OccurrenceKey,
): Promise<ReminderEvent | null> {
  return writeEvent(context, occurrence, {
    action: 'skipped',
    isRedundant: (_state, events) => events.some(isResolvingEvent),
  });
}

export function snoozeOccurrence(
  context: ReminderContext,
  occurrence: OccurrenceKey,
  option: SnoozeOption,
): Promise<ReminderEvent | null> {
  const { dueAt } = occurrence;
  const until = computeSnoozeUntil(option, dueAt, context.clock.now(), context.household.timeZone);
  return writeEvent(context, occurrence, {
    action: 'snoozed',
    snoozeUntil: toIsoString(until),
    isRedundant(state) {
      const current = state.snoozes.find((snooze) => snooze.dueAt === dueAt);
      const isRepeated = current !== undefined && Math.abs(current.snoozeUntil - until) < MINUTE_MS;
      return isRepeated || !isOpenOccurrence(state, dueAt);
    },
  });
}

/** Deletes `event`. Its occurrence reopens, or counts as missed if a later one is resolved. */
export function undoEvent(
  { syncEngine, household }: ReminderContext,
  event: ReminderEvent,
): Promise<void> {
  return syncEngine.deleteRecord(household.id, 'reminderEvents', event);
}
