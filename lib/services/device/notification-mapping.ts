import * as Notifications from 'expo-notifications';

import { SECOND_MS } from '@/constants/durations';
import { NOTIFICATION_CHANNELS, type NotificationAction } from '@/constants/notifications';
import type {
  NotificationPayload,
  NotificationRequest,
  NotificationResponse,
  NotificationSummary,
} from '@/lib/notifications/types';

interface NotificationData {
  payload?: NotificationPayload;
}

// iOS rejects a date trigger that has passed, and Android discards it.
const MIN_TRIGGER_DELAY_MS = SECOND_MS;

function toNativeTrigger(
  { triggerAt, channel }: NotificationRequest,
  now: number,
): Notifications.NotificationTriggerInput {
  if (triggerAt - now < MIN_TRIGGER_DELAY_MS) return { channelId: channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    // iOS truncates the date to whole seconds.
    date: Math.ceil(triggerAt / SECOND_MS) * SECOND_MS,
    channelId: channel,
  };
}

export function toNativeRequest(
  request: NotificationRequest,
  now: number,
): Notifications.NotificationRequestInput {
  const { id, title, body, channel, actionSet, payload } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { payload },
      sound: true,
      interruptionLevel: NOTIFICATION_CHANNELS[channel].isTimeSensitive
        ? 'timeSensitive'
        : 'active',
      ...(actionSet && { categoryIdentifier: actionSet }),
    },
    trigger: toNativeTrigger(request, now),
  };
}

/** Returns null for a notification that the app did not create, such as Android's group summary. */
export function parseNativeRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationSummary | null {
  const { payload } = readData(content);
  return payload ? { id: identifier, payload } : null;
}

// An Android background task receives `dataString` in place of `data`.
function readData(
  content: Notifications.NotificationContent & { dataString?: string },
): NotificationData {
  return content.data ?? JSON.parse(content.dataString ?? '{}');
}

/** Parses a response and clears the library's copy of it, which a later subscriber would replay. */
export function consumeNativeResponse({
  notification,
  actionIdentifier,
}: Notifications.NotificationResponse): NotificationResponse | null {
  Notifications.clearLastNotificationResponse();
  const summary = parseNativeRequest(notification.request);
  const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  return (
    summary && { ...summary, action: isTap ? 'open' : (actionIdentifier as NotificationAction) }
  );
}
