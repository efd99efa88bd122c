import type { MediaFileId, MediaFileService, RemoteFile } from '@/lib/services/media-file-service';

function buildUri({ userId, key }: MediaFileId): string {
  return `memory://${userId}/${key}`;
}

/** A file's content is the URI that it was imported or downloaded from. */
export class InMemoryMediaFileService implements MediaFileService {
  readonly contentsByUri = new Map<string, string>();
  /** The media keys whose download fails. */
  readonly unavailableKeys = new Set<string>();
  clearCachesCount = 0;

  async listFiles(userId: string): Promise<Record<string, string>> {
    const prefix = buildUri({ userId, key: '' });
    const uris = [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
    return Object.fromEntries(uris.map((uri) => [uri.slice(prefix.length), uri]));
  }

  async importFile(fileId: MediaFileId, sourceUri: string): Promise<string> {
    const uri = buildUri(fileId);
    this.contentsByUri.set(uri, sourceUri);
    return uri;
  }

  async downloadFile(fileId: MediaFileId, source: RemoteFile): Promise<string> {
    if (this.unavailableKeys.has(fileId.key)) throw new Error(`Cannot download ${source.uri}`);
    return this.importFile(fileId, source.uri);
  }

  async deleteFile(fileId: MediaFileId): Promise<void> {
    this.contentsByUri.delete(buildUri(fileId));
  }

  async readDataUri(uri: string): Promise<string> {
    return `data:image/jpeg;base64,${btoa(this.readContent(uri))}`;
  }

  async createUploadPart(uri: string): Promise<Blob> {
    return new Blob([this.readContent(uri)], { type: 'image/jpeg' });
  }

  async clearCaches(): Promise<void> {
    this.clearCachesCount += 1;
  }

  private readContent(uri: string): string {
    const content = this.contentsByUri.get(uri);
    if (content === undefined) throw new Error(`No file exists at uri ${uri}`);
    return content;
  }
}
