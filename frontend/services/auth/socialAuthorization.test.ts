import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { authorizeInBrowser } from './socialAuthorization';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const ADAPTERS = { apiUrl: 'https://api.example.com', authRedirectUri: 'pouncer://auth/callback' };

let linkListener;

const getAuthorizeQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

function buildRedirectUrl(parameters) {
  const query = new URLSearchParams({ state: getAuthorizeQuery().get('state'), ...parameters });
  return `${ADAPTERS.authRedirectUri}?${query}`;
}

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: buildRedirectUrl(parameters),
  }));
}

async function authorize() {
  const result = authorizeInBrowser(ADAPTERS, 'google').catch((error) => ({ error: error.code }));
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  Linking.addEventListener.mockImplementation((_eventName, listener) => {
    linkListener = listener;
    return { remove: () => (linkListener = undefined) };
  });
});

afterEach(() => jest.useRealTimers());

it('sends the S256 challenge of the verifier that it returns', async () => {
  mockRedirect({ code: 'one-time-code' });

  const { codeVerifier } = await authorize();

  expect(codeVerifier).toMatch(/^[\w-]{43}$/);
  expect(getAuthorizeQuery().get('codeChallenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('passes the redirect URI to the browser, as Android requires', async () => {
  mockRedirect({ code: 'one-time-code' });

  await authorize();

  expect(openAuthSessionAsync.mock.lastCall[1]).toBe(ADAPTERS.authRedirectUri);
});

it('accepts a link that arrives after Android reported a dismissal', async () => {
  openAuthSessionAsync.mockImplementation(async () => {
    setTimeout(() => linkListener({ url: buildRedirectUrl({ code: 'late-code' }) }), 300);
    return { type: 'dismiss' };
  });

  expect(await authorize()).toMatchObject({ code: 'late-code' });
});

it.each(['cancel', 'dismiss'])('reports the browser result %s as cancelled', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await authorize()).toEqual({ error: 'cancelled' });
});

it.each([
  [{ error: 'access_denied' }, 'cancelled'],
  [{ error: 'provider_error' }, 'provider_error'],
  [{ code: 'one-time-code', state: 'another-state' }, 'provider_error'],
])('rejects the redirect %j with %s', async (parameters, expectedCode) => {
  mockRedirect(parameters);

  expect(await authorize()).toEqual({ error: expectedCode });
});
