import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/app/root/register-app';
import { registerBackgroundTasks } from '@/lib/services/device/background-tasks';
import { deviceCredentialService } from '@/lib/services/device/credential-service';
import { createDeviceImagePickerService } from '@/lib/services/device/image-picker-service';
import { createDeviceMediaFileService } from '@/lib/services/device/media-file-service';
import { syncNativeColorScheme } from '@/lib/services/device/native-color-scheme';
import { createDeviceNotificationService } from '@/lib/services/device/notification-service';
import { createPortableAdapters } from '@/lib/services/device/portable-adapters';
import { deviceSharingService } from '@/lib/services/device/sharing-service';
import { createDeviceShortcutService } from '@/lib/services/device/shortcut-service';
import { deviceWidgetService } from '@/lib/services/device/widget-service';
import { createServices } from '@/lib/services/services';

const services = createServices({
  ...createPortableAdapters(),
  credentials: deviceCredentialService,
  imagePicker: createDeviceImagePickerService(),
  mediaFiles: createDeviceMediaFileService(),
  notifications: createDeviceNotificationService(),
  sharing: deviceSharingService,
  shortcuts: createDeviceShortcutService(),
  storage: AsyncStorage,
  widget: deviceWidgetService,
});

// The operating system can start the app for a task alone, without mounting any component.
registerBackgroundTasks(services);
syncNativeColorScheme(services);
registerApp(services);
