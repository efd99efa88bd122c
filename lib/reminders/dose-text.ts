import { formatTimeAgo } from '@/lib/format/duration';
import { formatList } from '@/lib/format/text';
import type { DoseWarning } from '@/lib/reminders/dose-guard';
import { findLastDose } from '@/lib/reminders/doses';
import {
  describeDayAndTime,
  formatRabbitNames,
  type ReminderTextContext,
} from '@/lib/reminders/due-text';
import type { DuplicateDose } from '@/lib/reminders/duplicate-doses';
import { describeAttribution } from '@/lib/reminders/event-text';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export const DOSE_WARNING_TITLES: Record<DoseWarning['kind'], string> = {
  alreadyGiven: 'This dose is already recorded',
  recentDose: 'A dose was given recently',
  staleSync: 'Check with your household first',
};

export function describeDoseWarning(warning: DoseWarning, context: ReminderTextContext): string {
  if (warning.kind === 'staleSync') {
    const { lastSyncedAt } = warning;
    const lastSync =
      lastSyncedAt === null ? '' : ` It last synced ${formatTimeAgo(lastSyncedAt, context.now)}.`;
    return `This phone can’t check whether someone else has given this dose.${lastSync}`;
  }
  const givenAt = Date.parse(warning.dose.at);
  const name = context.getMemberName(warning.dose.byUserId);
  const dose = warning.kind === 'alreadyGiven' ? 'this dose' : 'the last dose';
  return `${name} gave ${dose} ${describeDayAndTime(givenAt, context)} (${formatTimeAgo(givenAt, context.now)}).`;
}

/** Returns "Last dose yesterday 20:05 by Sam", or null unless `state` is a medication with a dose. */
export function describeLastDose(
  state: ReminderState,
  context: ReminderTextContext,
): string | null {
  const dose = state.reminder.category === 'medication' ? findLastDose(state) : undefined;
  return dose ? `Last dose ${describeAttribution(dose, context)}` : null;
}

export function describeDuplicateDose(
  { state, doses }: DuplicateDose,
  context: ReminderTextContext,
): { title: string; message: string } {
  const count = doses.length === 2 ? 'twice' : `${doses.length} times`;
  const records = doses.map(
    (dose) =>
      `by ${context.getMemberName(dose.byUserId)} ${describeDayAndTime(Date.parse(dose.at), context)}`,
  );
  const rabbitNames = formatRabbitNames(state.rabbits) || 'your rabbit';
  return {
    title: `${state.reminder.title} was recorded ${count}`,
    message: `The same dose was recorded ${formatList(records)}. If ${rabbitNames} had it more than once, call your vet.`,
  };
}
