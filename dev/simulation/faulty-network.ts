import { noop, pull } from 'es-toolkit';

import { SECOND_MS } from '@/constants/durations';
import {
  buildErrorResponse,
  type ServerRequest,
  type ServerResponse,
} from '@/dev/in-memory-server/http';
import type { Backend } from '@/dev/simulation/backend';
import type { FaultInjector } from '@/dev/simulation/fault-injector';
import type { SeededRandom } from '@/dev/simulation/random';

export const TIMEOUT_MS = 15 * SECOND_MS;
const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html>Sign in to this network</html>' };
const GATEWAY_RESPONSES = [
  CAPTIVE_PORTAL_RESPONSE,
  buildErrorResponse(429, 'rate_limited'),
  buildErrorResponse(500, 'internal_error'),
  buildErrorResponse(503, 'unavailable'),
] as const;

interface Exchange {
  request: ServerRequest;
  sentAt: number;
  /** Set once the server has handled the request. */
  response?: ServerResponse;
  resolve(response: ServerResponse | null): void;
}

/** Holds requests and responses until the simulation delivers them, in any order. */
export class FaultyNetwork {
  readonly exchanges: Exchange[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly random: SeededRandom,
    private readonly faults: FaultInjector,
    private readonly onServerResponse: (request: ServerRequest, response: ServerResponse) => void,
  ) {}

  sendRequest(request: ServerRequest): Promise<ServerResponse | null> {
    return new Promise((resolve) =>
      this.exchanges.push({ request, resolve, sentAt: this.backend.getTime() }),
    );
  }

  /** Moves one request to the server, or one response to its device. */
  async deliverMessage(): Promise<void> {
    const exchange = this.random.drawItem(this.exchanges);
    if (!exchange) return;
    if (exchange.response) {
      const isTimedOut = this.backend.getTime() - exchange.sentAt > TIMEOUT_MS;
      this.finishExchange(
        exchange,
        isTimedOut || this.faults.injectFault('lostResponse') ? null : exchange.response,
      );
    } else if (this.faults.injectFault('lostRequest')) {
      this.finishExchange(exchange, null);
    } else if (this.faults.injectFault('gatewayResponse')) {
      this.finishExchange(exchange, this.random.drawItem(GATEWAY_RESPONSES));
    } else {
      if (this.faults.injectFault('duplicateRequest'))
        this.exchanges.push({ ...exchange, resolve: noop });
      exchange.response = await this.backend.sendRequest(exchange.request);
      this.onServerResponse(exchange.request, exchange.response);
    }
  }

  private finishExchange(exchange: Exchange, response: ServerResponse | null): void {
    pull(this.exchanges, [exchange]);
    exchange.resolve(response);
  }
}
