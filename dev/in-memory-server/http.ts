import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Fields } from '@/lib/sync/record-fields';

export interface ServerRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: Fields;
  body: Fields;
  token: string;
}

export interface ServerResponse {
  status: number;
  body?: unknown;
}

/** Resolving to null simulates a network error. */
export type RequestHandler = (
  request: ServerRequest,
) => Promise<ServerResponse | null> | ServerResponse | null;

export function buildErrorResponse(status: number, code: string): ServerResponse {
  return { status, body: { error: { code, message: code } } };
}

export class HttpError extends Error {
  readonly response: ServerResponse;

  constructor(status: number, code: string) {
    super(code);
    this.response = buildErrorResponse(status, code);
  }
}

function parseBody(data: unknown): Fields {
  if (data instanceof FormData)
    return Object.fromEntries(data as unknown as Iterable<[string, unknown]>);
  return typeof data === 'string' && data.startsWith('{')
    ? (JSON.parse(data) as Fields)
    : Object.fromEntries(new URLSearchParams(data as string | undefined));
}

function parseRequest({
  method = 'get',
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): ServerRequest {
  return {
    method: method.toUpperCase(),
    path: url,
    query: params ?? {},
    body: parseBody(data),
    token: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
  };
}

/** Returns an axios transport that serializes bodies as a network would. */
export function createAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const result = await handleRequest(parseRequest(config));
    if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body = '' } = result;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (status < 400) return response;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      undefined,
      config,
      null,
      response,
    );
  };
}
