import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import type { ImageCompressionService } from '@/lib/services/image-compression-service';
import type { ImagePickerService, ImageSource } from '@/lib/services/image-picker-service';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { MediaFileService } from '@/lib/services/media-file-service';
import type { SyncEngine } from '@/lib/sync/types';
import type { Clock } from '@/lib/time/clock';

/** Status 403, status 413, or any other refusal. */
export type UploadFailureReason = 'forbidden' | 'tooLarge' | 'invalid';

export type UploadState =
  /** No record names the key: its form is still open, or its record was deleted or rejected. */
  | { status: 'detached'; detachedAt: number }
  /** Waits for its record's acknowledgement, for its turn or for a connection. */
  | { status: 'pending' }
  /** `progress` ranges from 0 to 1. */
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; reason: UploadFailureReason };

/** A local file that the server does not have yet. */
export interface Upload {
  key: string;
  householdId: string;
  createdAt: number;
  state: UploadState;
}

export interface MediaState {
  /** False until the signed-in user's files and uploads have been read. */
  isLoaded: boolean;
  /** True while picked images are being compressed. A form saved meanwhile would omit them. */
  isStoringImages: boolean;
  /** By media key. */
  localUris: Record<string, string>;
  /** By media key. */
  uploads: Record<string, Upload>;
}

export interface ImportedImage {
  key: string;
  uri: string;
  /** The EXIF capture time, when the source has a valid one. */
  capturedAt: number | null;
}

export interface ImportRequest {
  /** Identifies the requesting field across an app restart. */
  requestId: string;
  householdId: string;
  /** Interprets a capture time that has no UTC offset. */
  timeZone: string;
}

export type ImportResult =
  /** `failedCount` counts the picked images that could not be decoded or stored. */
  { status: 'imported'; images: ImportedImage[]; failedCount: number } | { status: 'denied' };

export interface MediaDependencies {
  apiClient: ApiClient;
  clock: Clock;
  imageCompressor: ImageCompressionService;
  imagePicker: ImagePickerService;
  mediaFiles: MediaFileService;
  storage: KeyValueStorage;
  syncEngine: SyncEngine;
}

/** The media state of one signed-in user. */
export interface MediaContext extends MediaDependencies {
  userId: string;
  store: StoreApi<MediaState>;
  /** Aborts when the user's account is closed. */
  signal: AbortSignal;
}

export interface MediaManager {
  store: Pick<StoreApi<MediaState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Picks, compresses and stores images. Each uploads once an acknowledged record names its key. */
  importImages(
    request: ImportRequest,
    source: ImageSource,
    selectionLimit: number,
  ): Promise<ImportResult>;
  /** Completes an `importImages` call with the same `requestId` that Android interrupted. */
  recoverImages(request: ImportRequest): Promise<ImportResult>;
  /** Exempts `keys` from cleanup, replacing the previous keys of `draftId`. */
  setDraftKeys(draftId: string, keys: readonly string[]): Promise<void>;
  getLocalUri(key: string): string | null;
  /** Downloads the file if necessary. Resolves to null when it is unavailable. */
  readDataUri(key: string): Promise<string | null>;
  retryUpload(key: string): Promise<void>;
  /** Runs cleanup, uploads and downloads once, without waiting for a retry timer. Never rejects. */
  syncMedia(): Promise<void>;
  /** Removes the user's files, uploads and draft keys, and clears the image cache. */
  eraseMedia(userId: string): Promise<void>;
}
