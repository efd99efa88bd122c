import type { PushPayload } from '@/lib/api/types';
import type { PushService } from '@/lib/services/push-service';
import { createEventEmitter } from '@/lib/sync/event-emitter';

export class FakePushService implements PushService {
  readonly registrations: { userId: string; token: string }[] = [];
  readonly sentMessages: { userIds: readonly string[]; payload: PushPayload }[] = [];
  private readonly pushes = createEventEmitter<PushPayload>();

  async register(userId: string, token: string): Promise<void> {
    this.registrations.push({ userId, token });
  }

  async send(userIds: readonly string[], payload: PushPayload): Promise<void> {
    this.sentMessages.push({ userIds, payload });
  }

  onReceive(handler: (payload: PushPayload) => void): () => void {
    return this.pushes.subscribe(handler);
  }

  emitPush(payload: PushPayload): void {
    this.pushes.emit(payload);
  }
}
