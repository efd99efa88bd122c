import { buildRabbit, buildReminder, buildReminderEvent, TIME_ZONE } from '@/dev/testing/factories';
import type { Rabbit, Reminder, ReminderEvent } from '@/lib/api/types';
import { buildReminderStates, type ReminderState } from '@/lib/reminders/reminder-state';

/** Returns the ISO string of `time` on `dayOfMonth` in January 2027, in `TIME_ZONE`. */
export function buildIsoTime(dayOfMonth: number, time: string): string {
  const day = String(dayOfMonth).padStart(2, '0');
  return new Date(`2027-01-${day}T${time}:00+01:00`).toISOString();
}

export function buildInstant(dayOfMonth: number, time: string): number {
  return Date.parse(buildIsoTime(dayOfMonth, time));
}

export function buildReminderState(
  overrides: Partial<Reminder> = {},
  events: ReminderEvent[] = [],
  rabbits: Rabbit[] = [buildRabbit()],
): ReminderState {
  const records = {
    reminders: [{ ...buildReminder(overrides), isPending: false }],
    events: events.map((event) => ({ ...event, isPending: false })),
    rabbits,
  };
  return buildReminderStates(records, TIME_ZONE)[0];
}

export function buildSnoozeEvent(dueAt: string, snoozeUntil: string): ReminderEvent {
  return buildReminderEvent({ action: 'snoozed', dueAt, snoozeUntil });
}
