import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { findLastDose, listDoses } from '@/lib/reminders/doses';
import type { OccurrenceKey, ReminderContext } from '@/lib/reminders/occurrence-actions';
import { matchOccurrence } from '@/lib/reminders/open-occurrences';
import { findPreviousOccurrence } from '@/lib/reminders/recurrence';
import {
  findLastCompletion,
  getActivity,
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

function findRecentDose(
  state: ReminderState,
  dueAt: number,
  now: number,
): ReminderEvent | undefined {
  const minGapMs = getDosingIntervalMs(state.schedule, dueAt) / 2;
  // Active reminders for one medicine divide its interval, as a morning and an evening one do.
  const otherCount = state.sameMedicineStates.filter(
    (other) => getActivity(other) === 'active',
  ).length;
  const lastDose = findLastDose(state);
  if (lastDose && now - Date.parse(lastDose.at) < minGapMs / (otherCount + 1)) return lastDose;

  const completion = findLastCompletion(state);
  return completion && now - Date.parse(completion.at) < minGapMs ? completion : undefined;
}

export function findDoseConflict(
  state: ReminderState,
  requestedDueAt: number,
  now: number,
): DoseWarning | null {
  // A notification can predate a schedule change.
  const dueAt = matchOccurrence(state.schedule, requestedDueAt);
  const sameDose = listDoses(state).find((dose) => dose.dueAt === dueAt);
  if (sameDose) return { kind: 'alreadyGiven', dose: sameDose.event };

  const dose = findRecentDose(state, dueAt, now);
  return dose ? { kind: 'recentDose', dose } : null;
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

/** Syncs a household whose cache can lack a dose, and warns if that fails. */
async function checkSyncFreshness(
  context: ReminderContext,
  maxSyncAgeMs: number,
): Promise<DoseWarning | null> {
  const { syncEngine, clock, household } = context;
  const { isOffline, isSyncing, householdStatuses } = syncEngine.store.getState();
  const lastSyncedAt = householdStatuses[household.id]?.lastSyncedAt ?? null;
  // Negative after the device's clock was set back.
  const syncAgeMs = clock.now() - (lastSyncedAt ?? -Infinity);
  const isFresh = !isOffline && !isSyncing && syncAgeMs >= 0 && syncAgeMs < maxSyncAgeMs;
  if (isFresh) return null;

  const members = await syncEngine.listRecords(household.id, 'members');
  const isShared = members.filter((member) => member.role !== 'viewer').length > 1;
  const canLackDoses = isShared || lastSyncedAt === null;
  if (!canLackDoses || (await syncWithTimeout(context))) return null;
  return { kind: 'staleSync', lastSyncedAt };
}

/** Lists what the user must be told before completing `occurrence`. Only a medication has warnings. */
export async function listDoseWarnings(
  context: ReminderContext,
  { reminderId, dueAt }: OccurrenceKey,
  { maxSyncAgeMs = SYNC_STALE_AFTER_MS }: { maxSyncAgeMs?: number } = {},
): Promise<DoseWarning[]> {
  const { syncEngine, clock, household } = context;
  const cachedState = await loadReminderState(syncEngine, household, reminderId);
  if (cachedState?.reminder.category !== 'medication') return [];

  const syncWarning = await checkSyncFreshness(context, maxSyncAgeMs);
  const state = (await loadReminderState(syncEngine, household, reminderId)) ?? cachedState;
  const warnings = [findDoseConflict(state, dueAt, clock.now()), syncWarning];
  return warnings.filter((warning) => warning !== null);
}
