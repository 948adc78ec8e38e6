import { getUser, type SocialProvider } from '@/lib/auth';
import { applySignOut, completeErasure, scheduleErasure } from '@/lib/authTransitions';
import type { Adapters } from '@/services/adapters/types';
import { createApiClient } from '@/services/api/client';
import { deleteAccount, eraseUserData } from '@/services/auth/accountDeletion';
import { createAuthStorage, loadAuthRecord } from '@/services/auth/authStorage';
import { createSignInService, type SignInService } from '@/services/auth/signInService';
import { fetchProviders, loadCachedProviders } from '@/services/auth/socialProviders';
import { createTokenService, type TokenService } from '@/services/auth/tokenService';
import type { Database } from '@/services/database/database';
import { runInBackground } from '@/services/logger';
import { createAuthStore, type AuthStore } from '@/stores/authStore';

export interface AuthServices extends SignInService, Omit<TokenService, 'revokeTokens'> {
  store: AuthStore;
  fetchProviders(): Promise<SocialProvider[]>;
  loadCachedProviders(): Promise<SocialProvider[] | null>;
  /** Keeps the user's records, and does not wait for the server. */
  signOut(): Promise<void>;
  deleteAccount(userId: string): Promise<void>;
  /** Signs out and schedules the erasure of the user's local data, with no request. */
  removeLocalData(userId: string): Promise<void>;
  /** Runs the scheduled erasures. Call it when a user's services can no longer write. */
  eraseDeletedUsers(): Promise<void>;
  /** Returns true if the last sign-out since the launch was an account deletion. */
  wasLastUserDeleted(): boolean;
  dispose(): void;
}

export async function createAuthServices(
  adapters: Adapters,
  database: Database,
): Promise<AuthServices> {
  const initialRecord = await loadAuthRecord(adapters.secureStorage);
  const store = createAuthStore(initialRecord.state);
  let lastUserId = '';
  const storage = createAuthStorage(adapters.secureStorage, initialRecord, (state) => {
    lastUserId = getUser(store.getState())?.id ?? lastUserId;
    store.setState(state, true);
  });
  const { revokeTokens, ...tokens } = createTokenService(adapters, storage);

  async function eraseDeletedUsers(): Promise<void> {
    for (const userId of storage.getRecord().deletedUserIds) {
      await eraseUserData(database, adapters.files, userId);
    }
  }

  // An erasure is complete only when a later launch has repeated it. That covers a kill, a
  // failure, and a file write that was in flight during the first run.
  async function completeErasures(): Promise<void> {
    for (const userId of initialRecord.deletedUserIds) {
      await eraseUserData(database, adapters.files, userId);
      await storage.updateRecord((record) => completeErasure(record, userId));
    }
  }

  function startRevocations(): void {
    if (storage.getRecord().pendingRevocations.length === 0) return;
    // A revocation's response can confirm a deletion that was requested before the sign-out.
    runInBackground('Revoking tokens', revokeTokens().then(eraseDeletedUsers));
  }

  runInBackground('Completing erasures', completeErasures());
  const unsubscribeFromNetwork = adapters.network.subscribe((isOnline) => {
    if (isOnline) startRevocations();
  });

  return {
    ...tokens,
    ...createSignInService(adapters, storage, startRevocations),
    store,
    fetchProviders: () => fetchProviders(createApiClient(adapters)),
    loadCachedProviders,
    async signOut() {
      await storage.updateRecord(applySignOut);
      startRevocations();
    },
    deleteAccount: (userId) => deleteAccount(storage, tokens.createUserClient(userId), userId),
    removeLocalData: (userId) => storage.updateRecord((record) => scheduleErasure(record, userId)),
    eraseDeletedUsers,
    wasLastUserDeleted: () => storage.getRecord().deletedUserIds.includes(lastUserId),
    dispose: unsubscribeFromNetwork,
  };
}
