import type {
  NotificationRequest,
  NotificationResponse,
  NotificationSummary,
} from '@/lib/notifications/types';

/** `requestable` can still show the system prompt. `denied` changes only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** The phone's local notifications. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Resolves once the user has answered the system prompt. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** False while Android may delay notifications because "Alarms & reminders" is not allowed. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  listScheduledNotifications(): Promise<NotificationSummary[]>;
  cancelNotification(id: string): Promise<void>;
  listDeliveredNotifications(): Promise<NotificationSummary[]>;
  dismissNotification(id: string): Promise<void>;
  /** Also reports the response that launched the app. Returns a function that removes `listener`. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
