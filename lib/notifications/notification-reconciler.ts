import { isEqual, once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@/lib/api/types';
import { type AccountSnapshot, loadAccountSnapshot } from '@/lib/notifications/account-snapshot';
import {
  announceLateDoses,
  clearDoseNotificationIds,
} from '@/lib/notifications/announce-late-doses';
import {
  announceUrgentLogs,
  clearUrgentLogHistory,
} from '@/lib/notifications/announce-urgent-logs';
import { EMPTY_PLAN, NotificationScheduler } from '@/lib/notifications/notification-scheduler';
import {
  createNotificationSettingsStore,
  DEFAULT_MUTE_SETTINGS,
  type NotificationSettingsStore,
} from '@/lib/notifications/notification-settings';
import { planNotifications } from '@/lib/notifications/plan-notifications';
import type { NotificationPermission } from '@/lib/services/notification-service';
import type { Services } from '@/lib/services/services';
import { coalesceCalls } from '@/lib/sync/coalesce-calls';
import { WidgetUpdater } from '@/lib/widget/widget-updater';

export interface NotificationAccess {
  permission: NotificationPermission;
  canScheduleExactAlarms: boolean;
}

export interface NotificationStatus {
  /** Null until the first reconcile. */
  access: NotificationAccess | null;
  hasReminders: boolean;
  /** What made the latest reconcile fail, or null. */
  error: unknown;
}

export interface NotificationReconciler {
  settings: NotificationSettingsStore;
  status: StoreApi<NotificationStatus>;
  /** Updates the notifications and the widget from the cache. Runs serially and never rejects. */
  reconcile(): Promise<void>;
}

type ReconcilerServices = Pick<
  Services,
  | 'clock'
  | 'lifecycle'
  | 'locale'
  | 'notifications'
  | 'session'
  | 'storage'
  | 'syncEngine'
  | 'widget'
>;

export function createNotificationReconciler(services: ReconcilerServices): NotificationReconciler {
  const { clock, notifications, session, storage, syncEngine, widget } = services;
  const scheduler = new NotificationScheduler(notifications);
  const widgetUpdater = new WidgetUpdater(widget);
  const settings = createNotificationSettingsStore(storage);
  const loadSettings = once(() => settings.persist.rehydrate());
  const status = createStore<NotificationStatus>(() => ({
    access: null,
    hasReminders: false,
    error: null,
  }));

  async function refreshAccess(): Promise<void> {
    const access = {
      permission: await notifications.getPermission(),
      canScheduleExactAlarms: notifications.canScheduleExactAlarms(),
    };
    if (isEqual(access, status.getState().access)) return;
    // Android chooses between an exact and an inexact alarm when a notification is scheduled.
    scheduler.invalidateSchedule();
    status.setState({ access });
  }

  async function clearAccount(): Promise<void> {
    status.setState({ hasReminders: false });
    widgetUpdater.showSignedOut();
    await scheduler.applyPlan(EMPTY_PLAN);
    await clearUrgentLogHistory(storage);
    await clearDoseNotificationIds(storage);
    await settings.setState({ ...DEFAULT_MUTE_SETTINGS, userId: null });
  }

  // After a session expires, another user can sign in without a sign-out in between.
  async function switchUser(userId: string | null): Promise<void> {
    const previousUserId = settings.getState().userId;
    if (userId === null) return clearAccount();
    if (userId === previousUserId) return;
    if (previousUserId !== null) await clearAccount();
    await settings.setState({ userId });
  }

  async function updateReminders(snapshot: AccountSnapshot): Promise<void> {
    const plan = planNotifications(snapshot, settings.getState(), clock.now());
    await scheduler.applyPlan(plan);
    await announceLateDoses(services, plan);
  }

  async function updateNotifications(snapshot: AccountSnapshot): Promise<void> {
    // Nothing can be shown without the permission, and an urgent log must not count as announced.
    if (status.getState().access?.permission !== 'granted') return scheduler.applyPlan(EMPTY_PLAN);
    await announceUrgentLogs(services, snapshot).finally(() => updateReminders(snapshot));
  }

  function updateWidget({ households }: AccountSnapshot): void {
    const currentId = session.store.getState().household?.id;
    const current = households.find(({ household }) => household.id === currentId);
    widgetUpdater.showHousehold(current, clock.now());
  }

  async function applyAccount(account: Account): Promise<void> {
    const snapshot = await loadAccountSnapshot(services, account);
    const hasReminders = snapshot.households.some(
      ({ reminderStates }) => reminderStates.length > 0,
    );
    status.setState({ hasReminders });
    await updateNotifications(snapshot).finally(() => updateWidget(snapshot));
  }

  async function reconcile(): Promise<void> {
    try {
      await Promise.all([session.restoreSession(), loadSettings(), refreshAccess()]);
      await switchUser(session.store.getState().credentials?.userId ?? null);
      const { account } = syncEngine.store.getState();
      if (account) await applyAccount(account);
      status.setState({ error: null });
    } catch (error) {
      status.setState({ error });
    }
  }

  return { settings, status, reconcile: coalesceCalls(reconcile) };
}
