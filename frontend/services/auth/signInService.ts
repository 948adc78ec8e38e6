import { AuthError } from './authError';
import type { AuthStorage } from './authStorage';
import { authorizeInBrowser } from './socialAuthorization';

import type { Credentials } from '@/lib/authForms';
import { addRevocation, applySignIn } from '@/lib/authTransitions';
import type { Adapters } from '@/services/adapters/types';
import { createApiClient, sendRequest, type ApiSchemas } from '@/services/api/client';

/** Each function rejects with an `ApiError`, an `AuthError`, or a secure storage error. */
export interface SignInService {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signInWithProvider(providerId: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the new password and signs in. */
  confirmPasswordReset(confirmation: ApiSchemas['PasswordResetConfirmation']): Promise<void>;
}

export function createSignInService(
  adapters: Pick<Adapters, 'apiUrl' | 'fetch' | 'authRedirectUri'>,
  storage: AuthStorage,
  onTokenDiscarded: () => void,
): SignInService {
  const client = createApiClient(adapters);

  /**
   * Stores the token that `requestToken` returns. Discards it if the state changed meanwhile, as
   * by a sign-out, or if it belongs to another account than the one that is open.
   */
  async function signInWith(
    requestToken: () => Promise<ApiSchemas['AuthResponse']>,
  ): Promise<void> {
    const initialState = storage.getRecord().state;
    const { user, token } = await requestToken();
    const isSameAccount = initialState.status === 'signedOut' || initialState.user.id === user.id;
    await storage.updateRecord((record) =>
      isSameAccount && record.state === initialState
        ? applySignIn(record, user, token)
        : addRevocation(record, { userId: user.id, authToken: token }),
    );
    const { state } = storage.getRecord();
    if (state.status === 'signedIn' && state.authToken === token) return;
    onTokenDiscarded();
    throw new AuthError(isSameAccount ? 'cancelled' : 'different_account');
  }

  return {
    signUp: (body) =>
      signInWith(() => sendRequest((signal) => client.POST('/auth/signup', { body, signal }))),
    signIn: (body) =>
      signInWith(() => sendRequest((signal) => client.POST('/auth/login', { body, signal }))),
    signInWithProvider: (providerId) =>
      signInWith(async () => {
        // An unreachable server must give the inline error, not the browser's error page.
        await sendRequest((signal) => client.GET('/auth/providers', { signal }));
        const body = await authorizeInBrowser(adapters, providerId);
        return sendRequest((signal) => client.POST('/auth/social', { body, signal }));
      }),
    async requestPasswordReset(email) {
      await sendRequest((signal) =>
        client.POST('/auth/password-reset', { body: { email }, signal, parseAs: 'text' }),
      );
    },
    confirmPasswordReset: (body) =>
      signInWith(() =>
        sendRequest((signal) => client.POST('/auth/password-reset/confirm', { body, signal })),
      ),
  };
}
