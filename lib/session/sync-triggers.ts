import { MINUTE_MS } from '@/constants/durations';
import type { Services } from '@/lib/services/services';

// Bounds staleness when a socket event is lost, and keeps `lastSyncedAt` meaningful.
const POLL_INTERVAL_MS = MINUTE_MS;

type SyncTriggerServices = Pick<
  Services,
  'clock' | 'lifecycle' | 'realtime' | 'session' | 'syncEngine'
>;

/** Syncs on launch, foreground, reconnect and server events. Returns a function that stops it. */
export function startSyncTriggers(services: SyncTriggerServices): () => void {
  const { clock, lifecycle, realtime, session, syncEngine } = services;
  let connectedToken: string | null = null;
  let cancelPoll: (() => void) | undefined;

  function syncAll(): void {
    void syncEngine.syncAll();
  }

  // Socket.IO does not retry a connection that the server refused, so each poll reconnects.
  function pollServer(token: string): void {
    if (!realtime.isConnected()) realtime.connect(token);
    cancelPoll = clock.setTimer(() => pollServer(token), POLL_INTERVAL_MS);
    syncAll();
  }

  function stopPolling(): void {
    cancelPoll?.();
    realtime.disconnect();
  }

  // Each socket occupies a server thread, so only a foreground app holds one.
  function getActiveToken(): string | null {
    const { isRestored, credentials } = session.store.getState();
    const isActive =
      isRestored && lifecycle.isForeground() && !syncEngine.store.getState().isSessionExpired;
    return isActive && credentials ? credentials.token : null;
  }

  function updateConnection(): void {
    const token = getActiveToken();
    if (token === connectedToken) return;
    connectedToken = token;
    stopPolling();
    if (token) pollServer(token);
  }

  const cleanups = [
    session.store.subscribe(updateConnection),
    syncEngine.store.subscribe(updateConnection),
    lifecycle.subscribeToForeground(updateConnection),
    lifecycle.subscribeToReconnect(syncAll),
    realtime.subscribe('connect', syncAll),
    realtime.subscribe('accessEnded', syncAll),
    realtime.subscribe('revision', ({ householdId }) => void syncEngine.syncHousehold(householdId)),
    stopPolling,
  ];
  updateConnection();
  return () => cleanups.forEach((cleanup) => cleanup());
}
