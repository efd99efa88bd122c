import type { NotificationRequest, NotificationResponse } from '@/lib/notifications/types';
import type {
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notification-service';
import { createEventEmitter } from '@/lib/sync/event-emitter';
import type { Clock } from '@/lib/time/clock';

/** Delivers each scheduled notification when `clock` reaches its trigger time. */
export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The permission after the system prompt. */
  promptResult: NotificationPermission = 'granted';
  hasExactAlarmAccess = true;
  readonly scheduled = new Map<string, NotificationRequest>();
  readonly delivered = new Map<string, NotificationRequest>();
  private readonly timerCleanups = new Map<string, () => void>();
  private readonly responses = createEventEmitter<NotificationResponse>();

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = this.promptResult;
  }

  /** Simulates a user who allows notifications in the system settings. */
  async openSettings(): Promise<void> {
    this.permission = 'granted';
  }

  canScheduleExactAlarms(): boolean {
    return this.hasExactAlarmAccess;
  }

  /** Simulates a user who allows exact alarms in the system settings. */
  async openExactAlarmSettings(): Promise<void> {
    this.hasExactAlarmAccess = true;
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    this.removeScheduled(request.id);
    const delayMs = request.triggerAt - this.clock.now();
    if (delayMs <= 0) return this.triggerNotification(request);
    this.scheduled.set(request.id, request);
    this.timerCleanups.set(
      request.id,
      this.clock.setTimer(() => this.triggerNotification(request), delayMs),
    );
  }

  async listScheduledNotifications(): Promise<NotificationRequest[]> {
    return [...this.scheduled.values()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.removeScheduled(id);
  }

  async listDeliveredNotifications(): Promise<NotificationRequest[]> {
    return [...this.delivered.values()];
  }

  async dismissNotification(id: string): Promise<void> {
    this.delivered.delete(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    return this.responses.subscribe(listener);
  }

  emitResponse(response: NotificationResponse): void {
    this.responses.emit(response);
  }

  protected deliverNotification(request: NotificationRequest): void {
    this.delivered.set(request.id, request);
  }

  private triggerNotification(request: NotificationRequest): void {
    this.removeScheduled(request.id);
    if (this.permission === 'granted') this.deliverNotification(request);
  }

  private removeScheduled(id: string): void {
    this.timerCleanups.get(id)?.();
    this.timerCleanups.delete(id);
    this.scheduled.delete(id);
  }
}
