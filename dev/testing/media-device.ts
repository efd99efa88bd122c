import { FakeClock } from '@/dev/fakes/fake-clock';
import { FakeImageCompressionService } from '@/dev/fakes/fake-image-compression-service';
import { FakeImagePickerService } from '@/dev/fakes/fake-image-picker-service';
import { InMemoryMediaFileService } from '@/dev/fakes/in-memory-media-file-service';
import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import type { RequestHandler } from '@/dev/in-memory-server/http';
import { IN_MEMORY_BASE_URL, InMemoryServer } from '@/dev/in-memory-server/in-memory-server';
import {
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
  TIME_ZONE,
  USER_ID,
} from '@/dev/testing/factories';
import { createApiClient } from '@/lib/api/api-client';
import { generateId } from '@/lib/ids';
import { createMediaManager } from '@/lib/media/media-manager';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { toIsoString } from '@/lib/time/calendar';

export const IMPORT_REQUEST = {
  requestId: 'photos',
  householdId: HOUSEHOLD_ID,
  timeZone: TIME_ZONE,
};

/** Answers POST /media with `handleUpload`. Omit it to restore the server's own answer. */
export function interceptUploads(server: InMemoryServer, handleUpload?: RequestHandler) {
  server.onRequest = (request) =>
    handleUpload && request.path === '/media'
      ? handleUpload(request)
      : server.handleRequest(request);
}

/** Returns the state that survives an app restart. `USER_ID` is a caregiver. */
function createEnvironment() {
  const clock = new FakeClock();
  const server = new InMemoryServer(clock);
  server.addUser({ id: USER_ID });
  server.addUser({ id: OTHER_USER_ID });
  server.addHousehold(OTHER_USER_ID, { id: HOUSEHOLD_ID });
  server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'caregiver' });
  server.addRecords(HOUSEHOLD_ID, { rabbits: [buildRabbit()] });
  return {
    clock,
    server,
    imageCompressor: new FakeImageCompressionService(),
    imagePicker: new FakeImagePickerService(),
    mediaFiles: new InMemoryMediaFileService(),
    storage: new InMemoryStorage(),
  };
}

/** Starts a signed-in media manager over a real sync engine. */
export async function startMediaDevice(environment = createEnvironment(), userId = USER_ID) {
  const { clock, mediaFiles, server } = environment;
  const token = server.createToken(userId);
  const apiClient = createApiClient({
    baseUrl: IN_MEMORY_BASE_URL,
    getToken: () => token,
    adapter: server.adapter,
  });
  const syncEngine = createSyncEngine({ ...environment, apiClient });
  const media = createMediaManager({ ...environment, apiClient, syncEngine });

  async function syncAll() {
    await syncEngine.syncAll();
    await media.syncMedia();
  }

  async function importImage() {
    const result = await media.importImages(IMPORT_REQUEST, 'camera', 1);
    if (result.status === 'denied') throw new Error('importImages returned status denied');
    return result.images[0].key;
  }

  async function addPhoto() {
    const fields = {
      id: generateId(),
      rabbitId: RABBIT_ID,
      key: await importImage(),
      takenAt: toIsoString(clock.now()),
    };
    const photo = await syncEngine.createRecord(HOUSEHOLD_ID, 'photos', fields);
    await syncAll();
    return photo;
  }

  async function restartApp(nextUserId = userId) {
    await syncEngine.closeAccount();
    return startMediaDevice(environment, nextUserId);
  }

  await syncEngine.openAccount(userId);
  await syncAll();
  return {
    ...environment,
    media,
    syncEngine,
    syncAll,
    importImage,
    addPhoto,
    restartApp,
    getUploadState: (key: string) => media.store.getState().uploads[key]?.state,
    listLocalKeys: async () => Object.keys(await mediaFiles.listFiles(userId)),
    listUploadedKeys: () => [...server.state.householdIdsByMediaKey.keys()],
  };
}
