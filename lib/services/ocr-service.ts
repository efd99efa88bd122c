import type { ApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/types';
import { UPLOAD_TIMEOUT_MS } from '@/lib/media/media-api';
import type { MediaFileService } from '@/lib/services/media-file-service';

export interface OcrService {
  /** Resolves to the text lines of the local image, top to bottom. Rejects with an `ApiError`. */
  recognize(imageUri: string): Promise<string[]>;
}

export function createHttpOcrService(
  apiClient: ApiClient,
  mediaFiles: MediaFileService,
): OcrService {
  return {
    async recognize(imageUri) {
      const body = new FormData();
      body.append('file', await mediaFiles.createUploadPart(imageUri));
      const response = await apiClient.http.postForm<Schemas['OcrResult']>('/ocr', body, {
        timeout: UPLOAD_TIMEOUT_MS,
      });
      return response.data.lines;
    },
  };
}
