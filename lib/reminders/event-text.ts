import type { ReminderEvent } from '@/lib/api/types';
import { findNextDueItem } from '@/lib/reminders/due-items';
import {
  describeDayAndTime,
  describeTime,
  type ReminderTextContext,
  type TimeTextContext,
} from '@/lib/reminders/due-text';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import { getLocalDay } from '@/lib/reminders/schedule';

const ACTION_LABELS = { completed: 'Done', skipped: 'Skipped', snoozed: 'Snoozed' };

/** Returns "7:32 by Sam". */
export function describeAttribution(event: ReminderEvent, context: ReminderTextContext): string {
  return `${describeTime(Date.parse(event.at), context)} by ${context.getMemberName(event.byUserId)}`;
}

/** Returns "Done 7:32 by Sam". */
export function describeEvent(event: ReminderEvent, context: ReminderTextContext): string {
  return `${ACTION_LABELS[event.action]} ${describeAttribution(event, context)}`;
}

/** Like `describeEvent`, for a row under the heading of the day on which the event was due. */
export function describeHistoryEvent(
  event: ReminderEvent,
  { formatter, getMemberName }: ReminderTextContext,
): string {
  function formatInstant(isoInstant: string): string {
    const instant = Date.parse(isoInstant);
    const isOnDueDay =
      getLocalDay(formatter, instant) === getLocalDay(formatter, Date.parse(event.dueAt));
    return isOnDueDay
      ? formatter.formatTime(instant)
      : formatter.formatDateTime(instant, 'dayMonth');
  }

  const description = `${ACTION_LABELS[event.action]} ${formatInstant(event.at)} by ${getMemberName(event.byUserId)}`;
  return event.snoozeUntil
    ? `${description} until ${formatInstant(event.snoozeUntil)}`
    : description;
}

/** Returns "Breakfast done. Next due tomorrow at 8:00." `state` must already include `event`. */
export function describeOutcome(
  event: ReminderEvent,
  state: ReminderState,
  context: TimeTextContext,
): string {
  const outcome = `${state.reminder.title} ${ACTION_LABELS[event.action].toLowerCase()}`;
  if (event.snoozeUntil)
    return `${outcome} until ${describeTime(Date.parse(event.snoozeUntil), context)}.`;
  const next = findNextDueItem([state], context.now);
  return next
    ? `${outcome}. Next due ${describeDayAndTime(next.remindAt, context)}.`
    : `${outcome}.`;
}

export function describeUndo(
  event: ReminderEvent,
  { schedule }: ReminderState,
  context: ReminderTextContext,
): string {
  const removal = `“${describeEvent(event, context)}” will be removed for everyone.`;
  const predatesSchedule = Date.parse(event.dueAt) < schedule.effectiveAt;
  return predatesSchedule
    ? `${removal} The schedule has changed since, so it won’t be due again.`
    : removal;
}
