import type { ApiClient } from '@/lib/api/api-client';
import type { PushService } from '@/lib/services/push-service';
import type { RealtimeService } from '@/lib/services/realtime-service';

interface ApiPushOptions {
  apiClient: Pick<ApiClient, 'http'>;
  realtime: RealtimeService;
  /** `Platform.OS`. */
  platform: string;
}

export function createApiPushService({
  apiClient,
  realtime,
  platform,
}: ApiPushOptions): PushService {
  return {
    // The server takes the user from the session token.
    async register(_userId, token) {
      await apiClient.http.post('/push/register', { token, platform });
    },
    async send(userIds, payload) {
      await apiClient.http.post('/push/notify', { userIds, payload });
    },
    onReceive: (handler) => realtime.subscribe('push', handler),
  };
}
