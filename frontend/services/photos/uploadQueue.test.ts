import { setAppState } from '@dev/testing/appState';
import {
  createPhotoHarness,
  FEED_ROUTE,
  MINUTE_MS,
  refuseRequest,
  UPLOAD_ROUTE,
} from '@dev/testing/photoHarness';

let harness;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createPhotoHarness();
  server = harness.server;
});

afterEach(() => harness.photos.dispose());

const countUploads = () => server.countRequests(UPLOAD_ROUTE);

function waitForAbort({ signal }) {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

describe('upload', () => {
  it('sends the file with its id, pet and time', async () => {
    const photo = await harness.takePhoto('pixels');

    expect(server.getPhoto(photo.id)).toMatchObject({
      content: 'pixels',
      petId: harness.pets[0].id,
      takenAt: new Date(photo.takenAt).toISOString(),
    });
  });

  it('stays pending until the response arrives', async () => {
    server.hold(UPLOAD_ROUTE, { isProcessed: true });

    const { id } = await harness.takePhoto();

    expect(await harness.getUploadState(id)).toBe('pending');
  });

  it('stores the remote URL after a 200', async () => {
    const { id } = await harness.takePhoto();

    expect(await harness.getPhoto(id)).toMatchObject({
      uploadState: 'uploaded',
      remoteUrl: `http://127.0.0.1/photos/${id}`,
    });
  });

  it('allows 4 MB at 128 kbit/s', async () => {
    let uploadSignal;
    server.intercept(UPLOAD_ROUTE, (request) => {
      uploadSignal = request.signal;
      return waitForAbort(request);
    });
    await harness.takePhoto();

    await harness.advanceTime((4 * 1024 * 1024 * 8) / 128);

    expect(uploadSignal.aborted).toBe(false);
  });

  it('uploads although the feed fails', async () => {
    await harness.setOnline(false);
    const { id } = await harness.takePhoto();
    server.intercept(FEED_ROUTE, refuseRequest);

    await harness.setOnline(true);

    expect(await harness.getUploadState(id)).toBe('uploaded');
  });

  it('uploads a later photo while an earlier one is refused', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, refuseRequest);
    await harness.takePhoto();
    restoreRoute();

    const { id } = await harness.takePhoto();

    expect(server.getPhotoIds()).toEqual([id]);
  });

  it('fails a photo whose file is missing, and uploads the next one', async () => {
    await harness.setOnline(false);
    const missingPhoto = await harness.takePhoto();
    const intactPhoto = await harness.takePhoto();
    await harness.files.deleteFile(missingPhoto.localPath);

    await harness.setOnline(true);

    expect(await harness.getUploadState(missingPhoto.id)).toBe('failed');
    expect(await harness.getUploadState(intactPhoto.id)).toBe('uploaded');
  });
});

describe('retries', () => {
  it('retries after 1, 5 and 30 minutes, and no more', async () => {
    const startedAt = Date.now();
    const attemptMinutes = [];
    server.intercept(UPLOAD_ROUTE, () => {
      attemptMinutes.push((Date.now() - startedAt) / MINUTE_MS);
      return refuseRequest();
    });
    await harness.takePhoto();

    await harness.advanceTime(120 * MINUTE_MS);

    expect(attemptMinutes).toEqual([0, 1, 6, 36]);
  });

  it.each([
    [503, 'service_unavailable'],
    [413, 'quota_exceeded'],
    [415, 'unsupported_image'],
  ])('stays pending until the last retry gets a %i', async (status, code) => {
    server.intercept(UPLOAD_ROUTE, () => Response.json({ code }, { status }));
    const { id } = await harness.takePhoto();

    await harness.advanceTime(36 * MINUTE_MS - 1);
    expect(await harness.getUploadState(id)).toBe('pending');

    await harness.advanceTime(1);
    expect(await harness.getUploadState(id)).toBe('failed');
  });

  it('retries a minute after a timeout', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, waitForAbort);
    const { id } = await harness.takePhoto();
    restoreRoute();

    await harness.advanceTime(6 * MINUTE_MS);

    expect(await harness.getUploadState(id)).toBe('uploaded');
  });

  it('makes no duplicate when the response was lost', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, async (_request, forward) => {
      await forward();
      throw new TypeError('Connection reset');
    });
    const { id } = await harness.takePhoto();
    restoreRoute();

    await harness.advanceTime(MINUTE_MS);

    expect(await harness.getUploadState(id)).toBe('uploaded');
    expect(server.getPhotoIds()).toEqual([id]);
  });

  it('uploads a failed photo on retryUploads', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, refuseRequest);
    const { id } = await harness.takePhoto();
    await harness.advanceTime(36 * MINUTE_MS);
    restoreRoute();

    await harness.photos.retryUploads();
    await harness.advanceTime();

    expect(await harness.getUploadState(id)).toBe('uploaded');
  });

  it.each([
    ['passed the deadline in the background', 2 * MINUTE_MS],
    ['was set back by a day', -24 * 60 * MINUTE_MS],
  ])('retries in the foreground when the clock %s', async (_description, offsetMs) => {
    server.intercept(UPLOAD_ROUTE, refuseRequest);
    await harness.takePhoto();

    jest.setSystemTime(Date.now() + offsetMs);
    setAppState('active');
    await harness.advanceTime();

    expect(countUploads()).toBe(2);
  });
});

describe('waiting', () => {
  it('stays pending offline for longer than all retries', async () => {
    await harness.setOnline(false);
    const { id } = await harness.takePhoto();

    await harness.advanceTime(120 * MINUTE_MS);

    expect(await harness.getUploadState(id)).toBe('pending');
  });

  it('uses up no retry when the network drops during the upload', async () => {
    server.intercept(UPLOAD_ROUTE, () => {
      harness.device.setState({ isOnline: false });
      throw new TypeError('Network is down');
    });

    await harness.takePhoto();

    expect(await harness.photos.getUploadCounts()).toMatchObject({
      pendingCount: 1,
      retryingCount: 0,
    });
  });

  it('uses up no retry while the token is invalid', async () => {
    server.intercept(UPLOAD_ROUTE, () => Response.json({ code: 'invalid_token' }, { status: 401 }));
    await harness.takePhoto();

    await harness.advanceTime(120 * MINUTE_MS);

    expect(await harness.photos.getUploadCounts()).toMatchObject({
      pendingCount: 1,
      retryingCount: 0,
    });
  });

  it('resumes after a new sign-in', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, () =>
      Response.json({ code: 'invalid_token' }, { status: 401 }),
    );
    const { id } = await harness.takePhoto();
    restoreRoute();

    await harness.auth.signIn({ email: 'owner@example.com', password: 'correct-password' });
    await harness.advanceTime();

    expect(await harness.getUploadState(id)).toBe('uploaded');
  });

  it('never uploads with the token of another account', async () => {
    await harness.setOnline(false);
    await harness.takePhoto();
    await harness.auth.signOut();
    harness.device.setState({ isOnline: true });
    await harness.auth.signIn({ email: 'other@example.com', password: 'correct-password' });

    await harness.restart();
    await harness.advanceTime(120 * MINUTE_MS);

    expect(countUploads()).toBe(0);
  });
});

describe('restart', () => {
  it.each([false, true])('recovers from a kill during upload (stored: %s)', async (isProcessed) => {
    server.hold(UPLOAD_ROUTE, { isProcessed });
    const { id } = await harness.takePhoto();
    server.intercept(UPLOAD_ROUTE, (_request, forward) => forward());

    await harness.restart();

    expect(await harness.getUploadState(id)).toBe('uploaded');
    expect(server.getPhotoIds()).toEqual([id]);
  });

  it('keeps the retry deadline', async () => {
    server.intercept(UPLOAD_ROUTE, refuseRequest);
    await harness.takePhoto();
    await harness.advanceTime(MINUTE_MS);

    await harness.restart();
    await harness.advanceTime(5 * MINUTE_MS - 1);
    expect(countUploads()).toBe(2);

    await harness.advanceTime(1);
    expect(countUploads()).toBe(3);
  });
});
