import { EventEmitter } from 'node:events';

import type { LifecycleService } from '@/lib/services/lifecycle-service';

export class FakeLifecycleService implements LifecycleService {
  private readonly events = new EventEmitter().setMaxListeners(0);
  private isAppForeground = true;

  isForeground(): boolean {
    return this.isAppForeground;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    this.events.on('foreground', listener);
    return () => void this.events.off('foreground', listener);
  }

  subscribeToReconnect(listener: () => void): () => void {
    this.events.on('reconnect', listener);
    return () => void this.events.off('reconnect', listener);
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    this.events.on('url', listener);
    return () => void this.events.off('url', listener);
  }

  setForeground(isForeground: boolean): void {
    this.isAppForeground = isForeground;
    this.events.emit('foreground', isForeground);
  }

  emitReconnect(): void {
    this.events.emit('reconnect');
  }

  emitUrl(url: string): void {
    this.events.emit('url', url);
  }
}
