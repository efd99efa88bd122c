import type { PushPayload } from '@/lib/api/types';

export interface RealtimeEvents {
  connect: () => void;
  revision: (event: { householdId: string; revision: number }) => void;
  accessEnded: (event: { householdId: string }) => void;
  push: (payload: PushPayload) => void;
}

/** The server's event stream. Subscriptions persist across connections. */
export interface RealtimeService {
  connect(token: string): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: RealtimeEvents[Name],
  ): () => void;
}
