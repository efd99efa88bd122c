// The engine's indexed queries, restated as plain scans over all records, newest first.

import { uniqBy } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { LogEntry, ReminderEvent } from '@/lib/api/types';

export function selectLatestLogs<Log extends LogEntry>(logs: Log[]): Log[] {
  return uniqBy(logs, (log) => `${log.rabbitId} ${log.type}`);
}

export function selectScheduleEvents<Event extends ReminderEvent>(
  events: Event[],
  now: number,
): Event[] {
  function findLatestDueAt(reminderId: string, actions: ReminderEvent['action'][]): number {
    const latestEvent = events.find(
      (event) => event.reminderId === reminderId && actions.includes(event.action),
    );
    return latestEvent ? Date.parse(latestEvent.dueAt) : -Infinity;
  }

  return events.filter((event) => {
    const dueAt = Date.parse(event.dueAt);
    return (
      Math.max(dueAt, Date.parse(event.createdAt)) >= now - 48 * HOUR_MS ||
      dueAt >= findLatestDueAt(event.reminderId, ['completed', 'skipped']) ||
      (event.action === 'completed' && dueAt === findLatestDueAt(event.reminderId, ['completed']))
    );
  });
}
