import { io, type Socket } from 'socket.io-client';

import type { RealtimeService } from '@/lib/services/realtime-service';

export function createSocketClient(baseUrl: string): RealtimeService {
  // HTTP long-polling needs sticky sessions, which gunicorn does not provide.
  const socket: Socket = io(baseUrl, { transports: ['websocket'], autoConnect: false });
  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
    },
    disconnect: () => void socket.disconnect(),
    isConnected: () => socket.connected,
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
  };
}
