import { MINUTE_MS } from '@/constants/durations';
import { formatDuration } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';
import { formatList, joinDetails } from '@/lib/format/text';
import type { DueItem } from '@/lib/reminders/due-items';
import { getLocalDay } from '@/lib/reminders/schedule';
import { fromEpochDay } from '@/lib/reminders/wall-clock';

export interface TimeTextContext {
  formatter: Formatter;
  now: number;
}

export interface ReminderTextContext extends TimeTextContext {
  getMemberName(userId: string | null): string;
}

/** Returns a day for the middle of a sentence: "today", "yesterday", "Thursday" or "Sat, Jan 2". */
export function describeDay(instant: number, { formatter, now }: TimeTextContext): string {
  const day = getLocalDay(formatter, instant);
  const dayDistance = Math.abs(day - getLocalDay(formatter, now));
  const date = fromEpochDay(day);
  if (dayDistance <= 1) return formatter.formatRelativeDate(date, now).toLowerCase();
  return dayDistance < 7
    ? formatter.formatDate(date, 'weekday')
    : formatter.formatRelativeDate(date, now);
}

/** Returns "8:00" for today, otherwise "yesterday 20:00" or "Sat, Jan 2 at 8:00". */
export function describeTime(instant: number, context: TimeTextContext): string {
  const { formatter, now } = context;
  const time = formatter.formatTime(instant);
  const dayDistance = Math.abs(getLocalDay(formatter, instant) - getLocalDay(formatter, now));
  if (dayDistance === 0) return time;
  return `${describeDay(instant, context)} ${dayDistance < 7 ? time : `at ${time}`}`;
}

/** Returns "today at 8:00". */
export function describeDayAndTime(instant: number, context: TimeTextContext): string {
  return `${describeDay(instant, context)} at ${context.formatter.formatTime(instant)}`;
}

export function describeDueStatus(item: DueItem, context: TimeTextContext): string {
  const lateMs = context.now - item.dueAt;
  switch (item.status) {
    case 'upcoming':
    case 'late':
      return joinDetails([
        `Due ${describeTime(item.dueAt, context)}`,
        lateMs >= MINUTE_MS && `${formatDuration(lateMs)} late`,
      ]);
    case 'overdue':
      return `Overdue since ${describeDay(item.dueSince, context)}`;
    case 'snoozed':
      return `Snoozed until ${describeTime(item.remindAt, context)}`;
  }
}

export function formatRabbitNames(rabbits: readonly { name: string }[]): string {
  return formatList(rabbits.map((rabbit) => rabbit.name));
}

/** Returns "Breakfast for Clover, 8:00". */
export function describeOccurrence(
  { state, dueAt }: Pick<DueItem, 'state' | 'dueAt'>,
  context: TimeTextContext,
): string {
  const rabbits = state.rabbits.length > 0 ? ` for ${formatRabbitNames(state.rabbits)}` : '';
  return `${state.reminder.title}${rabbits}, ${describeTime(dueAt, context)}`;
}
