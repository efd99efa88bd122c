import type { AxiosError } from 'axios';

export type ApiErrorKind =
  /** No API response: a timeout, a network error, or a non-JSON reply from a captive portal. */
  | 'unreachable'
  /** Status 408, 429 or 5xx. The same request can succeed later. */
  | 'unavailable'
  /** Status 401. */
  | 'unauthenticated'
  /** Any other 4xx status. */
  | 'rejected';

interface ApiErrorDetails {
  kind: ApiErrorKind;
  message: string;
  status?: number;
  code?: string;
  fields?: Record<string, string[]>;
}

/** The only error type that `ApiClient` methods reject with. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** The error envelope's machine-readable code. */
  readonly code: string | undefined;
  /** Validation messages by field path. */
  readonly fields: Record<string, string[]>;

  constructor({ kind, message, status, code, fields = {} }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

type ErrorBody = { error?: Omit<ApiErrorDetails, 'kind' | 'status'> } | null;

export function convertAxiosError({ response, message }: AxiosError<ErrorBody>): ApiError {
  if (!response) return new ApiError({ kind: 'unreachable', message });

  const { status } = response;
  const envelope = response.data?.error;
  const details = { message, status, ...envelope };
  if (status === 408 || status === 429 || status >= 500) {
    return new ApiError({ ...details, kind: 'unavailable' });
  }
  // A reverse proxy refuses an oversized body with its own HTML page.
  if (!envelope?.code && status !== 413) return new ApiError({ kind: 'unreachable', message });
  return new ApiError({ ...details, kind: status === 401 ? 'unauthenticated' : 'rejected' });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
