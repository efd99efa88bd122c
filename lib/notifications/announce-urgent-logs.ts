import { isEqual, union } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { AccountSnapshot } from '@/lib/notifications/account-snapshot';
import {
  buildUrgentNotification,
  URGENT_LOG_WINDOW_MS,
} from '@/lib/notifications/urgent-notifications';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { Services } from '@/lib/services/services';

const STORAGE_KEY = 'urgent-log-history';
const FIRST_DOWNLOAD_MAX_AGE_MS = HOUR_MS;

interface UrgentLogHistory {
  /** The households whose first download has been processed. */
  householdIds: string[];
  seenLogs: { id: string; at: string }[];
}

async function readHistory(storage: KeyValueStorage): Promise<UrgentLogHistory> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : { householdIds: [], seenLogs: [] };
}

export function clearUrgentLogHistory(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

/** Notifies once of each of `urgentLogs` that another member wrote. Calls must not overlap. */
export async function announceUrgentLogs(
  { storage, notifications, clock }: Pick<Services, 'storage' | 'notifications' | 'clock'>,
  { account, households, urgentLogs }: AccountSnapshot,
): Promise<void> {
  const now = clock.now();
  const history = await readHistory(storage);
  const unseenLogs = urgentLogs.filter(
    ({ log }) => !history.seenLogs.some(({ id }) => id === log.id),
  );

  for (const urgentLog of unseenLogs) {
    const { authorId, householdId, createdAt } = urgentLog.log;
    const isFirstDownload = !history.householdIds.includes(householdId);
    const isOld = isFirstDownload && now - Date.parse(createdAt) > FIRST_DOWNLOAD_MAX_AGE_MS;
    if (isOld || authorId === account.id) continue;
    await notifications.scheduleNotification(buildUrgentNotification(urgentLog, account, now));
  }

  const seenLogs = [...history.seenLogs, ...unseenLogs.map(({ log: { id, at } }) => ({ id, at }))];
  const downloadedIds = households.map(({ household }) => household.id);
  const nextHistory: UrgentLogHistory = {
    householdIds: union(history.householdIds, downloadedIds),
    seenLogs: seenLogs.filter(({ at }) => now - Date.parse(at) <= URGENT_LOG_WINDOW_MS),
  };
  if (!isEqual(nextHistory, history))
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextHistory));
}
