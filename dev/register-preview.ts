import { registerApp } from '@/app/root/register-app';
import { browserCredentialService } from '@/dev/browser/credential-service';
import { createBrowserImagePickerService } from '@/dev/browser/image-picker-service';
import { browserStorage } from '@/dev/browser/key-value-storage';
import { createBrowserMediaFileService } from '@/dev/browser/media-file-service';
import { BrowserNotificationService } from '@/dev/browser/notification-service';
import { browserSharingService } from '@/dev/browser/sharing-service';
import { FakeShortcutService } from '@/dev/fakes/fake-shortcut-service';
import { InMemoryWidgetService } from '@/dev/fakes/in-memory-widget-service';
import { createPortableAdapters } from '@/lib/services/device/portable-adapters';
import { createServices } from '@/lib/services/services';
import { systemClock } from '@/lib/time/clock';

registerApp(
  createServices({
    ...createPortableAdapters(),
    credentials: browserCredentialService,
    imagePicker: createBrowserImagePickerService(),
    mediaFiles: createBrowserMediaFileService(),
    notifications: new BrowserNotificationService(systemClock),
    sharing: browserSharingService,
    shortcuts: new FakeShortcutService(),
    storage: browserStorage,
    widget: new InMemoryWidgetService(),
  }),
);
