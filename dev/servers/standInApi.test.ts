import createClient from 'openapi-fetch';

import { WRONG_LOGIN } from '../testLogins';

import { createStandInApi } from './standInApi';

const LOGIN = { email: 'ana@example.com', password: 'any password' };
const PHOTO_ID = '00000000-0000-4000-8000-000000000001';

function connectClient(api = createStandInApi(), headers = {}) {
  return createClient({ baseUrl: 'http://api.test', fetch: api.fetch, headers });
}

async function signIn(api = createStandInApi(), body = LOGIN) {
  const { data } = await connectClient(api).POST('/auth/login', { body });
  const headers = { Authorization: `Bearer ${data.token}` };
  return { api, headers, user: data.user, client: connectClient(api, headers) };
}

function uploadPhoto(client) {
  const body = new FormData();
  body.append('id', PHOTO_ID);
  body.append('takenAt', '2026-01-01T00:00:00Z');
  body.append('file', new Blob(['image bytes']));
  return client.POST('/photos', { body });
}

afterEach(() => {
  jest.useRealTimers();
});

it('rejects the fixed wrong pair', async () => {
  const { error } = await connectClient().POST('/auth/login', { body: WRONG_LOGIN });

  expect(error.code).toBe('invalid_credentials');
});

it('gives an email the same user id after a restart, whatever its case', async () => {
  const before = await signIn();
  const after = await signIn(createStandInApi(), { ...LOGIN, email: ' Ana@Example.com' });

  expect(after.user.id).toBe(before.user.id);
});

it('gives two emails different user ids', async () => {
  const first = await signIn();
  const second = await signIn(first.api, { ...LOGIN, email: 'anb@example.com' });

  expect(second.user.id).not.toBe(first.user.id);
});

it('accepts a token after a restart', async () => {
  const { headers, user } = await signIn();

  const { data } = await connectClient(createStandInApi(), headers).GET('/account');

  expect(data.id).toBe(user.id);
});

it('rejects a token after logout', async () => {
  const { client } = await signIn();
  await client.POST('/auth/logout');

  expect((await client.GET('/account')).error.code).toBe('invalid_token');
});

it('reports account_deleted for the token of a deleted account', async () => {
  const { client } = await signIn();
  await client.DELETE('/account');

  expect((await client.GET('/account')).error.code).toBe('account_deleted');
});

it('serves an uploaded photo at its remoteUrl', async () => {
  const { api, client, headers } = await signIn();
  const { data } = await uploadPhoto(client);

  const response = await api.fetch(data.remoteUrl, { headers });

  expect(await response.text()).toBe('image bytes');
});

it('deletes a photo', async () => {
  const { api, client } = await signIn();
  await uploadPhoto(client);

  await client.DELETE('/photos/{id}', { params: { path: { id: PHOTO_ID } } });

  expect(api.getPhotoIds()).toEqual([]);
});

it('deletes the photos of a deleted account', async () => {
  const { api, client } = await signIn();
  await uploadPhoto(client);

  await client.DELETE('/account');

  expect(api.getPhotoIds()).toEqual([]);
});

it('answers with the status that PUT /dev/fault sets', async () => {
  const { api, client } = await signIn();
  await api.fetch('http://api.test/dev/fault', { method: 'PUT', body: '{"status":503}' });

  expect((await client.GET('/account')).response.status).toBe(503);
});

it('rejects a delayed request when its signal aborts', async () => {
  const { api, client } = await signIn();
  jest.useFakeTimers();
  api.setFault({ delayMs: 60_000 });
  const controller = new AbortController();

  const request = client.GET('/account', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
});
