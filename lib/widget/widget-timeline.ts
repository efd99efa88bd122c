import { compact, sortBy } from 'es-toolkit';

import { WEEK_MS } from '@/constants/durations';
import { joinDetails } from '@/lib/format/text';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import { type DueItem, findNextDueItem, OVERDUE_AFTER_MS } from '@/lib/reminders/due-items';
import {
  describeDueStatus,
  describeTime,
  formatRabbitNames,
  type TimeTextContext,
} from '@/lib/reminders/due-text';
import { getLocalDay, getLocalDayStart } from '@/lib/reminders/schedule';
import type { WidgetEntry, WidgetRow } from '@/lib/services/widget-service';

const ROW_COUNT = 3;
const TIMELINE_DURATION_MS = WEEK_MS;

function buildMessageEntry(startAt: number, message: string): WidgetEntry {
  return { startAt, heading: 'Hayloft', rows: [], message };
}

function buildExpiredEntry(startAt: number): WidgetEntry {
  return buildMessageEntry(startAt, 'Open Hayloft to see what’s due.');
}

export const SIGNED_OUT_TIMELINE = [buildMessageEntry(0, 'Sign in to see what’s due.')];

function listNextItems({ reminderStates }: HouseholdSnapshot, instant: number): DueItem[] {
  const items = compact(reminderStates.map((state) => findNextDueItem([state], instant)));
  return sortBy(items, ['dueSince']).slice(0, ROW_COUNT);
}

function buildRow(item: DueItem, context: TimeTextContext): WidgetRow {
  const { state, status, dueSince } = item;
  return {
    title: state.reminder.title,
    rabbitNames: formatRabbitNames(state.rabbits),
    // An entry stays on screen for hours, so it cannot say how many minutes late a reminder is.
    dueLabel:
      status === 'late'
        ? `Due since ${describeTime(dueSince, context)}`
        : describeDueStatus(item, context),
    status: status === 'snoozed' ? 'upcoming' : status,
  };
}

/** Returns the first instant after `instant` at which the rows for `items` can read differently. */
function findNextChange(
  { household, reminderStates }: HouseholdSnapshot,
  items: readonly DueItem[],
  instant: number,
): number {
  const midnight = getLocalDayStart(household, getLocalDay(household, instant) + 1);
  const statusChanges = items.flatMap(({ dueSince }) => [
    dueSince,
    dueSince + OVERDUE_AFTER_MS + 1,
  ]);
  const snoozeChanges = reminderStates.flatMap(({ snoozes }) =>
    snoozes.flatMap(({ dueAt, snoozeUntil }) => [dueAt, snoozeUntil]),
  );
  return Math.min(
    ...[midnight, ...statusChanges, ...snoozeChanges].filter((change) => change > instant),
  );
}

/** Computes what the widget shows for the next 7 days if the app does not run again. */
export function buildWidgetTimeline(
  snapshot: HouseholdSnapshot | undefined,
  now: number,
): WidgetEntry[] {
  if (!snapshot) return [buildExpiredEntry(now)];

  const { household, formatter, timeZoneNote, accessEndsAt } = snapshot;
  const heading = joinDetails([household.name, timeZoneNote]);
  const endAt = Math.min(now + TIMELINE_DURATION_MS, accessEndsAt);
  const entries: WidgetEntry[] = [];
  let startAt = now;
  while (startAt < endAt) {
    const items = listNextItems(snapshot, startAt);
    const rows = items.map((item) => buildRow(item, { formatter, now: startAt }));
    entries.push({ startAt, heading, rows, message: 'No reminders coming up.' });
    startAt = findNextChange(snapshot, items, startAt);
  }
  return [...entries, buildExpiredEntry(endAt)];
}
