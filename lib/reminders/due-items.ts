import { minBy, sortBy, uniq } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import { getRemindAt, type OpenOccurrence } from '@/lib/reminders/open-occurrences';
import {
  findNextOccurrence,
  findPreviousOccurrence,
  iterateOccurrencesBackward,
  listOccurrences,
  takeOccurrences,
} from '@/lib/reminders/recurrence';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export const OVERDUE_AFTER_MS = DAY_MS;

const MAX_COMPLETION_CHOICES = 6;

export type DueStatus = 'upcoming' | 'late' | 'overdue' | 'snoozed';

/** An open occurrence as it is listed. The latest passed one also represents those before it. */
export interface DueItem extends OpenOccurrence {
  state: ReminderState;
  status: DueStatus;
  /** The earliest unanswered `remindAt` among the occurrences that this item represents. */
  dueSince: number;
}

function buildItem(state: ReminderState, dueAt: number, status: DueStatus): DueItem {
  const remindAt = getRemindAt(state, dueAt);
  return { state, dueAt, remindAt, status, dueSince: remindAt };
}

function listSnoozedItems(state: ReminderState, now: number): DueItem[] {
  return uniq(state.snoozes.map((snooze) => snooze.dueAt))
    .map((dueAt) => buildItem(state, dueAt, 'snoozed'))
    .filter((item) => item.remindAt > now);
}

/** A snooze answers its own occurrence and the earlier ones, but none that is later. */
function computeDueSince(state: ReminderState, latestDueAt: number): number {
  const snoozedDueTimes = state.snoozes
    .map((snooze) => snooze.dueAt)
    .filter((dueAt) => dueAt <= latestDueAt);
  if (snoozedDueTimes.length === 0) {
    return findNextOccurrence(state.schedule, state.openFrom) ?? latestDueAt;
  }
  const lastSnoozedDueAt = Math.max(...snoozedDueTimes);
  const followingDueAt = findNextOccurrence(state.schedule, lastSnoozedDueAt + 1) ?? Infinity;
  return Math.min(getRemindAt(state, lastSnoozedDueAt), followingDueAt);
}

function listPassedItems(state: ReminderState, now: number): DueItem[] {
  const dueAt = findPreviousOccurrence(state.schedule, now + 1);
  if (dueAt === null || dueAt < state.openFrom || getRemindAt(state, dueAt) > now) return [];
  const dueSince = computeDueSince(state, dueAt);
  const status = now - dueSince > OVERDUE_AFTER_MS ? 'overdue' : 'late';
  return [{ ...buildItem(state, dueAt, status), dueSince }];
}

/** Lists the passed and snoozed items and the upcoming ones within `horizon`, by `dueSince`. */
export function listDueItems(
  state: ReminderState,
  now: number,
  horizon: { to: number } | { limit: number },
): DueItem[] {
  if (state.schedule.isPaused) return [];
  const snoozed = listSnoozedItems(state, now);
  const from = Math.max(now + 1, state.openFrom);
  const upcoming = listOccurrences(state.schedule, { from, ...horizon })
    .filter((dueAt) => !snoozed.some((item) => item.dueAt === dueAt))
    .map((dueAt) => buildItem(state, dueAt, 'upcoming'));
  return sortBy([...listPassedItems(state, now), ...snoozed, ...upcoming], ['dueSince']);
}

/** Returns the item of `states` that has been due the longest, or else the one that is due next. */
export function findNextDueItem(
  states: readonly ReminderState[],
  now: number,
): DueItem | undefined {
  const items = states.flatMap((state) =>
    listDueItems(state, now, { limit: state.snoozes.length + 1 }),
  );
  return minBy(items, (item) => item.dueSince);
}

/** Lists the open occurrences that a completion of `dueAt` can refer to, the latest first. */
export function listCompletionChoices(state: ReminderState, dueAt: number, now: number): number[] {
  if (dueAt < state.openFrom) return [dueAt];
  const candidates = iterateOccurrencesBackward(state.schedule, Math.max(dueAt, now) + 1);
  return takeOccurrences(candidates, { from: state.openFrom, limit: MAX_COMPLETION_CHOICES });
}

/** Reports whether `item` is in the future while an earlier occurrence is still open. */
export function followsOpenOccurrence({ state, dueAt }: DueItem, now: number): boolean {
  return dueAt > now && dueAt !== findNextOccurrence(state.schedule, state.openFrom);
}
