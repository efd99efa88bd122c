// server/hayloft/reminders implements the same rules. Both pass fixtures/recurrence.json.

import { createRepeatDays } from '@/lib/reminders/repeat-days';
import { getLocalDay, listInstantsOn, type Schedule } from '@/lib/reminders/schedule';
import { toInstant } from '@/lib/reminders/wall-clock';

function getLowerBound(schedule: Schedule): number {
  return Math.max(toInstant(schedule.start, schedule.timeZone), schedule.effectiveAt);
}

/** Yields the occurrences at or after `from` in ascending order, ignoring `isPaused`. */
export function* iterateOccurrences(
  schedule: Schedule,
  from = -Infinity,
): Generator<number, undefined> {
  const lowerBound = Math.max(from, getLowerBound(schedule));
  if (schedule.kind === 'none') {
    if (schedule.startAt >= lowerBound) yield schedule.startAt;
    return;
  }
  const days = createRepeatDays(schedule);
  // A DST gap can move an occurrence of the previous day past midnight.
  const firstDay = Math.max(schedule.start.day, getLocalDay(schedule, lowerBound) - 1);
  for (let index = days.countBefore(firstDay); days.getDay(index) <= schedule.endDay; index++) {
    yield* listInstantsOn(schedule, days.getDay(index)).filter((dueAt) => dueAt >= lowerBound);
  }
}

/** Yields the occurrences before `to` in descending order, ignoring `isPaused`. */
export function* iterateOccurrencesBackward(
  schedule: Schedule,
  to: number,
): Generator<number, undefined> {
  const lowerBound = getLowerBound(schedule);
  if (to <= lowerBound) return;
  if (schedule.kind === 'none') {
    if (schedule.startAt < to) yield* iterateOccurrences(schedule);
    return;
  }
  const days = createRepeatDays(schedule);
  const lastDay = Math.min(schedule.endDay, getLocalDay(schedule, to));
  for (let index = days.countBefore(lastDay + 1) - 1; index >= 0; index--) {
    for (const dueAt of listInstantsOn(schedule, days.getDay(index)).reverse()) {
      if (dueAt < lowerBound) return;
      if (dueAt < to) yield dueAt;
    }
  }
}

/** Returns the first occurrence at or after `from`. */
export function findNextOccurrence(schedule: Schedule, from = -Infinity): number | null {
  return iterateOccurrences(schedule, from).next().value ?? null;
}

/** Returns the last occurrence before `to`. */
export function findPreviousOccurrence(schedule: Schedule, to: number): number | null {
  return iterateOccurrencesBackward(schedule, to).next().value ?? null;
}

interface OccurrenceBounds {
  from?: number;
  to?: number;
  limit?: number;
}

/** Collects `occurrences` until one lies outside [`from`, `to`) or `limit` is reached. */
export function takeOccurrences(
  occurrences: Iterable<number>,
  { from = -Infinity, to = Infinity, limit = Infinity }: OccurrenceBounds,
): number[] {
  const dueTimes: number[] = [];
  for (const dueAt of occurrences) {
    if (dueAt < from || dueAt >= to || dueTimes.length >= limit) break;
    dueTimes.push(dueAt);
  }
  return dueTimes;
}

/** Lists occurrences in ascending order. `bounds` needs `to` or `limit` if the schedule is endless. */
export function listOccurrences(schedule: Schedule, bounds: OccurrenceBounds): number[] {
  return takeOccurrences(iterateOccurrences(schedule, bounds.from), bounds);
}
