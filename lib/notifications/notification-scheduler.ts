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
    // Canceling first means that a notification which fires in between is still dismissed.
    await this.cancelObsolete(plan);
    await this.dismissObsolete(plan);
    await this.scheduleChanged(plan.requests);
  }

  private async cancelObsolete({ requests, isCurrent }: NotificationPlan): Promise<void> {
    const plannedIds = new Set(requests.map(({ id }) => id));
    for (const id of this.appliedRequests.keys()) {
      if (!plannedIds.has(id)) this.appliedRequests.delete(id);
    }
    for (const notification of await this.notifications.listScheduledNotifications()) {
      // An inexact Android alarm is still scheduled after its time, and has yet to fire.
      if (plannedIds.has(notification.id) || isCurrent(notification)) continue;
      await this.notifications.cancelNotification(notification.id);
    }
  }

  private async dismissObsolete({ isCurrent }: NotificationPlan): Promise<void> {
    for (const notification of await this.notifications.listDeliveredNotifications()) {
      if (!isCurrent(notification)) await this.notifications.dismissNotification(notification.id);
    }
  }

  private async scheduleChanged(requests: readonly NotificationRequest[]): Promise<void> {
    for (const request of requests) {
      if (isEqual(request, this.appliedRequests.get(request.id))) continue;
      await this.notifications.scheduleNotification(request);
      this.appliedRequests.set(request.id, request);
    }
  }
}
