import { openAuthSessionAsync } from 'expo-web-browser';

import { mockRoute } from './apiRoutes';
import { enterText, pressButton } from './renderApp';

export async function submitCredentials(buttonName, email, password = 'correct-password') {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

/** Silences the log of a failure that the test causes. */
export function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

afterEach(() => console.warn.mockRestore?.());

/** Adds Google to the stand-in API. Its code signs in to the account of `email`. */
export function mockGoogle(phone, email) {
  mockRoute(phone, 'GET /auth/providers', () =>
    Response.json([{ id: 'google', displayName: 'Google' }]),
  );
  mockRoute(phone, 'POST /auth/social', async () => {
    const body = JSON.stringify({ email, password: 'unused-password' });
    const url = `${phone.adapters.apiUrl}/auth/login`;
    const login = await phone.api.fetch(new Request(url, { method: 'POST', body }));
    const { token, user } = await login.json();
    return Response.json({ token, user: { ...user, authProvider: 'social' } });
  });
}

/** Ends the browser's login with the redirect query `query`. The test must mock expo-web-browser. */
export function mockBrowserRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${query}&state=${new URL(url).searchParams.get('state')}`,
  }));
}
