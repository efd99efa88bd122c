import { generateId } from '@/lib/ids';
import type { Services } from '@/lib/services/services';

/** Registers each session for push, and syncs on receipt. Returns a function that stops it. */
export function startPushReceiver({
  push,
  realtime,
  session,
  syncEngine,
}: Pick<Services, 'push' | 'realtime' | 'session' | 'syncEngine'>): () => void {
  let registeredSessionToken: string | null = null;

  function registerSession(): void {
    const { credentials } = session.store.getState();
    if (!credentials || credentials.token === registeredSessionToken) return;
    registeredSessionToken = credentials.token;
    push.register(credentials.userId, generateId()).catch(() => {
      // The next connection retries.
      registeredSessionToken = null;
    });
  }

  const cleanups = [
    realtime.subscribe('connect', registerSession),
    push.onReceive(({ householdId }) => void syncEngine.syncHousehold(householdId)),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
