import { isEqual } from 'es-toolkit';

import { listDownloadedHouseholds } from '@/lib/notifications/account-snapshot';
import type { Services } from '@/lib/services/services';

/** Lets the screen render a write first, and merges a burst of changes into one reconcile. */
export const RECONCILE_DELAY_MS = 200;

type TriggerServices = Pick<
  Services,
  'clock' | 'lifecycle' | 'notificationReconciler' | 'session' | 'syncEngine'
>;

/** Reconciles whenever an input of the plan changes. Returns a function that stops it. */
export function startReconcileTriggers(services: TriggerServices): () => void {
  const { clock, lifecycle, notificationReconciler, session, syncEngine } = services;
  let cancelTimer: (() => void) | null = null;

  function reconcileNow(): void {
    cancelTimer?.();
    cancelTimer = null;
    void notificationReconciler.reconcile();
  }

  function requestReconcile(): void {
    // Timers do not run while the app is in the background.
    if (lifecycle.isForeground()) cancelTimer ??= clock.setTimer(reconcileNow, RECONCILE_DELAY_MS);
    else reconcileNow();
  }

  const cleanups = [
    lifecycle.subscribeToForeground(reconcileNow),
    notificationReconciler.settings.subscribe((settings, previousSettings) => {
      if (!isEqual(settings, previousSettings)) requestReconcile();
    }),
    session.store.subscribe((state, previousState) => {
      if (!isEqual(state, previousState)) requestReconcile();
    }),
    syncEngine.store.subscribe((state, previousState) => {
      if (!isEqual(listDownloadedHouseholds(state), listDownloadedHouseholds(previousState)))
        requestReconcile();
    }),
    syncEngine.subscribeToChanges(requestReconcile),
    () => cancelTimer?.(),
  ];
  requestReconcile();
  return () => cleanups.forEach((cleanup) => cleanup());
}
