// An edit must neither reopen a resolved dose nor drop an open one; docs/reminders.md has the rules.
// server/hayloft/reminders implements them too. Both pass fixtures/schedule-changes.json.

import { isEqual, isSubset, omit } from 'es-toolkit';

import {
  applyEvents,
  type EventFields,
  findLatestResolved,
} from '@/lib/reminders/open-occurrences';
import { findNextOccurrence, listOccurrences } from '@/lib/reminders/recurrence';
import {
  getLocalDay,
  getLocalDayStart,
  getShortestIntervalMs,
  listInstantsOn,
  type Schedule,
} from '@/lib/reminders/schedule';
import { type EpochDay, toInstant, toWallClock } from '@/lib/reminders/wall-clock';
import { toIsoString } from '@/lib/time/calendar';

// An occurrence less than a third of the dosing interval after a resolved one is the same dose.
const SAME_DOSE_INTERVAL_DIVISOR = 3;

interface TimingChange {
  previous: Schedule;
  updated: Schedule;
  /** The first open occurrence of `previous`. */
  firstOpen: number | null;
}

function hasSameTiming(previous: Schedule, updated: Schedule): boolean {
  const boundKeys = ['endDay', 'effectiveAt', 'isPaused'] as const;
  return isEqual(omit(previous, boundKeys), omit(updated, boundKeys));
}

function isRestarted(previous: Schedule, updated: Schedule, now: number): boolean {
  const today = getLocalDay(previous, now);
  const isExtended = previous.endDay < today && updated.endDay >= today;
  return isExtended || (previous.isPaused && !updated.isPaused);
}

/** Restarts from today if several occurrences have passed. A single one stays due. */
function computeRestart(schedule: Schedule, events: readonly EventFields[], now: number): number {
  const startOfToday = getLocalDayStart(schedule, getLocalDay(schedule, now));
  const { openFrom } = applyEvents(schedule, events);
  const passed = listOccurrences(schedule, { from: openFrom, to: now + 1, limit: 2 });
  const hasBacklog = passed.length > 1 && Math.min(...passed) < startOfToday;
  return hasBacklog ? startOfToday : schedule.effectiveAt;
}

/**
 * Splits the `updated` times on `day` into closed and open doses. The nth dose of a day stays the
 * nth. Removed times are taken from the closed doses first.
 */
function splitDay(change: TimingChange, day: EpochDay): { closed: number[]; open: number[] } {
  const previousTimes = listInstantsOn(change.previous, day);
  const updatedTimes = listInstantsOn(change.updated, day);
  const closedCount = previousTimes.filter(
    (dueAt) => dueAt < (change.firstOpen ?? Infinity),
  ).length;
  const removedCount = Math.max(0, previousTimes.length - updatedTimes.length);
  const splitIndex = Math.max(0, closedCount - removedCount);
  return { closed: updatedTimes.slice(0, splitIndex), open: updatedTimes.slice(splitIndex) };
}

/** Returns the latest `effectiveAt` that keeps the first open dose. */
function computeOpenBound(change: TimingChange, now: number): number {
  const { previous, updated, firstOpen } = change;
  const bounds = [now];
  if (updated.start.day !== previous.start.day) {
    bounds.push(getLocalDayStart(updated, updated.start.day));
  }
  if (firstOpen !== null) {
    const day = getLocalDay(previous, firstOpen);
    const previousOpen = listInstantsOn(previous, day).filter((dueAt) => dueAt >= firstOpen);
    // If every open dose keeps its time, an earlier time is an added dose and not a moved one.
    const hasMovedDose = !isSubset(listInstantsOn(updated, day), previousOpen);
    bounds.push(firstOpen, ...(hasMovedDose ? splitDay(change, day).open : []));
  }
  return Math.min(...bounds);
}

/** Returns the earliest `effectiveAt` that reopens no resolved dose. */
function computeResolvedBound(change: TimingChange, resolvedAt: number | null): number {
  if (resolvedAt === null) return -Infinity;
  const { previous, updated } = change;
  const { closed } = splitDay(change, getLocalDay(previous, resolvedAt));
  const intervalMs = Math.min(getShortestIntervalMs(previous), getShortestIntervalMs(updated));
  const sameDoseUntil = resolvedAt + intervalMs / SAME_DOSE_INTERVAL_DIVISOR;
  return Math.max(sameDoseUntil, ...closed.map((dueAt) => dueAt + 1));
}

/** Returns `scheduleEffectiveAt` for `updated`: that of `previous` if no occurrence is affected. */
export function computeEffectiveAt(
  previous: Schedule,
  updated: Schedule,
  events: readonly EventFields[],
  now: number,
): string | null {
  const baseline = { ...previous, endDay: updated.endDay };
  if (isRestarted(previous, updated, now)) {
    baseline.effectiveAt = computeRestart(baseline, events, now);
  }
  if (hasSameTiming(previous, updated)) {
    return baseline.effectiveAt === -Infinity ? null : toIsoString(baseline.effectiveAt);
  }
  const firstOpen = findNextOccurrence(baseline, applyEvents(baseline, events).openFrom);
  const change = { previous: baseline, updated, firstOpen };
  const resolvedBound = computeResolvedBound(change, findLatestResolved(events));
  return toIsoString(Math.max(computeOpenBound(change, now), resolvedBound));
}

/** Returns the `startAt` that has the same wall-clock time in `updatedTimeZone`. */
export function moveStartAt(
  startAt: string,
  previousTimeZone: string,
  updatedTimeZone: string,
): string {
  return toIsoString(
    toInstant(toWallClock(Date.parse(startAt), previousTimeZone), updatedTimeZone),
  );
}
