import { FakeClock } from '@/dev/fakes/fake-clock';
import {
  createAdapter,
  type ServerRequest,
  type ServerResponse,
} from '@/dev/in-memory-server/http';
import { IN_MEMORY_BASE_URL, InMemoryServer } from '@/dev/in-memory-server/in-memory-server';
import { type ApiClient, createApiClient } from '@/lib/api/api-client';

/** A server for the simulation and the contract suite to run against. */
export interface Backend {
  /** Returns a session token of a new user. */
  createUser(): Promise<string>;
  sendRequest(request: ServerRequest): Promise<ServerResponse>;
  getTime(): number;
  /** Does nothing on a server that uses the system clock. */
  advanceTime(durationMs: number): void;
}

export interface BackendUser {
  userId: string;
  token: string;
  /** Reaches the server without injected faults. */
  apiClient: ApiClient;
}

export function createInMemoryBackend(syncPageSize?: number): Backend {
  const clock = new FakeClock();
  const server = new InMemoryServer(clock);
  server.state.syncPageSize = syncPageSize ?? server.state.syncPageSize;
  return {
    createUser: async () => server.addUser().token,
    sendRequest: async (request) => server.handleRequest(request),
    getTime: () => clock.now(),
    advanceTime: (durationMs) => clock.advanceBy(durationMs),
  };
}

export async function signUpUser(backend: Backend): Promise<BackendUser> {
  const token = await backend.createUser();
  const adapter = createAdapter(backend.sendRequest);
  const apiClient = createApiClient({
    baseUrl: IN_MEMORY_BASE_URL,
    getToken: () => token,
    adapter,
  });
  return { userId: (await apiClient.getAccount()).id, token, apiClient };
}
