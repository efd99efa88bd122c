import { SECOND_MS } from '@/constants/durations';
import type { ApiClient } from '@/lib/api/api-client';
import type { RemoteFile } from '@/lib/services/media-file-service';

/** On Android the request timeout spans the whole transfer. */
export const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

export type MediaVariant = 'full' | 'thumbnail';

interface UploadRequest {
  householdId: string;
  key: string;
  filePart: Blob;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export function getRemoteFile(
  apiClient: ApiClient,
  key: string,
  variant: MediaVariant,
): RemoteFile {
  return {
    uri: `${apiClient.baseUrl}/media/${key}?variant=${variant}`,
    headers: apiClient.getAuthorizationHeaders(),
  };
}

export async function uploadMedia(apiClient: ApiClient, request: UploadRequest): Promise<void> {
  const body = new FormData();
  body.append('householdId', request.householdId);
  body.append('key', request.key);
  body.append('file', request.filePart);
  await apiClient.http.postForm('/media', body, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal: request.signal,
    onUploadProgress: ({ progress = 0 }) => request.onProgress(progress),
  });
}
