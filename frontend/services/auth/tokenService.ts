import type { AuthStorage } from './authStorage';

import {
  applyAccountDeletion,
  applySignIn,
  applyTokenRejection,
  removeRevocation,
} from '@/lib/authTransitions';
import type { Adapters } from '@/services/adapters/types';
import {
  ApiError,
  createApiClient,
  hasErrorCode,
  sendRequest,
  type ApiClient,
  type ApiSchemas,
} from '@/services/api/client';

const BEARER_PREFIX = 'Bearer ';

export interface TokenService {
  /** Returns the token of `userId`, or null unless that user is signed in with a usable token. */
  getAuthToken(userId: string): string | null;
  /** Returns a client that sends the token of `userId`. Without that token, its requests throw `invalid_token`. */
  createUserClient(userId: string): ApiClient;
  /** Renews the token, or records why the server refuses it. An unreachable server changes nothing. */
  refreshToken(): Promise<void>;
  /** Sends the pending revocations. Those that do not reach the server stay pending. */
  revokeTokens(): Promise<void>;
}

export function createTokenService(
  adapters: Pick<Adapters, 'apiUrl' | 'fetch'>,
  storage: AuthStorage,
): TokenService {
  function getAuthToken(userId: string): string | null {
    const { state } = storage.getRecord();
    return state.status === 'signedIn' && state.user.id === userId ? state.authToken : null;
  }

  /** Returns a client that records a 401 before its caller sees the error. */
  function createClient(userId: string, getToken: () => string | null): ApiClient {
    const client = createApiClient(adapters);
    client.use({
      onRequest({ request }) {
        const authToken = getToken();
        if (!authToken) throw new ApiError('invalid_token');
        request.headers.set('Authorization', BEARER_PREFIX + authToken);
      },
      async onResponse({ request, response }) {
        if (response.status !== 401) return;
        const body = await response.text();
        const { code } = JSON.parse(body) as ApiSchemas['ErrorResponse'];
        const sentToken = request.headers.get('Authorization')?.slice(BEARER_PREFIX.length) ?? '';
        await storage.updateRecord((record) =>
          code === 'account_deleted'
            ? applyAccountDeletion(record, userId)
            : applyTokenRejection(record, sentToken),
        );
        throw new ApiError(code);
      },
    });
    return client;
  }

  async function refreshToken(): Promise<void> {
    const { state } = storage.getRecord();
    if (state.status === 'signedOut') return;
    const client = createClient(state.user.id, () => state.authToken);
    try {
      const { user, token } = await sendRequest((signal) =>
        client.POST('/auth/refresh', { signal }),
      );
      await storage.updateRecord((record) =>
        record.state === state ? applySignIn(record, user, token) : record,
      );
    } catch (error) {
      if (!hasErrorCode(error, 'unreachable', 'invalid_token', 'account_deleted')) throw error;
    }
  }

  async function revokeToken(userId: string, authToken: string): Promise<void> {
    const client = createClient(userId, () => authToken);
    try {
      await sendRequest((signal) => client.POST('/auth/logout', { signal }));
    } catch (error) {
      if (hasErrorCode(error, 'unreachable')) return;
      if (!hasErrorCode(error, 'invalid_token', 'account_deleted')) throw error;
    }
    await storage.updateRecord((record) => removeRevocation(record, authToken));
  }

  return {
    getAuthToken,
    createUserClient: (userId) => createClient(userId, () => getAuthToken(userId)),
    refreshToken,
    async revokeTokens() {
      for (const { userId, authToken } of storage.getRecord().pendingRevocations) {
        await revokeToken(userId, authToken);
      }
    },
  };
}
