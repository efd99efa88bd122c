import { noop } from 'es-toolkit';

import { DEFAULT_NOW, FakeClock } from '@/dev/fakes/fake-clock';
import { InMemoryStorage } from '@/dev/fakes/in-memory-storage';
import type { ServerRequest, ServerResponse } from '@/dev/in-memory-server/http';
import {
  IN_MEMORY_BASE_URL,
  InMemoryServer,
  type RecordsByCollection,
} from '@/dev/in-memory-server/in-memory-server';
import type { MemberAccess } from '@/dev/in-memory-server/member-routes';
import {
  buildLog,
  buildRabbit,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  USER_ID,
} from '@/dev/testing/factories';
import { createApiClient } from '@/lib/api/api-client';
import type { LogEntry } from '@/lib/api/types';
import { buildCreateBody } from '@/lib/sync/missing-records';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { toIsoString } from '@/lib/time/calendar';

export function buildPastTimestamp(durationMs: number): string {
  return toIsoString(DEFAULT_NOW - durationMs);
}

export function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** The phone of `USER_ID`, in a household that `OTHER_USER_ID` owns. */
export class SyncHarness {
  readonly clock = new FakeClock();
  readonly server = new InMemoryServer(this.clock);
  readonly storage = new InMemoryStorage();
  readonly otherClient = this.server.createClient(
    this.server.addUser({ id: OTHER_USER_ID }).userId,
  );
  token = this.server.addUser({ id: USER_ID }).token;
  clockSkewMs = 0;
  engine = this.createEngine();

  async restartApp() {
    await this.engine.closeAccount();
    this.engine = this.createEngine();
    await this.engine.openAccount(USER_ID);
  }

  async reconnect() {
    this.server.isReachable = true;
    await this.engine.syncAll();
  }

  async retryRejectedWrites() {
    for (const { id } of this.getState().rejectedWrites) await this.engine.retryRejectedWrite(id);
    await this.engine.syncAll();
  }

  getState() {
    return this.engine.store.getState();
  }

  createLog(overrides: Partial<LogEntry> = {}) {
    return this.engine.createRecord(
      HOUSEHOLD_ID,
      'logs',
      buildCreateBody(buildLog(overrides)) as LogEntry,
    );
  }

  listLogs() {
    return this.engine.listLogs(HOUSEHOLD_ID);
  }

  listServerLogs() {
    return this.server.listRecords(HOUSEHOLD_ID, 'logs');
  }

  listStorageKeys(substring: string) {
    return [...this.storage.values.keys()].filter((key) => key.includes(substring));
  }

  /** Answers every request except GET with `response`. Returns a function that ends this. */
  failWrites(response: ServerResponse | null) {
    const { onRequest } = this.server;
    this.server.onRequest = (request) => (request.method === 'GET' ? onRequest(request) : response);
    return () => (this.server.onRequest = onRequest);
  }

  /** Delays the response to the first matching request until `releaseResponse` is called. */
  holdResponse(matchesRequest: (request: ServerRequest) => boolean) {
    const { onRequest } = this.server;
    let releaseResponse = noop;
    const release = new Promise<void>((resolve) => (releaseResponse = resolve));
    const arrival = new Promise<void>((resolve) => {
      this.server.onRequest = async (request) => {
        const response = await onRequest(request);
        if (!matchesRequest(request)) return response;
        this.server.onRequest = onRequest;
        resolve();
        return release.then(() => response);
      };
    });
    return { arrival, releaseResponse };
  }

  private createEngine() {
    return createSyncEngine({
      storage: this.storage,
      apiClient: createApiClient({
        baseUrl: IN_MEMORY_BASE_URL,
        getToken: () => this.token,
        adapter: this.server.adapter,
      }),
      clock: {
        now: () => this.clock.now() + this.clockSkewMs,
        setTimer: this.clock.setTimer.bind(this.clock),
      },
    });
  }
}

/** Returns a harness that has downloaded `records` and the default rabbit. */
export async function createSyncHarness(
  records: RecordsByCollection = {},
  access: MemberAccess = { role: 'owner' },
) {
  const harness = new SyncHarness();
  harness.server.addHousehold(OTHER_USER_ID, { id: HOUSEHOLD_ID });
  harness.server.setMember(HOUSEHOLD_ID, USER_ID, access);
  harness.server.addRecords(HOUSEHOLD_ID, { rabbits: [buildRabbit()], ...records });
  await harness.engine.openAccount(USER_ID);
  await harness.engine.syncAll();
  return harness;
}

export async function createOfflineHarness(...parameters: Parameters<typeof createSyncHarness>) {
  const harness = await createSyncHarness(...parameters);
  harness.server.isReachable = false;
  return harness;
}
