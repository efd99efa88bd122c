import { groupBy, uniqBy } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { Reminder } from '@/lib/api/types';
import { type Entry, formatSortKeyPrefix, parseGroup } from '@/lib/cache/entries';
import { URGENT_LOG_TABLE } from '@/lib/cache/tables';
import {
  type CollectionView,
  mergeSearchResults,
  searchLatestEntries,
  searchView,
} from '@/lib/sync/collection-view';
import type { LogQuery, ReminderEventQuery, TimeRange } from '@/lib/sync/types';

const RECENT_EVENT_WINDOW_MS = 48 * HOUR_MS;

function createGroupFilter(
  expectedParentId?: string,
  kinds?: readonly string[],
): (group: string) => boolean {
  return (group) => {
    const { parentId, kind } = parseGroup(group);
    return parentId === (expectedParentId ?? parentId) && (kinds?.includes(kind) ?? true);
  };
}

/** Returns no entry when none of the reminder's rabbits is left. */
function removeDeletedRabbits(view: CollectionView, entry: Entry): Entry[] {
  const reminder = entry.record as Reminder;
  const rabbitIds = reminder.rabbitIds.filter((id) => !view.deletedIds.has(id));
  return rabbitIds.length > 0 ? [{ ...entry, record: { ...reminder, rabbitIds } }] : [];
}

export async function queryAllRecords(view: CollectionView): Promise<Entry[]> {
  const entries = (await searchView(view)).reverse();
  return view.collection === 'reminders'
    ? entries.flatMap((entry) => removeDeletedRabbits(view, entry))
    : entries;
}

export function queryLogs(
  view: CollectionView,
  { rabbitId, types, ...range }: LogQuery = {},
): Promise<Entry[]> {
  return searchView(view, { ...range, includesGroup: createGroupFilter(rabbitId, types) });
}

export async function queryLatestLogs(view: CollectionView): Promise<Entry[]> {
  return uniqBy(await searchLatestEntries(view), (entry) => {
    const { parentId, kind } = parseGroup(entry.group);
    return `${parentId}/${kind}`;
  });
}

export function queryUrgentLogs(view: CollectionView, range?: TimeRange): Promise<Entry[]> {
  return searchView(view, range, [URGENT_LOG_TABLE]);
}

export function queryReminderEvents(
  view: CollectionView,
  { reminderId, ...range }: ReminderEventQuery = {},
): Promise<Entry[]> {
  return searchView(view, { ...range, includesGroup: createGroupFilter(reminderId) });
}

function getAction(entry: Entry): string {
  return parseGroup(entry.group).kind;
}

/** `latestEntries` holds one reminder's latest events of each action, newest first. */
async function queryCurrentEvents(view: CollectionView, latestEntries: Entry[]): Promise<Entry[]> {
  const resolvedDueAt =
    latestEntries.find((entry) => getAction(entry) !== 'snoozed')?.time ?? -Infinity;
  const entries = latestEntries.filter(
    (entry) => entry.time >= resolvedDueAt || getAction(entry) === 'completed',
  );
  const openSnooze = latestEntries.find((entry) => entry.time > resolvedDueAt);
  if (!openSnooze) return entries;

  const includesGroup = (group: string): boolean => group === openSnooze.group;
  return [...entries, ...(await searchView(view, { includesGroup, from: resolvedDueAt }))];
}

export async function queryScheduleEvents(view: CollectionView, now: number): Promise<Entry[]> {
  const windowStart = now - RECENT_EVENT_WINDOW_MS;
  const entries = [
    ...(await searchView(view, { from: windowStart })),
    ...(await searchView(view, { minSortKey: formatSortKeyPrefix(windowStart) })),
  ];
  const latestByReminder = groupBy(
    await searchLatestEntries(view),
    (entry) => parseGroup(entry.group).parentId,
  );
  for (const latestEntries of Object.values(latestByReminder)) {
    entries.push(...(await queryCurrentEvents(view, latestEntries)));
  }
  return mergeSearchResults(entries);
}
