import { FakeClock } from '@/dev/fakes/fake-clock';
import { FakeImageCompressionService } from '@/dev/fakes/fake-image-compression-service';
import { FakeImagePickerService } from '@/dev/fakes/fake-image-picker-service';
import { FakeLifecycleService } from '@/dev/fakes/fake-lifecycle-service';
import { FakeNotificationService } from '@/dev/fakes/fake-notification-service';
import { FakeOcrService } from '@/dev/fakes/fake-ocr-service';
import { FakePushService } from '@/dev/fakes/fake-push-service';
import { FakeRealtimeService } from '@/dev/fakes/fake-realtime-service';
import { FakeSharingService } from '@/dev/fakes/fake-sharing-service';
import { FakeShortcutService } from '@/dev/fakes/fake-shortcut-service';
import { InMemoryCredentialService } from '@/dev/fakes/in-memory-credential-service';
import { InMemoryMediaFileService } from '@/dev/fakes/in-memory-media-file-service';
import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import { InMemoryWidgetService } from '@/dev/fakes/in-memory-widget-service';
import {
  IN_MEMORY_BASE_URL,
  InMemoryServer,
  type RecordsByCollection,
} from '@/dev/in-memory-server/in-memory-server';
import { HOUSEHOLD_ID, LOCALE_SETTINGS, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import type { Account, Role } from '@/lib/api/types';
import type { FormatterOptions } from '@/lib/format/formatter';
import { createServices } from '@/lib/services/services';

export interface TestAppOptions {
  /** The role of Alex (`USER_ID`), who is signed in. Null means no household. */
  role?: Role | null;
  /** Omits Sam (`OTHER_USER_ID`), who is a caregiver when Alex is the owner and else the owner. */
  isSoleMember?: boolean;
  isSignedIn?: boolean;
  account?: Partial<Account>;
  records?: RecordsByCollection;
  now?: number;
  locale?: Partial<FormatterOptions>;
}

export type TestApp = ReturnType<typeof createTestApp>;

function addBurrow(
  server: InMemoryServer,
  { role = 'owner', isSoleMember, records = {} }: TestAppOptions,
) {
  server.addUser({ id: OTHER_USER_ID, displayName: 'Sam' });
  if (role === 'owner') {
    server.addHousehold(USER_ID, { id: HOUSEHOLD_ID });
    if (!isSoleMember) server.setMember(HOUSEHOLD_ID, OTHER_USER_ID, { role: 'caregiver' });
  } else {
    server.addHousehold(OTHER_USER_ID, { id: HOUSEHOLD_ID });
    if (role) server.setMember(HOUSEHOLD_ID, USER_ID, { role });
  }
  server.addRecords(HOUSEHOLD_ID, records);
}

/** Creates the real services over fakes and an in-memory server that holds the household Burrow. */
export function createTestApp(options: TestAppOptions = {}) {
  const { isSignedIn = true } = options;
  const clock = new FakeClock(options.now);
  const server = new InMemoryServer(clock);
  const credentials = server.addUser({ id: USER_ID, displayName: 'Alex', ...options.account });
  addBurrow(server, options);

  const fakes = {
    authorization: { requestAuthorization: async () => ({ code: USER_ID }) },
    clock,
    credentials: new InMemoryCredentialService(isSignedIn ? credentials : null),
    imageCompressor: new FakeImageCompressionService(),
    imagePicker: new FakeImagePickerService(),
    lifecycle: new FakeLifecycleService(),
    locale: { getSettings: () => ({ ...LOCALE_SETTINGS, ...options.locale }) },
    mediaFiles: new InMemoryMediaFileService(),
    notifications: new FakeNotificationService(clock),
    ocr: new FakeOcrService(),
    push: new FakePushService(),
    realtime: new FakeRealtimeService(),
    sharing: new FakeSharingService(),
    shortcuts: new FakeShortcutService(),
    storage: new InMemoryStorage(),
    widget: new InMemoryWidgetService(),
  };
  const services = createServices({
    ...fakes,
    apiUrl: IN_MEMORY_BASE_URL,
    httpAdapter: server.adapter,
    createOcrService: () => fakes.ocr,
    createPushService: () => fakes.push,
  });
  return { clock, fakes, server, services };
}

/** Restores the session and downloads the household, as after an earlier launch. */
export async function createSyncedTestApp(options: TestAppOptions = {}) {
  const app = createTestApp(options);
  await app.services.session.restoreSession();
  await app.services.syncEngine.syncAll();
  return app;
}
