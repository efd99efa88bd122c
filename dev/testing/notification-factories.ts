import { DEFAULT_NOW } from '@/dev/fakes/fake-clock';
import {
  buildFormatter,
  buildMember,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  REMINDER_ID,
  TIME_ZONE,
} from '@/dev/testing/factories';
import type { HouseholdSummary } from '@/lib/api/types';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import type { NotificationRequest } from '@/lib/notifications/types';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export function buildHouseholdSummary(overrides: Partial<HouseholdSummary> = {}): HouseholdSummary {
  return {
    id: HOUSEHOLD_ID,
    name: 'Burrow',
    timeZone: TIME_ZONE,
    role: 'owner',
    accessExpiresAt: null,
    ...overrides,
  };
}

export function buildHouseholdSnapshot(
  reminderStates: ReminderState[],
  overrides: Partial<HouseholdSnapshot> = {},
): HouseholdSnapshot {
  return {
    household: buildHouseholdSummary(),
    members: [buildMember(), buildMember({ userId: OTHER_USER_ID, displayName: 'Sam' })],
    reminderStates,
    accessEndsAt: Infinity,
    formatter: buildFormatter(),
    timeZoneNote: null,
    ...overrides,
  };
}

export function buildNotificationRequest(
  overrides: Partial<NotificationRequest> = {},
): NotificationRequest {
  return {
    id: 'notification-id',
    title: 'Breakfast for Clover',
    body: 'Due 08:00',
    triggerAt: DEFAULT_NOW,
    channel: 'reminders',
    payload: {
      kind: 'reminder',
      householdId: HOUSEHOLD_ID,
      reminderId: REMINDER_ID,
      dueAt: DEFAULT_NOW,
      remindAt: DEFAULT_NOW,
    },
    ...overrides,
  };
}
