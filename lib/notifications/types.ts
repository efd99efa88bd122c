import type {
  NotificationAction,
  NotificationActionSet,
  NotificationChannel,
} from '@/constants/notifications';
import type { DoseWarning } from '@/lib/reminders/dose-guard';
import type { OccurrenceKey } from '@/lib/reminders/occurrence-actions';

export interface ReminderPayload extends OccurrenceKey {
  kind: 'reminder';
  householdId: string;
  remindAt: number;
}

export interface DoseWarningPayload extends OccurrenceKey {
  kind: 'doseWarning';
  householdId: string;
  /** The warnings that the notification shows, and that its action therefore overrides. */
  warningKinds: DoseWarning['kind'][];
}

export type OccurrencePayload = ReminderPayload | DoseWarningPayload;

export type NotificationPayload =
  | OccurrencePayload
  | { kind: 'urgentLog'; householdId: string; logId: string }
  | { kind: 'actionFailure'; householdId: string }
  | { kind: 'scheduleEnd'; householdId: string };

export interface NotificationSummary {
  id: string;
  payload: NotificationPayload;
}

export interface NotificationRequest extends NotificationSummary {
  title: string;
  body: string;
  /** An instant that has passed delivers the notification immediately. */
  triggerAt: number;
  channel: NotificationChannel;
  actionSet?: NotificationActionSet;
}

export interface NotificationResponse extends NotificationSummary {
  /** `open` is a tap on the notification itself. */
  action: NotificationAction | 'open';
}
