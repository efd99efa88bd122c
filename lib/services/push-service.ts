import type { PushPayload } from '@/lib/api/types';

export interface PushService {
  register(userId: string, token: string): Promise<void>;
  send(userIds: readonly string[], payload: PushPayload): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}
