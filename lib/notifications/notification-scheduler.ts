import { isEqual } from 'es-toolkit';

import type { NotificationRequest, NotificationSummary } from '@/lib/notifications/types';
import type { NotificationService } from '@/lib/services/notification-service';

export interface NotificationPlan {
  requests: readonly NotificationRequest[];
  /** Reports whether a notification whose time has passed still applies. */
  isCurrent(notification: NotificationSummary): boolean;
}

export const EMPTY_PLAN: NotificationPlan = { requests: [], isCurrent: () => false };

/** Applies the difference between a plan and the phone's notifications. Calls must not overlap. */
export class NotificationScheduler {
  // Android still lists a notification after a force stop has canceled its alarm, so only requests
  // that this process made count as scheduled.
  private readonly appliedRequests = new Map<string, NotificationRequest>();

  constructor(private readonly notifications: NotificationService) {}

  /** Makes the next `applyPlan` schedule every request again. */
  invalidateSchedule(): void {
    this.appliedRequests.clear();
  }

  async applyPlan(plan: NotificationPlan): Promise<void> {
    await this.removeObsoleteNotifications(plan);
    for (const request of plan.requests) {
      if (isEqual(request, this.appliedRequests.get(request.id))) continue;
      await this.notifications.scheduleNotification(request);
      this.appliedRequests.set(request.id, request);
    }
  }

  private async removeObsoleteNotifications({
    requests,
    isCurrent,
  }: NotificationPlan): Promise<void> {
    const plannedIds = new Set(requests.map(({ id }) => id));
    for (const id of this.appliedRequests.keys()) {
      if (!plannedIds.has(id)) this.appliedRequests.delete(id);
    }

    // A current notification can still be scheduled, because an inexact Android alarm fires late.
    function isObsolete(notification: NotificationSummary): boolean {
      return !plannedIds.has(notification.id) && !isCurrent(notification);
    }

    // Canceling first means that a notification which fires in between is still dismissed.
    const scheduled = await this.notifications.listScheduledNotifications();
    for (const { id } of scheduled.filter(isObsolete))
      await this.notifications.cancelNotification(id);
    const delivered = await this.notifications.listDeliveredNotifications();
    for (const { id } of delivered.filter(isObsolete))
      await this.notifications.dismissNotification(id);
  }
}
