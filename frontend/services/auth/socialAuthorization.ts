import { fromByteArray } from 'base64-js';
import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import { AuthError } from './authError';

import type { Adapters } from '@/services/adapters/types';
import type { ApiSchemas } from '@/services/api/client';

const CODE_VERIFIER_BYTE_COUNT = 32;
const LATE_REDIRECT_TIMEOUT_MS = 1000;

/** Runs the provider's login in the system browser with PKCE, and returns the grant to redeem. */
export async function authorizeInBrowser(
  { apiUrl, authRedirectUri }: Pick<Adapters, 'apiUrl' | 'authRedirectUri'>,
  providerId: string,
): Promise<ApiSchemas['SocialSignInRequest']> {
  const codeVerifier = toBase64Url(
    fromByteArray(getRandomValues(new Uint8Array(CODE_VERIFIER_BYTE_COUNT))),
  );
  const state = randomUUID();
  const query = new URLSearchParams({
    redirectUri: authRedirectUri,
    codeChallenge: await createCodeChallenge(codeVerifier),
    state,
  });
  const redirectUrl = await waitForRedirect(
    `${apiUrl}/auth/social/${encodeURIComponent(providerId)}/authorize?${query}`,
    authRedirectUri,
  );
  if (!redirectUrl) throw new AuthError('cancelled');

  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get('error') === 'access_denied') throw new AuthError('cancelled');
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== state) throw new AuthError('provider_error');
  return { code, codeVerifier };
}

/** Returns the URL that the browser was redirected to, or null if the user closed the browser. */
async function waitForRedirect(url: string, redirectUri: string): Promise<string | null> {
  let linkedUrl: string | null = null;
  const subscription = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(redirectUri)) linkedUrl = event.url;
  });
  try {
    const result = await openAuthSessionAsync(url, redirectUri);
    if (result.type === 'success') return result.url;
    // Android reports `dismiss` when the app becomes active, which can precede the redirect's link.
    if (result.type === WebBrowserResultType.DISMISS && !linkedUrl) {
      await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    }
    return linkedUrl;
  } finally {
    subscription.remove();
  }
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  return toBase64Url(
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    }),
  );
}

function toBase64Url(base64: string): string {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
