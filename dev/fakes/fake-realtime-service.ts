import { EventEmitter } from 'node:events';

import type { RealtimeEvents, RealtimeService } from '@/lib/services/realtime-service';

export class FakeRealtimeService implements RealtimeService {
  private readonly events = new EventEmitter();
  token: string | null = null;

  connect(token: string): void {
    this.token = token;
  }

  disconnect(): void {
    this.token = null;
  }

  isConnected(): boolean {
    return this.token !== null;
  }

  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: RealtimeEvents[Name],
  ): () => void {
    this.events.on(name, listener);
    return () => void this.events.off(name, listener);
  }

  emitEvent<Name extends keyof RealtimeEvents>(
    name: Name,
    ...payload: Parameters<RealtimeEvents[Name]>
  ): void {
    this.events.emit(name, ...payload);
  }
}
