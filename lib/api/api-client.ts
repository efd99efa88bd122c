import type { AxiosInstance, AxiosResponse } from 'axios';

import { COLLECTION_PATHS, type RecordOf, type WritableCollection } from '@/lib/api/collections';
import {
  buildAuthorizationHeaders,
  createHttpClient,
  type HttpClientOptions,
} from '@/lib/api/http-client';
import type {
  Account,
  AccountUpdate,
  ArticleNote,
  Household,
  HouseholdSummary,
  Invite,
  Member,
  Schemas,
  SyncPage,
} from '@/lib/api/types';

/** One method per API operation. Every failure rejects with an `ApiError`. */
export interface ApiClient {
  baseUrl: string;
  /** The authenticated transport, for service adapters that own their routes. */
  http: AxiosInstance;
  /** Returns the headers for requests that native modules send, such as image downloads. */
  getAuthorizationHeaders(): Record<string, string>;

  checkHealth(): Promise<void>;
  createSession(tokenRequest: Record<string, string>): Promise<{ access_token: string }>;
  deleteSession(token: string): Promise<void>;

  /** `token` defaults to the current session's. */
  getAccount(token?: string): Promise<Account>;
  updateAccount(changes: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<void>;
  requestVerificationMail(): Promise<void>;
  listArticleNotes(): Promise<ArticleNote[]>;
  saveArticleNote(
    articleId: string,
    note: Pick<ArticleNote, 'text' | 'updatedAt'>,
  ): Promise<ArticleNote>;

  createHousehold(household: Schemas['HouseholdCreate']): Promise<HouseholdSummary>;
  joinHousehold(code: string): Promise<HouseholdSummary>;
  updateHousehold(householdId: string, changes: Schemas['HouseholdUpdate']): Promise<Household>;
  deleteHousehold(householdId: string): Promise<void>;
  createInvite(householdId: string, invite: Schemas['InviteCreate']): Promise<Invite>;
  revokeInvite(householdId: string, inviteId: string): Promise<void>;
  updateMember(
    householdId: string,
    userId: string,
    changes: Schemas['MemberUpdate'],
  ): Promise<Member>;
  removeMember(householdId: string, userId: string): Promise<void>;

  getSyncPage(householdId: string, cursor: string | null): Promise<SyncPage>;
  createRecord<Name extends WritableCollection>(
    householdId: string,
    collection: Name,
    body: object,
  ): Promise<RecordOf<Name>>;
  updateRecord<Name extends WritableCollection>(
    householdId: string,
    collection: Name,
    recordId: string,
    body: object,
  ): Promise<RecordOf<Name>>;
  deleteRecord(
    householdId: string,
    collection: WritableCollection,
    recordId: string,
  ): Promise<void>;
}

async function readBody<Body>(request: Promise<AxiosResponse<Body>>): Promise<Body> {
  return (await request).data;
}

function buildCollectionPath(householdId: string, collection: WritableCollection): string {
  return `/households/${householdId}/${COLLECTION_PATHS[collection]}`;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    baseUrl: options.baseUrl,
    http,
    getAuthorizationHeaders: () => buildAuthorizationHeaders(options.getToken()),

    checkHealth: () => readBody(http.get('/health')),
    createSession: (tokenRequest) =>
      readBody(
        http.post('/auth/session', tokenRequest, {
          headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        }),
      ),
    deleteSession: (token) =>
      readBody(http.delete('/auth/session', { headers: buildAuthorizationHeaders(token) })),

    getAccount: (token) =>
      readBody(http.get('/me', { headers: buildAuthorizationHeaders(token ?? null) })),
    updateAccount: (changes) => readBody(http.patch('/me', changes)),
    deleteAccount: () => readBody(http.delete('/me')),
    requestVerificationMail: () => readBody(http.post('/me/verification-mail')),
    listArticleNotes: () => readBody(http.get('/me/article-notes')),
    saveArticleNote: (articleId, note) =>
      readBody(http.put(`/me/article-notes/${articleId}`, note)),

    createHousehold: (household) => readBody(http.post('/households', household)),
    joinHousehold: (code) => readBody(http.post('/households/join', { code })),
    updateHousehold: (householdId, changes) =>
      readBody(http.patch(`/households/${householdId}`, changes)),
    deleteHousehold: (householdId) => readBody(http.delete(`/households/${householdId}`)),
    createInvite: (householdId, invite) =>
      readBody(http.post(`/households/${householdId}/invites`, invite)),
    revokeInvite: (householdId, inviteId) =>
      readBody(http.delete(`/households/${householdId}/invites/${inviteId}`)),
    updateMember: (householdId, userId, changes) =>
      readBody(http.patch(`/households/${householdId}/members/${userId}`, changes)),
    removeMember: (householdId, userId) =>
      readBody(http.delete(`/households/${householdId}/members/${userId}`)),

    getSyncPage: (householdId, cursor) =>
      readBody(http.get(`/households/${householdId}/sync`, { params: { since: cursor } })),
    createRecord: (householdId, collection, body) =>
      readBody(http.post(buildCollectionPath(householdId, collection), body)),
    updateRecord: (householdId, collection, recordId, body) =>
      readBody(http.patch(`${buildCollectionPath(householdId, collection)}/${recordId}`, body)),
    deleteRecord: (householdId, collection, recordId) =>
      readBody(http.delete(`${buildCollectionPath(householdId, collection)}/${recordId}`)),
  };
}
