import type { MediaFileId, MediaFileService } from '@/lib/services/media-file-service';

function openUserCache(userId: string): Promise<Cache> {
  return caches.open(`media-${userId}`);
}

async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

async function storeBlob({ userId, key }: MediaFileId, blob: Blob): Promise<string> {
  const cache = await openUserCache(userId);
  await cache.put(`/${key}`, new Response(blob));
  return URL.createObjectURL(blob);
}

function encodeDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in Cache Storage, where they survive a reload, and exposes them as object URLs. */
export function createBrowserMediaFileService(): MediaFileService {
  return {
    async listFiles(userId) {
      const cache = await openUserCache(userId);
      const uris: Record<string, string> = {};
      for (const request of await cache.keys()) {
        const key = new URL(request.url).pathname.slice(1);
        const response = await cache.match(request);
        if (response) uris[key] = URL.createObjectURL(await response.blob());
      }
      return uris;
    },

    importFile: async (fileId, sourceUri) => storeBlob(fileId, await fetchBlob(sourceUri)),
    downloadFile: async (fileId, { uri, headers }) =>
      storeBlob(fileId, await fetchBlob(uri, headers)),

    async deleteFile({ userId, key }) {
      const cache = await openUserCache(userId);
      await cache.delete(`/${key}`);
    },

    readDataUri: async (uri) => encodeDataUri(await fetchBlob(uri)),
    createUploadPart: (uri) => fetchBlob(uri),
    // expo-image has no cache of its own in a browser.
    clearCaches: async () => {},
  };
}
