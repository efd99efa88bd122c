import { Platform } from 'react-native';

import { createSocketClient } from '@/lib/api/socket-client';
import { createApiPushService } from '@/lib/push/api-push-service';
import { deviceAuthorizationService } from '@/lib/services/device/authorization-service';
import { createDeviceImageCompressionService } from '@/lib/services/device/image-compression-service';
import { deviceLifecycleService } from '@/lib/services/device/lifecycle-service';
import { deviceLocaleService } from '@/lib/services/device/locale-service';
import { createHttpOcrService } from '@/lib/services/ocr-service';
import type { Adapters } from '@/lib/services/services';
import { systemClock } from '@/lib/time/clock';

type EntryPointAdapterName =
  | 'credentials'
  | 'imagePicker'
  | 'mediaFiles'
  | 'notifications'
  | 'sharing'
  | 'shortcuts'
  | 'storage'
  | 'widget';

/** Creates the adapters that every entry point shares. */
export function createPortableAdapters(): Omit<Adapters, EntryPointAdapterName> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl,
    authorization: deviceAuthorizationService,
    clock: systemClock,
    imageCompressor: createDeviceImageCompressionService(),
    lifecycle: deviceLifecycleService,
    locale: deviceLocaleService,
    realtime: createSocketClient(apiUrl),
    createOcrService: createHttpOcrService,
    createPushService: (dependencies) =>
      createApiPushService({ ...dependencies, platform: Platform.OS }),
  };
}
