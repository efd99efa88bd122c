import { sortBy } from 'es-toolkit';

import { WEEK_MS } from '@/constants/durations';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import { isReminderMuted, type MuteSettings } from '@/lib/notifications/notification-settings';
import {
  buildReminderNotification,
  type HouseholdOccurrence,
  type Recipient,
} from '@/lib/notifications/reminder-notification';
import type { NotificationRequest } from '@/lib/notifications/types';
import { listOpenOccurrences, type OpenOccurrence } from '@/lib/reminders/open-occurrences';
import { findNextOccurrence, findPreviousOccurrence } from '@/lib/reminders/recurrence';
import type { ReminderState } from '@/lib/reminders/reminder-state';

const PLANNING_WINDOW_MS = WEEK_MS;

// iOS retains at most 64 pending notifications.
export const MAX_SCHEDULED_REMINDERS = 60;

export interface PlanInput {
  snapshots: readonly HouseholdSnapshot[];
  recipient: Recipient;
  settings: MuteSettings;
  now: number;
}

function collectOccurrences(
  { snapshots, recipient, settings }: PlanInput,
  listOccurrences: (state: ReminderState) => OpenOccurrence[],
): HouseholdOccurrence[] {
  return snapshots.flatMap((snapshot) =>
    snapshot.reminderStates
      .filter((state) => !isReminderMuted(state.reminder, settings, recipient.id))
      .flatMap((state) =>
        listOccurrences(state).map((occurrence) => ({ ...occurrence, snapshot, state })),
      )
      .filter(({ remindAt }) => remindAt < snapshot.accessEndsAt),
  );
}

function buildScheduleEndNotification({
  snapshot,
  remindAt,
}: HouseholdOccurrence): NotificationRequest {
  return {
    id: `schedule-end:${remindAt}`,
    title: 'A reminder is due',
    body: 'Open Hayloft to see it and to keep getting reminders.',
    triggerAt: remindAt,
    channel: 'reminders',
    payload: { kind: 'scheduleEnd', householdId: snapshot.household.id },
  };
}

/** Lists the open occurrences of the planning window, and the first one after it. */
function listUpcomingOccurrences(state: ReminderState, now: number): OpenOccurrence[] {
  const nextDueAt = findNextOccurrence(
    state.schedule,
    Math.max(now + PLANNING_WINDOW_MS, state.openFrom),
  );
  const snoozeEnds = state.snoozes.map((snooze) => snooze.snoozeUntil);
  const lastRemindAt = Math.max(nextDueAt ?? now + PLANNING_WINDOW_MS, ...snoozeEnds);
  return listOpenOccurrences(state, { from: now + 1, to: lastRemindAt + 1 });
}

/**
 * Plans the soonest reminders of the next 7 days. The first one that is left out becomes a request
 * to open the app, which plans again.
 */
export function planReminderNotifications(input: PlanInput): NotificationRequest[] {
  const { now, recipient } = input;
  const occurrences = sortBy(
    collectOccurrences(input, (state) => listUpcomingOccurrences(state, now)),
    ['remindAt'],
  );
  const requests = occurrences
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .filter(({ remindAt }) => remindAt < now + PLANNING_WINDOW_MS)
    .map((occurrence) => buildReminderNotification(occurrence, recipient));
  const firstOmitted = occurrences[requests.length];
  return firstOmitted ? [...requests, buildScheduleEndNotification(firstOmitted)] : requests;
}

/** Lists the open occurrences that have been announced and that no later one has superseded. */
function listAnnouncedOccurrences(state: ReminderState, now: number): OpenOccurrence[] {
  const latestDueAt = findPreviousOccurrence(state.schedule, now + 1);
  return latestDueAt === null ? [] : listOpenOccurrences(state, { from: latestDueAt, to: now + 1 });
}

/** Lists the notifications whose time has passed and that still await an answer. */
export function listUnansweredNotifications(input: PlanInput): NotificationRequest[] {
  return collectOccurrences(input, (state) => listAnnouncedOccurrences(state, input.now)).map(
    (occurrence) => buildReminderNotification(occurrence, input.recipient),
  );
}
