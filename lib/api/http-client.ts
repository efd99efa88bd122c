import { type AxiosAdapter, type AxiosInstance, type AxiosResponse, create } from 'axios';

import { SECOND_MS } from '@/constants/durations';
import { ApiError, convertAxiosError } from '@/lib/api/api-error';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const EMPTY_BODY_STATUSES = [202, 204];

export interface HttpClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// A captive portal answers 200 with HTML, which must not acknowledge a queued write.
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  const isEmpty = EMPTY_BODY_STATUSES.includes(response.status) && !response.data;
  if (isEmpty || typeof response.data === 'object') return response;
  throw new ApiError({
    kind: 'unreachable',
    message: `Expected a JSON body from ${response.config.url} with status ${response.status}`,
  });
}

export function createHttpClient({ baseUrl, getToken, adapter }: HttpClientOptions): AxiosInstance {
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  http.interceptors.request.use((config) => {
    config.headers.set(buildAuthorizationHeaders(getToken()), false);
    return config;
  });
  http.interceptors.response.use(requireJsonBody, (error) => {
    throw convertAxiosError(error);
  });
  return http;
}
