import { DAY_MS } from '@/constants/durations';
import { FakeClock } from '@/dev/fakes/fake-clock';
import {
  buildErrorResponse,
  createAdapter,
  type RequestHandler,
} from '@/dev/in-memory-server/http';
import { IN_MEMORY_BASE_URL } from '@/dev/in-memory-server/in-memory-server';
import type { Backend, BackendUser } from '@/dev/simulation/backend';
import type { FaultInjector } from '@/dev/simulation/fault-injector';
import type { FaultyNetwork } from '@/dev/simulation/faulty-network';
import { FaultyStorage } from '@/dev/simulation/faulty-storage';
import type { SeededRandom } from '@/dev/simulation/random';
import { createApiClient } from '@/lib/api/api-client';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import type { SyncEngine } from '@/lib/sync/types';

const MAX_CLOCK_SKEW_MS = 365 * DAY_MS;

export interface Environment {
  backend: Backend;
  network: FaultyNetwork;
  faults: FaultInjector;
  random: SeededRandom;
}

/** One run of the app, from its launch to its crash. */
interface AppProcess {
  engine: SyncEngine;
  storage: FaultyStorage;
  timers: FakeClock;
}

/** A phone with a real sync engine, a wrong clock and storage that survives crashes. */
export class SimulatedDevice {
  isOnline = true;
  private isTokenExpired = false;
  private readonly storedValues = new Map<string, string>();
  private readonly clockSkewMs: number;
  private process: AppProcess;

  constructor(
    readonly user: BackendUser,
    private readonly environment: Environment,
  ) {
    const { random } = environment;
    this.clockSkewMs = random.drawItem([
      0,
      random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS),
    ]);
    this.process = this.launchApp();
  }

  get engine(): SyncEngine {
    return this.process.engine;
  }

  advanceTimers(durationMs: number): void {
    this.process.timers.advanceBy(durationMs);
  }

  restartApp(): void {
    this.process.storage.hasCrashed = true;
    this.process = this.launchApp();
  }

  /** Does what a user would: reopens a crashed app, or signs in again. */
  recoverApp(): void {
    this.isTokenExpired = false;
    if (this.process.storage.hasCrashed) this.restartApp();
    else if (this.engine.store.getState().isSessionExpired)
      void this.engine.openAccount(this.user.userId);
  }

  private launchApp(): AppProcess {
    const { backend, faults, random } = this.environment;
    const storage = new FaultyStorage(this.storedValues, random, faults);
    const timers = new FakeClock();
    const adapter = createAdapter(this.createRequestHandler(storage));
    const engine = createSyncEngine({
      storage,
      apiClient: createApiClient({
        baseUrl: IN_MEMORY_BASE_URL,
        getToken: () => this.user.token,
        adapter,
      }),
      clock: {
        now: () => backend.getTime() + this.clockSkewMs,
        setTimer: timers.setTimer.bind(timers),
      },
      getRandom: () => random.drawFraction(),
    });
    engine.openAccount(this.user.userId).catch(() => (storage.hasCrashed = true));
    return { engine, storage, timers };
  }

  private createRequestHandler(storage: FaultyStorage): RequestHandler {
    const { faults, network } = this.environment;
    return (request) => {
      if (storage.hasCrashed || !this.isOnline) return null;
      this.isTokenExpired ||= faults.injectFault('tokenExpiry');
      return this.isTokenExpired
        ? buildErrorResponse(401, 'unauthorized')
        : network.sendRequest(request);
    };
  }
}
