import { useServices } from '@/hooks/useServices';
import type { ApiClient } from '@/lib/api/api-client';

type SendChange = <Result>(request: (apiClient: ApiClient) => Promise<Result>) => Promise<Result>;

/** Returns a function that sends a change that is never queued, then syncs to show its result. */
export function useOnlineChange(): SendChange {
  const { apiClient, syncEngine } = useServices();
  return async (request) => {
    const result = await request(apiClient);
    await syncEngine.syncAll();
    return result;
  };
}
