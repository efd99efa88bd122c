import type { NotificationAction } from '@/constants/notifications';
import {
  buildActionFailureNotification,
  buildDoseWarningNotification,
} from '@/lib/notifications/action-feedback';
import {
  findReminderState,
  hasUserCompleted,
  type HouseholdSnapshot,
  loadHouseholdSnapshot,
} from '@/lib/notifications/household-snapshot';
import type {
  NotificationRequest,
  OccurrencePayload,
  ReminderPayload,
} from '@/lib/notifications/types';
import { canCreateRecord } from '@/lib/permissions/permissions';
import { listDoseWarnings } from '@/lib/reminders/dose-guard';
import {
  completeOccurrence,
  type ReminderContext,
  snoozeOccurrence,
} from '@/lib/reminders/occurrence-actions';
import { getRemindAt } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import type { SnoozeOption } from '@/lib/reminders/snooze';
import type { Services } from '@/lib/services/services';

const SNOOZE_OPTIONS_BY_ACTION = { snooze15min: '15min', snooze1h: '1h' } as const;

interface ActionContext extends ReminderContext {
  userId: string;
  snapshot: HouseholdSnapshot;
  state: ReminderState;
}

async function completeUnlessWarned(
  context: ActionContext,
  payload: OccurrencePayload,
): Promise<NotificationRequest | null> {
  const { snapshot, state, userId, clock } = context;
  // A response can arrive twice, and the guard would report the first one as an earlier dose.
  if (hasUserCompleted(snapshot, payload, userId)) return null;

  // A background app has no socket, so even a recent sync can lack another member's dose.
  const warnings = await listDoseWarnings(context, payload, { maxSyncAgeMs: 0 });
  const shownKinds = payload.kind === 'doseWarning' ? payload.warningKinds : [];
  if (warnings.some(({ kind }) => !shownKinds.includes(kind))) {
    return buildDoseWarningNotification(
      { snapshot, state, dueAt: payload.dueAt },
      warnings,
      clock.now(),
    );
  }
  await completeOccurrence(context, payload);
  return null;
}

async function snoozeUnlessSnoozed(
  context: ActionContext,
  payload: ReminderPayload,
  option: SnoozeOption,
): Promise<void> {
  if (getRemindAt(context.state, payload.dueAt) > payload.remindAt) return;
  await snoozeOccurrence(context, payload, option);
}

/** Performs a button's action. Returns the notification that explains why it was refused, if it was. */
export async function performNotificationAction(
  services: Pick<Services, 'syncEngine' | 'clock' | 'locale'>,
  action: NotificationAction,
  payload: OccurrencePayload,
): Promise<NotificationRequest | null> {
  const { syncEngine, clock } = services;
  const { account } = syncEngine.store.getState();
  const household = account?.households.find(({ id }) => id === payload.householdId);
  if (!account || !household || !canCreateRecord(household.role, 'reminderEvents')) {
    return buildActionFailureNotification('notAllowed', payload.householdId, clock.now());
  }

  const snapshot = await loadHouseholdSnapshot(services, household);
  const state = findReminderState(snapshot, payload.reminderId);
  if (!state) return buildActionFailureNotification('reminderDeleted', household.id, clock.now());

  const context = { syncEngine, clock, household, userId: account.id, snapshot, state };
  if (action === 'complete') return completeUnlessWarned(context, payload);
  if (payload.kind === 'reminder')
    await snoozeUnlessSnoozed(context, payload, SNOOZE_OPTIONS_BY_ACTION[action]);
  return null;
}
