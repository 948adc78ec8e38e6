import { loadAuthRecord } from '@/services/auth/authStorage';

// A route is a method and a path, such as 'POST /auth/login'.

/** Answers `route` with `handler(request, forward)`, where `forward()` asks the stand-in API. */
export function mockRoute(phone, route, handler) {
  const previousFetch = phone.api.fetch;
  const mock = jest.fn(handler);
  phone.api.fetch = (request) => {
    const forward = () => previousFetch(request);
    const isMatch = `${request.method} ${new URL(request.url).pathname}` === route;
    return isMatch ? Promise.resolve(mock(request, forward)) : forward();
  };
  return mock;
}

export function spyOnRoute(phone, route) {
  return mockRoute(phone, route, (_request, forward) => forward());
}

export function failRoute(phone, route, status, code, headers = {}) {
  const body = JSON.stringify({ code, detail: 'test failure' });
  return mockRoute(phone, route, () => new Response(body, { status, headers }));
}

/** Lets the API handle `route`, and loses the response. */
export function dropResponse(phone, route) {
  return mockRoute(phone, route, async (_request, forward) => {
    await forward();
    throw new TypeError('Network request failed');
  });
}

/** Lets the API handle `route`, and holds its responses until the returned function is called. */
export function holdResponse(phone, route) {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  mockRoute(phone, route, async (_request, forward) => {
    const response = await forward();
    await release;
    return response;
  });
  return releaseResponse;
}

export function readAuthRecord(phone) {
  return loadAuthRecord(phone.adapters.secureStorage);
}

async function sendWithStoredToken(phone, method, path) {
  const { state } = await readAuthRecord(phone);
  const headers = { Authorization: `Bearer ${state.authToken}` };
  await phone.api.fetch(new Request(phone.adapters.apiUrl + path, { method, headers }));
}

export const revokeTokenOnServer = (phone) => sendWithStoredToken(phone, 'POST', '/auth/logout');
export const deleteAccountOnServer = (phone) => sendWithStoredToken(phone, 'DELETE', '/account');
