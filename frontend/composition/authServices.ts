import type { AuthState } from '@/lib/auth';
import type { Adapters } from '@/services/adapters/types';
import {
  ApiError,
  createApiClient,
  sendRequest,
  type ApiClient,
  type ApiSchemas,
} from '@/services/api/client';
import { loadAuthState, saveAuthState } from '@/services/auth/authStorage';
import type { Database } from '@/services/database/database';
import { createAuthStore, type AuthStore } from '@/stores/authStore';

export interface AuthServices {
  store: AuthStore;
  signUp(credentials: ApiSchemas['LoginRequest']): Promise<void>;
  /** Returns a client that sends the token of `userId`. Without that token, its requests throw `invalid_token`. */
  createUserClient(userId: string): ApiClient;
  dispose(): void;
}

export async function createAuthServices(
  adapters: Adapters,
  _database: Database,
): Promise<AuthServices> {
  const store = createAuthStore(await loadAuthState(adapters.secureStorage));
  const client = createApiClient(adapters);

  async function commitState(state: AuthState): Promise<void> {
    await saveAuthState(adapters.secureStorage, state);
    store.setState(state, true);
  }

  return {
    store,
    async signUp(body) {
      const { token, user } = await sendRequest((signal) =>
        client.POST('/auth/signup', { body, signal }),
      );
      await commitState({ status: 'signedIn', user, authToken: token });
    },
    createUserClient(userId) {
      const userClient = createApiClient(adapters);
      userClient.use({
        onRequest({ request }) {
          const state = store.getState();
          if (state.status !== 'signedIn' || state.user.id !== userId)
            throw new ApiError('invalid_token');
          request.headers.set('Authorization', `Bearer ${state.authToken}`);
        },
      });
      return userClient;
    },
    dispose() {},
  };
}
