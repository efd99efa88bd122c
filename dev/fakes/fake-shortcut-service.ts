import type { Shortcut, ShortcutService } from '@/lib/services/shortcut-service';
import { createEventEmitter } from '@/lib/sync/event-emitter';

export class FakeShortcutService implements ShortcutService {
  shortcuts: readonly Shortcut[] = [];
  private readonly urls = createEventEmitter<string>();

  async setShortcuts(shortcuts: readonly Shortcut[]): Promise<void> {
    this.shortcuts = shortcuts;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    return this.urls.subscribe(listener);
  }

  emitUrl(url: string): void {
    this.urls.emit(url);
  }
}
