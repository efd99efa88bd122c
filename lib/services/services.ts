import type { AxiosAdapter } from 'axios';

import { type ApiClient, createApiClient } from '@/lib/api/api-client';
import { createLinkQueue, type LinkQueue } from '@/lib/links/app-link';
import { createMediaManager } from '@/lib/media/media-manager';
import type { MediaManager } from '@/lib/media/types';
import {
  createNotificationReconciler,
  type NotificationReconciler,
} from '@/lib/notifications/notification-reconciler';
import { startPushSender } from '@/lib/push/push-sender';
import type { AuthorizationService } from '@/lib/services/authorization-service';
import type { CredentialService } from '@/lib/services/credential-service';
import type { ImageCompressionService } from '@/lib/services/image-compression-service';
import type { ImagePickerService } from '@/lib/services/image-picker-service';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { LifecycleService } from '@/lib/services/lifecycle-service';
import type { LocaleService } from '@/lib/services/locale-service';
import type { MediaFileService } from '@/lib/services/media-file-service';
import type { NotificationService } from '@/lib/services/notification-service';
import type { OcrService } from '@/lib/services/ocr-service';
import type { PushService } from '@/lib/services/push-service';
import type { RealtimeService } from '@/lib/services/realtime-service';
import type { SharingService } from '@/lib/services/sharing-service';
import type { ShortcutService } from '@/lib/services/shortcut-service';
import type { WidgetService } from '@/lib/services/widget-service';
import { createPreferencesStore, type PreferencesStore } from '@/lib/session/preferences';
import { createSession, createSessionStore, type Session } from '@/lib/session/session';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import type { SyncEngine } from '@/lib/sync/types';
import type { Clock } from '@/lib/time/clock';

/** The implementations that an entry point chooses. */
export interface Adapters {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  authorization: AuthorizationService;
  clock: Clock;
  credentials: CredentialService;
  imageCompressor: ImageCompressionService;
  imagePicker: ImagePickerService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  mediaFiles: MediaFileService;
  notifications: NotificationService;
  realtime: RealtimeService;
  sharing: SharingService;
  shortcuts: ShortcutService;
  storage: KeyValueStorage;
  widget: WidgetService;
  createOcrService(apiClient: ApiClient, mediaFiles: MediaFileService): OcrService;
  createPushService(dependencies: Pick<Services, 'apiClient' | 'realtime'>): PushService;
}

/** Created once per process, and shared by the screens and the background tasks. */
export interface Services extends Adapters {
  apiClient: ApiClient;
  links: LinkQueue;
  media: MediaManager;
  notificationReconciler: NotificationReconciler;
  ocr: OcrService;
  preferences: PreferencesStore;
  push: PushService;
  session: Session;
  syncEngine: SyncEngine;
}

export function createServices(adapters: Adapters): Services {
  const { clock, storage } = adapters;
  const sessionStore = createSessionStore();
  const preferences = createPreferencesStore(storage);
  const apiClient = createApiClient({
    baseUrl: adapters.apiUrl,
    adapter: adapters.httpAdapter,
    getToken: () => sessionStore.getState().credentials?.token ?? null,
  });
  const syncEngine = createSyncEngine({ storage, apiClient, clock });
  const core = { ...adapters, apiClient, preferences, syncEngine };
  const media = createMediaManager(core);
  const session = createSession({ ...core, media, store: sessionStore });
  const push = adapters.createPushService(core);
  startPushSender({ push, syncEngine });
  return {
    ...core,
    links: createLinkQueue(),
    media,
    notificationReconciler: createNotificationReconciler({ ...core, session }),
    ocr: adapters.createOcrService(apiClient, adapters.mediaFiles),
    push,
    session,
  };
}
