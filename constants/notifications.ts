/** Android notification channels by id. The user sets each one's sound in the system settings. */
export const NOTIFICATION_CHANNELS = {
  reminders: { name: 'Care reminders', isTimeSensitive: false },
  medication: { name: 'Medication', isTimeSensitive: true },
  urgent: { name: 'Urgent signs', isTimeSensitive: true },
};

export type NotificationChannel = keyof typeof NOTIFICATION_CHANNELS;

/** Android shows at most three buttons on a notification. */
export const NOTIFICATION_ACTION_SETS = {
  reminder: [
    { action: 'complete', label: 'Complete' },
    { action: 'snooze15min', label: 'Snooze 15 min' },
    { action: 'snooze1h', label: 'Snooze 1 h' },
  ],
  doseWarning: [{ action: 'complete', label: 'Record anyway' }],
} as const;

export type NotificationActionSet = keyof typeof NOTIFICATION_ACTION_SETS;

export type NotificationAction =
  (typeof NOTIFICATION_ACTION_SETS)[NotificationActionSet][number]['action'];
