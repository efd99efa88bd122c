import type { Account } from '@/lib/api/types';
import {
  type HouseholdSnapshot,
  loadHouseholdSnapshot,
} from '@/lib/notifications/household-snapshot';
import { loadUrgentLogs, type UrgentLog } from '@/lib/notifications/urgent-notifications';
import type { Services } from '@/lib/services/services';
import type { SyncState } from '@/lib/sync/types';

export interface AccountSnapshot {
  account: Account;
  households: HouseholdSnapshot[];
  urgentLogs: UrgentLog[];
}

/** A partial download can hold a reminder without the events that resolve it. */
export function listDownloadedHouseholds({
  account,
  householdStatuses,
}: SyncState): Account['households'] {
  return account?.households.filter(({ id }) => householdStatuses[id]?.isDownloaded) ?? [];
}

export async function loadAccountSnapshot(
  services: Pick<Services, 'syncEngine' | 'locale' | 'clock'>,
  account: Account,
): Promise<AccountSnapshot> {
  const { syncEngine, clock } = services;
  const households = await Promise.all(
    listDownloadedHouseholds(syncEngine.store.getState()).map((household) =>
      loadHouseholdSnapshot(services, household),
    ),
  );
  const urgentLogs = await Promise.all(
    households.map((snapshot) => loadUrgentLogs(syncEngine, snapshot, clock.now())),
  );
  return { account, households, urgentLogs: urgentLogs.flat() };
}
