import { createNotificationCard, createNotificationTray } from '@/dev/browser/notification-card';
import { FakeNotificationService } from '@/dev/fakes/fake-notification-service';
import type { NotificationRequest } from '@/lib/notifications/types';
import type { Clock } from '@/lib/time/clock';

declare global {
  /** Lets an end-to-end test read the schedule and set the permission. */
  var previewNotifications: FakeNotificationService | undefined;
}

/** Draws each delivered notification as a card over the page. */
export class BrowserNotificationService extends FakeNotificationService {
  private readonly tray = document.body.appendChild(createNotificationTray());
  private readonly cards = new Map<string, HTMLElement>();

  constructor(clock: Clock) {
    super(clock);
    globalThis.previewNotifications = this;
  }

  override async dismissNotification(id: string): Promise<void> {
    this.cards.get(id)?.remove();
    this.cards.delete(id);
    await super.dismissNotification(id);
  }

  protected override deliverNotification(request: NotificationRequest): void {
    const { id, payload } = request;
    const card = createNotificationCard(request, {
      onAction: (action) => this.emitResponse({ id, payload, action }),
      onDismiss: () => void this.dismissNotification(id),
    });
    this.cards.get(id)?.remove();
    this.cards.set(id, card);
    this.tray.prepend(card);
    super.deliverNotification(request);
  }
}
