// Node's FormData and Request accept bodies that fail on a phone. This file runs the phone's own
// classes and expo/fetch, and replaces only the native request and the native file.
import { ExpoFetchModule } from 'expo/src/winter/fetch/ExpoFetchModule';
import { fetch as expoFetch } from 'expo/src/winter/fetch/fetch';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { createPhotoApi } from './photoApi';

import { nativeFiles } from '@/services/adapters/native/files';
import { createApiClient } from '@/services/api/client';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

const PHOTO = { id: 'photo-id', petId: 'pet-id', takenAt: Date.UTC(2026, 2, 4) };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x0d, 0x0a, 0x80, 0xff, 0xd9]);
const nodeGlobals = { FormData, Request, Headers };

let nativeRequest;
let disposal;
let api;

beforeEach(async () => {
  globalThis.FormData = installFormDataPatch(NativeFormData);
  const polyfill = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, { Request: polyfill.Request, Headers: polyfill.Headers });

  nativeRequest = { start: jest.fn(), cancel: jest.fn() };
  ExpoFetchModule.NativeRequest = function NativeRequest() {
    return nativeRequest;
  };
  Object.assign(ExpoFetchModule.NativeResponse.prototype, {
    status: 200,
    _rawHeaders: [],
    addListener() {},
    text: async () => JSON.stringify({ remoteUrl: 'https://example.com/photos/photo-id' }),
    arrayBuffer: async () => JPEG_BYTES.buffer,
  });

  disposal = new AbortController();
  const client = createApiClient({ apiUrl: 'http://127.0.0.1', fetch: expoFetch });
  api = createPhotoApi(client, disposal.signal);
  await nativeFiles.writeBytes('photos/photo-id.jpg', JPEG_BYTES);
});

afterEach(() => Object.assign(globalThis, nodeGlobals));

async function uploadPhoto(photo = PHOTO) {
  return api.uploadPhoto(photo, await nativeFiles.getUploadBody('photos/photo-id.jpg'));
}

/** Parses the bytes that reached the native request, with Node's multipart parser. */
function parseSentForm() {
  const [, { headers }, body] = nativeRequest.start.mock.calls[0];
  Object.assign(globalThis, nodeGlobals);
  return new Response(body, { headers }).formData();
}

it('sends the file as a named part with unchanged bytes', async () => {
  await uploadPhoto();

  const file = (await parseSentForm()).get('file');
  expect(file.name).toBe('photo-id.jpg');
  expect([...new Uint8Array(await file.arrayBuffer())]).toEqual([...JPEG_BYTES]);
});

it('sends the id, the pet and the time', async () => {
  await uploadPhoto();

  expect(Object.fromEntries(await parseSentForm())).toMatchObject({
    id: 'photo-id',
    petId: 'pet-id',
    takenAt: '2026-03-04T00:00:00.000Z',
  });
});

it('omits a null petId', async () => {
  await uploadPhoto({ ...PHOTO, petId: null });

  expect((await parseSentForm()).has('petId')).toBe(false);
});

it('returns the remote URL', async () => {
  expect(await uploadPhoto()).toBe('https://example.com/photos/photo-id');
});

it('returns the bytes of a download', async () => {
  expect([...(await api.downloadPhoto('photo-id', 'original'))]).toEqual([...JPEG_BYTES]);
});

it('rejects a download that is shorter than its Content-Length', async () => {
  ExpoFetchModule.NativeResponse.prototype._rawHeaders = [
    ['Content-Length', String(JPEG_BYTES.length + 1)],
  ];

  const download = api.downloadPhoto('photo-id', 'original');

  await expect(download).rejects.toMatchObject({ code: 'unreachable' });
});

it('rejects a download whose body arrives after an abort', async () => {
  ExpoFetchModule.NativeResponse.prototype.arrayBuffer = async () => {
    disposal.abort();
    return JPEG_BYTES.slice(0, 2).buffer;
  };

  const download = api.downloadPhoto('photo-id', 'original');

  await expect(download).rejects.toMatchObject({ code: 'unreachable' });
});

it('cancels the native request on disposal', async () => {
  nativeRequest.start.mockImplementation(async () => disposal.abort());

  await Promise.allSettled([uploadPhoto()]);

  expect(nativeRequest.cancel).toHaveBeenCalled();
});
