import { startNotifications } from '@/lib/notifications/start-notifications';
import type { Services } from '@/lib/services/services';
import { startSyncTriggers } from '@/lib/session/sync-triggers';

/** Starts the subscriptions that run while the UI is mounted. Returns a function that stops them. */
export function startServices(services: Services): () => void {
  const cleanups = [
    startSyncTriggers(services),
    startNotifications(services),
    services.lifecycle.subscribeToUrls(services.links.openUrl),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
