import { Mutex } from 'async-mutex';
import { differenceBy, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import type { Account, HouseholdSummary } from '@/lib/api/types';
import type { MediaManager } from '@/lib/media/types';
import type { AuthorizationService } from '@/lib/services/authorization-service';
import type { Credentials, CredentialService } from '@/lib/services/credential-service';
import type { PreferencesStore } from '@/lib/session/preferences';
import type { SyncEngine, SyncState } from '@/lib/sync/types';

export interface SessionState {
  /** False until `restoreSession` has read the stored credentials. */
  isRestored: boolean;
  credentials: Credentials | null;
  /** The household that the screens and the widget show. */
  household: HouseholdSummary | null;
  /** Households that left the account and that the user has not been told about. */
  removedHouseholdNames: string[];
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored account without the network. Idempotent; background tasks call it first. */
  restoreSession(): Promise<void>;
  /** Resolves without signing in when the user closes the sign-in page. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  selectHousehold(householdId: string): void;
}

interface SessionDependencies {
  store: StoreApi<SessionState>;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
  media: MediaManager;
  preferences: PreferencesStore;
  credentials: CredentialService;
  authorization: AuthorizationService;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isRestored: false,
    credentials: null,
    household: null,
    removedHouseholdNames: [],
  }));
}

export function findCurrentHousehold(
  account: Account | null,
  selectedHouseholdId: string | null,
): HouseholdSummary | null {
  const households = account?.households ?? [];
  return households.find(({ id }) => id === selectedHouseholdId) ?? households[0] ?? null;
}

export function createSession(dependencies: SessionDependencies): Session {
  const { store, apiClient, syncEngine, media, preferences, authorization } = dependencies;
  const credentialService = dependencies.credentials;
  const restoreMutex = new Mutex();

  function updateCurrentHousehold(): void {
    const household = findCurrentHousehold(
      syncEngine.store.getState().account,
      preferences.getState().selectedHouseholdId,
    );
    if (household !== store.getState().household) store.setState({ household });
  }

  function recordRemovedHouseholds({ account }: SyncState, { account: previous }: SyncState): void {
    if (!account || account.id !== previous?.id) return;
    const removed = differenceBy(previous.households, account.households, ({ id }) => id);
    if (removed.length > 0)
      store.setState({ removedHouseholdNames: removed.map(({ name }) => name) });
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().isRestored) return;
    const [credentials] = await Promise.all([
      credentialService.readCredentials(),
      preferences.persist.rehydrate(),
    ]);
    store.setState({ credentials });
    if (credentials) await syncEngine.openAccount(credentials.userId);
    store.setState({ isRestored: true });
  }

  async function signIn(): Promise<void> {
    // Fails with a retry message, instead of opening a browser on an error page.
    await apiClient.checkHealth();
    const tokenRequest = await authorization.requestAuthorization(
      `${apiClient.baseUrl}/auth/authorize`,
    );
    if (!tokenRequest) return;

    const { access_token: token } = await apiClient.createSession(tokenRequest);
    const credentials = { token, userId: (await apiClient.getAccount(token)).id };
    // An expired session leaves its account open, and its queue must not use another user's token.
    await syncEngine.closeAccount();
    await credentialService.writeCredentials(credentials);
    store.setState({ credentials });
    await syncEngine.openAccount(credentials.userId);
    await syncEngine.syncAll();
  }

  async function signOut(): Promise<void> {
    const { credentials } = store.getState();
    if (!credentials) return;
    await credentialService.deleteCredentials();
    try {
      await syncEngine.eraseAccount();
    } finally {
      store.setState({ credentials: null });
      // Signing out works offline. The deleted token then expires on the server.
      void apiClient.deleteSession(credentials.token).catch(noop);
      await media.eraseMedia(credentials.userId);
    }
  }

  syncEngine.store.subscribe(updateCurrentHousehold);
  syncEngine.store.subscribe(recordRemovedHouseholds);
  preferences.subscribe(updateCurrentHousehold);

  return {
    store,
    restoreSession: () => restoreMutex.runExclusive(restoreSession),
    signIn,
    signOut,
    selectHousehold: (selectedHouseholdId) => void preferences.setState({ selectedHouseholdId }),
  };
}
