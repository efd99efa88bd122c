import { WEEK_MS } from '@/constants/durations';
import { loadOpenAlerts } from '@/lib/alerts/open-alerts';
import type { Account, LogEntry, Rabbit } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { getMemberName } from '@/lib/household/member-names';
import { describeLog } from '@/lib/logs/describe-log';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import { getHouseholdLabel } from '@/lib/notifications/reminder-notification';
import type { NotificationRequest } from '@/lib/notifications/types';
import { describeDayAndTime } from '@/lib/reminders/due-text';
import type { RecordReader } from '@/lib/sync/types';

/** A log can arrive this long after it was observed, from a phone that was offline. */
export const URGENT_LOG_WINDOW_MS = WEEK_MS;

export interface UrgentLog {
  log: LogEntry;
  rabbit: Rabbit;
  snapshot: HouseholdSnapshot;
}

/** Loads the recent urgent logs whose alert is still open. */
export async function loadUrgentLogs(
  reader: RecordReader,
  snapshot: HouseholdSnapshot,
  now: number,
): Promise<UrgentLog[]> {
  const range = { from: now - URGENT_LOG_WINDOW_MS };
  const alerts = await loadOpenAlerts(reader, snapshot.household.id, range);
  return alerts.flatMap(({ rabbit, logs }) => logs.map((log) => ({ log, rabbit, snapshot })));
}

export function buildUrgentNotification(
  { log, rabbit, snapshot }: UrgentLog,
  account: Account,
  now: number,
): NotificationRequest {
  const { formatter, members, household } = snapshot;
  const signs = describeLog(log, { weightUnit: account.weightUnit, locale: formatter.locale });
  const time = describeDayAndTime(Date.parse(log.at), { formatter, now });
  const attribution = `Logged by ${getMemberName(members, log.authorId)} ${time}`;
  return {
    id: `urgent-log:${log.id}`,
    title: `Contact a vet now about ${rabbit.name}`,
    body: `${signs}\n${joinDetails([attribution, snapshot.timeZoneNote, getHouseholdLabel(snapshot, account)])}`,
    triggerAt: now,
    channel: 'urgent',
    payload: { kind: 'urgentLog', householdId: household.id, logId: log.id },
  };
}
