import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { generateId } from '@/lib/ids';
import {
  deleteTemporaryFiles,
  openTemporaryDirectory,
} from '@/lib/services/device/temporary-files';
import type { MediaFileId, MediaFileService } from '@/lib/services/media-file-service';

const FILE_EXTENSION = '.jpg';
const MIME_TYPE = 'image/jpeg';

function openUserDirectory(userId: string): Directory {
  const directory = new Directory(Paths.document, 'media', userId);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function getStoredFile({ userId, key }: MediaFileId): File {
  return new File(openUserDirectory(userId), key + FILE_EXTENSION);
}

async function importFile(fileId: MediaFileId, sourceUri: string): Promise<string> {
  const storedFile = getStoredFile(fileId);
  await new File(sourceUri).move(storedFile, { overwrite: true });
  return storedFile.uri;
}

export function createDeviceMediaFileService(): MediaFileService {
  return {
    importFile,

    async listFiles(userId) {
      const files = openUserDirectory(userId).list();
      return Object.fromEntries(
        files.map(({ name, uri }) => [name.replace(FILE_EXTENSION, ''), uri]),
      );
    },

    // Android streams into the destination and leaves a partial file there after a failure.
    async downloadFile(fileId, { uri, headers }) {
      const temporaryFile = new File(
        openTemporaryDirectory('downloads'),
        generateId() + FILE_EXTENSION,
      );
      await File.downloadFileAsync(uri, temporaryFile, { headers });
      return importFile(fileId, temporaryFile.uri);
    },

    async deleteFile(fileId) {
      const file = getStoredFile(fileId);
      if (file.exists) file.delete();
    },

    readDataUri: async (uri) => `data:${MIME_TYPE};base64,${await new File(uri).base64()}`,

    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    createUploadPart: async (uri) =>
      ({ uri, name: Paths.basename(uri), type: MIME_TYPE }) as unknown as Blob,

    async clearCaches() {
      deleteTemporaryFiles();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
