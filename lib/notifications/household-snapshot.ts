import { isEqual } from 'es-toolkit';

import type { HouseholdSummary, Member } from '@/lib/api/types';
import { type Formatter, getFormatter } from '@/lib/format/formatter';
import { formatTimeZone } from '@/lib/household/time-zones';
import type { OccurrenceKey } from '@/lib/reminders/occurrence-actions';
import { loadReminderStates, type ReminderState } from '@/lib/reminders/reminder-state';
import { toWallClock } from '@/lib/reminders/wall-clock';
import type { Services } from '@/lib/services/services';

/** What notifications and the widget are computed from. */
export interface HouseholdSnapshot {
  household: HouseholdSummary;
  members: Member[];
  reminderStates: ReminderState[];
  /** `Infinity` unless the user's access has an end date. */
  accessEndsAt: number;
  formatter: Formatter;
  /** Names the household's time zone when the phone is in another one. */
  timeZoneNote: string | null;
}

function describeTimeZone(timeZone: string, deviceTimeZone: string, now: number): string | null {
  const isSameTime = isEqual(toWallClock(now, timeZone), toWallClock(now, deviceTimeZone));
  return isSameTime ? null : `${formatTimeZone(timeZone)} time`;
}

export async function loadHouseholdSnapshot(
  { syncEngine, locale, clock }: Pick<Services, 'syncEngine' | 'locale' | 'clock'>,
  household: HouseholdSummary,
): Promise<HouseholdSnapshot> {
  const { timeZone, accessExpiresAt } = household;
  const deviceLocale = locale.getSettings();
  const [members, reminderStates] = await Promise.all([
    syncEngine.listRecords(household.id, 'members'),
    loadReminderStates(syncEngine, household),
  ]);
  return {
    household,
    members,
    reminderStates,
    accessEndsAt: accessExpiresAt ? Date.parse(accessExpiresAt) : Infinity,
    formatter: getFormatter({ ...deviceLocale, timeZone }),
    timeZoneNote: describeTimeZone(timeZone, deviceLocale.timeZone, clock.now()),
  };
}

export function findReminderState(
  { reminderStates }: HouseholdSnapshot,
  reminderId: string,
): ReminderState | undefined {
  return reminderStates.find(({ reminder }) => reminder.id === reminderId);
}

export function hasUserCompleted(
  snapshot: HouseholdSnapshot,
  { reminderId, dueAt }: OccurrenceKey,
  userId: string,
): boolean {
  const events = findReminderState(snapshot, reminderId)?.events ?? [];
  return events.some(
    (event) =>
      event.action === 'completed' &&
      event.byUserId === userId &&
      Date.parse(event.dueAt) === dueAt,
  );
}
