export interface MediaFileId {
  userId: string;
  key: string;
}

export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

/**
 * Durable storage for JPEG files. A returned URI is valid until the process exits and must not be
 * persisted, because the iOS container path changes when the app is updated.
 */
export interface MediaFileService {
  /** Returns the URI of each of the user's files, by media key. */
  listFiles(userId: string): Promise<Record<string, string>>;
  /** Moves the temporary file at `sourceUri` into storage and returns its new URI. */
  importFile(fileId: MediaFileId, sourceUri: string): Promise<string>;
  /** Returns the stored file's URI. Rejects and stores nothing unless the download completes. */
  downloadFile(fileId: MediaFileId, source: RemoteFile): Promise<string>;
  /** Does nothing when the file is absent. */
  deleteFile(fileId: MediaFileId): Promise<void>;
  readDataUri(uri: string): Promise<string>;
  /** Returns the value for `FormData.append` that uploads the file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Empties the image component's caches, and deletes temporary images and shared exports. */
  clearCaches(): Promise<void>;
}
