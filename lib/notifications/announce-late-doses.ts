import { isEqual } from 'es-toolkit';

import type { AccountPlan } from '@/lib/notifications/plan-notifications';
import { OVERDUE_AFTER_MS } from '@/lib/reminders/due-items';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { Services } from '@/lib/services/services';

const STORAGE_KEY = 'dose-notification-ids';

type AnnouncerServices = Pick<Services, 'clock' | 'lifecycle' | 'notifications' | 'storage'>;

export function clearDoseNotificationIds(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

/**
 * Notifies once of each unanswered dose that was never scheduled, because the change that made it
 * due was synced after its `triggerAt`. Calls must not overlap.
 */
export async function announceLateDoses(
  { clock, lifecycle, notifications, storage }: AnnouncerServices,
  { requests, unansweredRequests }: AccountPlan,
): Promise<void> {
  const previousIds: string[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  const lateRequests = unansweredRequests
    .filter(({ id, channel }) => channel === 'medication' && !previousIds.includes(id))
    .filter(({ triggerAt }) => clock.now() - triggerAt <= OVERDUE_AFTER_MS);
  // In the foreground, Today lists the dose, and the change is usually the user's own.
  if (!lifecycle.isForeground()) {
    for (const request of lateRequests) await notifications.scheduleNotification(request);
  }

  const ids = [...unansweredRequests, ...requests]
    .filter(({ channel }) => channel === 'medication')
    .map(({ id }) => id);
  if (!isEqual(ids, previousIds)) await storage.setItem(STORAGE_KEY, JSON.stringify(ids));
}
