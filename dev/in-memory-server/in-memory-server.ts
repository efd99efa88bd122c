import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { ACCOUNT_ROUTES } from '@/dev/in-memory-server/account-routes';
import { DELIVERY_ROUTES } from '@/dev/in-memory-server/delivery-routes';
import {
  addHousehold,
  HOUSEHOLD_ROUTES,
  type HouseholdFields,
} from '@/dev/in-memory-server/household-routes';
import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import {
  createAdapter,
  HttpError,
  type RequestHandler,
  type ServerRequest,
  type ServerResponse,
} from '@/dev/in-memory-server/http';
import { addMember, MEMBER_ROUTES, type MemberAccess } from '@/dev/in-memory-server/member-routes';
import { RECORD_ROUTES } from '@/dev/in-memory-server/record-routes';
import type { ServerState, User } from '@/dev/in-memory-server/server-state';
import { type ApiClient, createApiClient } from '@/lib/api/api-client';
import type { Collection, RecordOf } from '@/lib/api/collections';
import type { Household, Member } from '@/lib/api/types';
import { ALL_COLLECTIONS } from '@/lib/cache/tables';
import { toIsoString } from '@/lib/time/calendar';
import type { Clock } from '@/lib/time/clock';

export const IN_MEMORY_BASE_URL = 'https://api.hayloft.test';

const ROUTES = Object.entries({
  ...ACCOUNT_ROUTES,
  ...HOUSEHOLD_ROUTES,
  ...MEMBER_ROUTES,
  ...RECORD_ROUTES,
  ...DELIVERY_ROUTES,
}).map(([route, handleRoute]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`),
  handleRoute,
}));

export type RecordsByCollection = { [Name in Collection]?: RecordOf<Name>[] };

/** The API's routes, role checks and sync protocol, without field validation. */
export class InMemoryServer {
  readonly state: ServerState = {
    users: new Map(),
    userIdsByToken: new Map(),
    households: new Map(),
    householdIdsByMediaKey: new Map(),
    pushRegistrations: [],
    pushNotifications: [],
    syncPageSize: 2000,
  };
  /** While false, requests through `adapter` fail with a network error. */
  isReachable = true;
  /** Answers the requests through `adapter`. Replace it to inject a failure or a delay. */
  onRequest: RequestHandler = (request) => this.handleRequest(request);
  /** The transport of the app under test. */
  readonly adapter: AxiosAdapter = createAdapter((request) =>
    this.isReachable ? this.onRequest(request) : null,
  );

  constructor(private readonly clock: Clock) {}

  addUser(overrides: Partial<User['account']> = {}): { userId: string; token: string } {
    const userId = overrides.id ?? randomUUID();
    const account: User['account'] = {
      id: userId,
      email: `user${this.state.users.size + 1}@example.com`,
      emailVerified: true,
      displayName: 'Alex',
      createdAt: this.getTimestamp(),
      weightUnit: 'g',
      temperatureUnit: 'celsius',
      reminderMailEnabled: true,
      alertMailEnabled: true,
      ...overrides,
    };
    this.state.users.set(userId, { account, articleNotes: new Map() });
    return { userId, token: this.createToken(userId) };
  }

  createToken(userId: string): string {
    const token = randomUUID();
    this.state.userIdsByToken.set(token, userId);
    return token;
  }

  expireTokens(userId: string): void {
    for (const [token, tokenUserId] of this.state.userIdsByToken) {
      if (tokenUserId === userId) this.state.userIdsByToken.delete(token);
    }
  }

  addHousehold(ownerId: string, overrides: Partial<HouseholdFields> = {}): Household {
    const fields = { id: randomUUID(), name: 'Burrow', timeZone: 'Europe/Berlin', ...overrides };
    return addHousehold(this.state, this.requireUser(ownerId), fields, this.getTimestamp());
  }

  /** Adds the member, or replaces their role and end date. */
  setMember(householdId: string, userId: string, access: MemberAccess): Member {
    return addMember(
      this.getHousehold(householdId),
      this.requireUser(userId),
      access,
      this.getTimestamp(),
    );
  }

  /** Stores the records exactly as given, without any check. Repeating an id replaces the record. */
  addRecords(householdId: string, records: RecordsByCollection): void {
    const household = this.getHousehold(householdId);
    for (const collection of ALL_COLLECTIONS) {
      for (const record of records[collection] ?? []) household.saveRecord(collection, record);
    }
  }

  listRecords<Name extends Collection>(householdId: string, collection: Name): RecordOf<Name>[] {
    return this.getHousehold(householdId).listRecords(collection);
  }

  getHousehold(householdId: string): HouseholdState {
    const household = this.state.households.get(householdId);
    if (!household) throw new Error(`No household has id ${householdId}`);
    return household;
  }

  /** Returns a client that acts as another phone: `isReachable` and `onRequest` do not affect it. */
  createClient(userId: string): ApiClient {
    const token = this.createToken(userId);
    const adapter = createAdapter((request) => this.handleRequest(request));
    return createApiClient({ baseUrl: IN_MEMORY_BASE_URL, getToken: () => token, adapter });
  }

  handleRequest(request: ServerRequest): ServerResponse {
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  }

  private routeRequest(request: ServerRequest): ServerResponse {
    const route = `${request.method} ${request.path}`;
    if (route === 'GET /health') return { status: 200, body: { status: 'ok' } };
    if (route === 'POST /auth/session') {
      // There is no sign-in page here: the authorization code is the user's id.
      const { account } = this.requireUser(String(request.body.code));
      return {
        status: 200,
        body: { access_token: this.createToken(account.id), token_type: 'Bearer' },
      };
    }

    const user = this.requireUser(this.state.userIdsByToken.get(request.token));
    for (const { pattern, handleRoute } of ROUTES) {
      const parameters = pattern.exec(route)?.slice(1);
      if (parameters)
        return handleRoute({
          ...request,
          state: this.state,
          user,
          parameters,
          now: this.getTimestamp(),
        });
    }
    throw new HttpError(404, 'not_found');
  }

  private requireUser(userId = ''): User {
    const user = this.state.users.get(userId);
    if (!user) throw new HttpError(401, 'unauthorized');
    return user;
  }

  private getTimestamp(): string {
    return toIsoString(this.clock.now());
  }
}
