import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import type { OccurrenceKey, ReminderContext } from '@/lib/reminders/occurrence-actions';
import { matchOccurrence } from '@/lib/reminders/open-occurrences';
import { findPreviousOccurrence } from '@/lib/reminders/recurrence';
import {
  findLastCompletion,
  loadReminderState,
  type ReminderState,
} from '@/lib/reminders/reminder-state';
import { getShortestIntervalMs, type Schedule } from '@/lib/reminders/schedule';

export const SYNC_STALE_AFTER_MS = 2 * MINUTE_MS;
export const SYNC_TIMEOUT_MS = 2 * SECOND_MS;

export type DoseWarning =
  | { kind: 'alreadyGiven' | 'recentDose'; dose: ReminderEvent }
  | { kind: 'staleSync'; lastSyncedAt: number | null };

/** Returns the scheduled time between the occurrence at `dueAt` and the one before it. */
function getDosingIntervalMs(schedule: Schedule, dueAt: number): number {
  const previousDueAt = findPreviousOccurrence({ ...schedule, effectiveAt: -Infinity }, dueAt);
  return Math.max(dueAt - (previousDueAt ?? dueAt), getShortestIntervalMs(schedule));
}

export function findDoseConflict(
  state: ReminderState,
  dueAt: number,
  now: number,
): DoseWarning | null {
  const sameDose = state.events.find(
    (event) =>
      event.action === 'completed' &&
      matchOccurrence(state.schedule, Date.parse(event.dueAt)) === dueAt,
  );
  if (sameDose) return { kind: 'alreadyGiven', dose: sameDose };

  const dose = findLastCompletion(state);
  const minGapMs = getDosingIntervalMs(state.schedule, dueAt) / 2;
  return dose && now - Date.parse(dose.at) < minGapMs ? { kind: 'recentDose', dose } : null;
}

function syncWithTimeout({ syncEngine, clock, household }: ReminderContext): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimer(() => resolve(false), SYNC_TIMEOUT_MS);
    void syncEngine.syncHousehold(household.id).then(({ isSynced }) => {
      cancelTimer();
      resolve(isSynced);
    });
  });
}

/** Syncs a stale household in which another member can record doses, and warns if that fails. */
async function checkSyncFreshness(context: ReminderContext): Promise<DoseWarning | null> {
  const { syncEngine, clock, household } = context;
  const { isOffline, householdStatuses } = syncEngine.store.getState();
  const lastSyncedAt = householdStatuses[household.id]?.lastSyncedAt ?? null;
  const isFresh = !isOffline && clock.now() - (lastSyncedAt ?? -Infinity) <= SYNC_STALE_AFTER_MS;
  if (isFresh) return null;

  const members = await syncEngine.listRecords(household.id, 'members');
  const isShared = members.filter((member) => member.role !== 'viewer').length > 1;
  if (!isShared || (await syncWithTimeout(context))) return null;
  return { kind: 'staleSync', lastSyncedAt };
}

/** Lists what the user must be told before completing `occurrence`. Only a medication has warnings. */
export async function listDoseWarnings(
  context: ReminderContext,
  { reminderId, dueAt }: OccurrenceKey,
): Promise<DoseWarning[]> {
  const { syncEngine, clock, household } = context;
  const cachedState = await loadReminderState(syncEngine, household, reminderId);
  if (cachedState?.reminder.category !== 'medication') return [];

  const syncWarning = await checkSyncFreshness(context);
  const state = (await loadReminderState(syncEngine, household, reminderId)) ?? cachedState;
  const warnings = [findDoseConflict(state, dueAt, clock.now()), syncWarning];
  return warnings.filter((warning) => warning !== null);
}
