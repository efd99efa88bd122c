import { useIsHouseholdDownloaded } from '@/hooks/useSyncStatus';
import { type DueItem, findNextDueItem } from '@/lib/reminders/due-items';
import type { ReminderState } from '@/lib/reminders/reminder-state';

/** Returns undefined until the first download ends, since missing events would reopen doses. */
export function useNextDueItem(state: ReminderState, now: number): DueItem | undefined {
  const isDownloaded = useIsHouseholdDownloaded();
  return isDownloaded ? findNextDueItem([state], now) : undefined;
}
