import { minBy, sortBy, uniq } from 'es-toolkit';

import { DAY_MS } from '@/constants/durations';
import type { ReminderEvent } from '@/lib/api/types';
import { findNextOccurrence, listOccurrences } from '@/lib/reminders/recurrence';
import type { Schedule } from '@/lib/reminders/schedule';
import type { TimeRange } from '@/lib/time/calendar';

export type EventFields = Pick<ReminderEvent, 'action' | 'dueAt' | 'at'> &
  Partial<Pick<ReminderEvent, 'snoozeUntil'>>;

/** A schedule with its events applied. */
export interface ScheduleState {
  schedule: Schedule;
  /** Occurrences before this instant are resolved or missed. The others are open. */
  openFrom: number;
  /** The snoozes of open occurrences, the newest first. */
  snoozes: { dueAt: number; snoozeUntil: number }[];
}

export interface OpenOccurrence {
  /** The scheduled time, which identifies the occurrence. */
  dueAt: number;
  /** The end of the newest snooze, or `dueAt` without one. */
  remindAt: number;
}

export function isResolvingEvent(event: Pick<EventFields, 'action'>): boolean {
  return event.action !== 'snoozed';
}

/** Returns the greatest `dueAt` of the completed and skipped events. */
export function findLatestResolved(events: readonly EventFields[]): number | null {
  const dueTimes = events.filter(isResolvingEvent).map((event) => Date.parse(event.dueAt));
  return dueTimes.length > 0 ? Math.max(...dueTimes) : null;
}

/**
 * Returns the occurrence that an event's `dueAt` names. A phone that has not received a schedule
 * change writes a `dueAt` of the previous schedule, which names the nearest occurrence within a day.
 */
export function matchOccurrence(schedule: Schedule, dueAt: number): number {
  if (schedule.effectiveAt === -Infinity || dueAt < schedule.effectiveAt) return dueAt;
  const nearby = listOccurrences(schedule, { from: dueAt - DAY_MS, to: dueAt + DAY_MS });
  return minBy(nearby, (candidate) => Math.abs(candidate - dueAt)) ?? dueAt;
}

export function isOpenOccurrence(
  { schedule, openFrom }: Omit<ScheduleState, 'snoozes'>,
  dueAt: number,
): boolean {
  return dueAt >= openFrom && findNextOccurrence(schedule, dueAt) === dueAt;
}

export function applyEvents(schedule: Schedule, events: readonly EventFields[]): ScheduleState {
  const resolvedAt = findLatestResolved(events);
  const openFrom =
    resolvedAt === null
      ? -Infinity
      : Math.max(resolvedAt, matchOccurrence(schedule, resolvedAt)) + 1;
  const snoozes = events
    .filter((event) => event.action === 'snoozed')
    .map((event) => ({
      at: Date.parse(event.at),
      dueAt: Date.parse(event.dueAt),
      snoozeUntil: Date.parse(event.snoozeUntil ?? event.dueAt),
    }))
    .filter(({ dueAt }) => isOpenOccurrence({ schedule, openFrom }, dueAt));
  return { schedule, openFrom, snoozes: sortBy(snoozes, ['at', 'snoozeUntil']).reverse() };
}

export function getRemindAt({ snoozes }: ScheduleState, dueAt: number): number {
  return snoozes.find((snooze) => snooze.dueAt === dueAt)?.snoozeUntil ?? dueAt;
}

/** Returns `nextDueAt`. The reminder is active exactly when the result is not null. */
export function computeNextDueAt({ schedule, openFrom, snoozes }: ScheduleState): number | null {
  if (schedule.isPaused) return null;
  return snoozes[0]?.snoozeUntil ?? findNextOccurrence(schedule, openFrom);
}

/** Lists the open occurrences whose `remindAt` lies in `range`, ordered by `remindAt`. */
export function listOpenOccurrences(
  state: ScheduleState,
  { from, to }: TimeRange,
): OpenOccurrence[] {
  if (state.schedule.isPaused) return [];
  const scheduled = listOccurrences(state.schedule, { from: Math.max(from, state.openFrom), to });
  const occurrences = uniq([...scheduled, ...state.snoozes.map((snooze) => snooze.dueAt)])
    .map((dueAt) => ({ dueAt, remindAt: getRemindAt(state, dueAt) }))
    .filter(({ remindAt }) => remindAt >= from && remindAt < to);
  return sortBy(occurrences, ['remindAt', 'dueAt']);
}
