import { createPhotoHarness, refuseRequest } from '@dev/testing/photoHarness';

import { getGalleryDirectory } from '@/services/storagePaths';

let harness;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createPhotoHarness();
  server = harness.server;
});

afterEach(() => harness.photos.dispose());

const loadFile = (...parameters) => harness.photos.loadPhotoFile(...parameters);

async function syncRemotePhoto() {
  const id = server.addPhoto({ content: 'pixels' });
  await harness.sync();
  return id;
}

it('downloads a thumbnail without the original', async () => {
  const id = await syncRemotePhoto();

  const { path } = await loadFile(id, 'thumbnail');

  expect(await harness.readText(path)).toBe('thumbnail of pixels');
  expect(await harness.getPhoto(id)).toMatchObject({ localPath: null });
});

it('records the local path of a downloaded original', async () => {
  const id = await syncRemotePhoto();

  await loadFile(id, 'original');

  expect(await harness.readText((await harness.getPhoto(id)).localPath)).toBe('pixels');
});

it.each(['thumbnail', 'original'])('downloads the %s once', async (variant) => {
  const id = await syncRemotePhoto();
  await loadFile(id, variant);
  await harness.setOnline(false);

  expect(await loadFile(id, variant)).toMatchObject({ status: 'stored' });
});

it('uses a stored original as the thumbnail', async () => {
  const { id, localPath } = await harness.takePhoto();

  expect(await loadFile(id, 'thumbnail')).toEqual({ status: 'stored', path: localPath });
});

it('downloads a missing local file again', async () => {
  const { id, localPath } = await harness.takePhoto('pixels');
  await harness.files.deleteFile(localPath);

  await loadFile(id, 'original');

  expect(await harness.readText(localPath)).toBe('pixels');
});

it('keeps every file in the gallery directory of the user', async () => {
  const id = await syncRemotePhoto();
  await loadFile(id, 'thumbnail');
  await loadFile(id, 'original');
  await harness.takePhoto();

  await harness.files.deleteDirectory(getGalleryDirectory(harness.userId));

  expect(harness.files.contents.size).toBe(0);
});

it('reports a server failure as unreachable', async () => {
  const id = await syncRemotePhoto();
  server.intercept(`GET /photos/${id}`, refuseRequest);

  expect(await loadFile(id, 'original')).toEqual({ status: 'unreachable' });
});

it('reports a 404 as lost', async () => {
  const id = await syncRemotePhoto();
  server.deletePhoto(id);

  expect(await loadFile(id, 'original')).toEqual({ status: 'lost' });
});

it('sends no request for an aborted signal', async () => {
  const id = await syncRemotePhoto();

  await loadFile(id, 'thumbnail', AbortSignal.abort());

  expect(server.countRequests(`GET /photos/${id}/thumbnail`)).toBe(0);
});

it('leaves no partial file on a full disk', async () => {
  const id = await syncRemotePhoto();
  jest.spyOn(harness.files, 'writeBytes').mockImplementation(async (path, bytes) => {
    harness.files.contents.set(path, bytes.slice(0, 1));
    throw new Error('No space left on device');
  });

  await expect(loadFile(id, 'thumbnail')).rejects.toThrow('No space left');

  expect(harness.files.contents.size).toBe(0);
});

it.each([
  ['the deletion of the photo', (id) => harness.deletePhoto(id)],
  ['dispose', () => harness.photos.dispose()],
  ['sign-out', () => harness.auth.signOut()],
])('leaves no file when a download ends after %s', async (_description, interrupt) => {
  const id = await syncRemotePhoto();
  const release = server.hold(`GET /photos/${id}`, { isProcessed: true });
  const download = Promise.allSettled([loadFile(id, 'original')]);
  await harness.advanceTime();

  await interrupt(id);
  release();
  await download;

  expect(harness.files.contents.size).toBe(0);
});
