import {
  createPhotoHarness,
  FEED_ROUTE,
  MINUTE_MS,
  refuseRequest,
  UPLOAD_ROUTE,
} from '@dev/testing/photoHarness';
import { createPhotoServer } from '@dev/testing/photoServer';

import { restorePhotoPetLinks } from '@/services/database/photoRepository';

let harness;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createPhotoHarness({ server: createPhotoServer({ feedPageSize: 2 }) });
  server = harness.server;
});

afterEach(() => harness.photos.dispose());

describe('feed', () => {
  it('adds a photo without downloading it', async () => {
    const id = server.addPhoto({ takenAt: '2026-03-04T12:00:00.250000Z' });

    await harness.sync();

    expect(await harness.getPhoto(id)).toMatchObject({
      uploadState: 'uploaded',
      localPath: null,
      takenAt: Date.UTC(2026, 2, 4, 12, 0, 0, 250),
    });
    expect(harness.files.contents.size).toBe(0);
  });

  it('reads every page', async () => {
    const ids = Array.from({ length: 5 }, () => server.addPhoto());

    await harness.sync();

    expect(new Set(await harness.listPhotoIds())).toEqual(new Set(ids));
  });

  it('reads again for a request made during a read', async () => {
    const release = server.hold(FEED_ROUTE, { isProcessed: true });
    await harness.sync();
    const id = server.addPhoto();

    harness.photos.requestSync();
    release();
    await harness.advanceTime();

    expect(await harness.listPhotoIds()).toEqual([id]);
  });

  it('does not repeat an upload that ended during the read', async () => {
    const release = server.hold(FEED_ROUTE, { isProcessed: true });
    await harness.sync();
    await harness.takePhoto();

    release();
    await harness.advanceTime();

    expect(server.countRequests(UPLOAD_ROUTE)).toBe(1);
  });

  it('reads again a minute after a failure', async () => {
    const id = server.addPhoto();
    const restoreRoute = server.intercept(FEED_ROUTE, refuseRequest);
    await harness.sync();
    restoreRoute();

    await harness.advanceTime(MINUTE_MS);

    expect(await harness.listPhotoIds()).toEqual([id]);
  });

  it('removes the row and the file on an explicit deletion', async () => {
    const { id } = await harness.takePhoto();
    server.deletePhoto(id);

    await harness.sync();

    expect(await harness.getPhoto(id)).toBeNull();
    expect(harness.files.contents.size).toBe(0);
  });

  it('writes no row after dispose', async () => {
    server.addPhoto();
    const release = server.hold(FEED_ROUTE);
    await harness.sync();

    harness.photos.dispose();
    release();
    await harness.advanceTime();

    expect(await harness.listPhotoIds()).toEqual([]);
  });
});

describe('pets', () => {
  it('links a pet that the phone knows', async () => {
    const petId = harness.pets[0].id;
    const id = server.addPhoto({ petId });

    await harness.sync();

    expect(await harness.getPhoto(id)).toMatchObject({ petId });
  });

  it('stores an unknown pet as null', async () => {
    const id = server.addPhoto({ petId: crypto.randomUUID() });

    await harness.sync();

    expect(await harness.getPhoto(id)).toMatchObject({ petId: null });
  });

  it('keeps the pet of an existing photo', async () => {
    const { id } = await harness.takePhoto();
    await harness.photos.setPet(id, null);

    await harness.sync();

    expect(await harness.getPhoto(id)).toMatchObject({ petId: null });
  });

  it('applies a link that was restored before its photo synced', async () => {
    const link = { photoId: server.addPhoto(), petId: harness.pets[0].id };
    await harness.database.write([], (sql) => restorePhotoPetLinks(sql, harness.userId, [link]));

    await harness.sync();

    expect(await harness.getPhoto(link.photoId)).toMatchObject({ petId: link.petId });
  });
});

describe('deletion', () => {
  it('removes the photo from the phone and the server', async () => {
    const { id } = await harness.takePhoto();

    await harness.deletePhoto(id);

    expect(harness.files.contents.size).toBe(0);
    expect(server.getPhotoIds()).toEqual([]);
  });

  it('reaches the server after a restart when it was made offline', async () => {
    const { id } = await harness.takePhoto();
    await harness.setOnline(false);
    await harness.deletePhoto(id);
    await harness.restart();

    await harness.setOnline(true);

    expect(server.getPhotoIds()).toEqual([]);
  });

  it('is not sent again once the feed lists it', async () => {
    const { id } = await harness.takePhoto();
    await harness.deletePhoto(id);

    await harness.sync();

    expect(server.countRequests(`DELETE /photos/${id}`)).toBe(1);
  });

  it('is sent again after a refusal', async () => {
    const { id } = await harness.takePhoto();
    const restoreRoute = server.intercept(`DELETE /photos/${id}`, refuseRequest);
    await harness.deletePhoto(id);
    restoreRoute();

    await harness.advanceTime(MINUTE_MS);

    expect(server.getPhotoIds()).toEqual([]);
  });

  it.each([false, true])('wins over an upload in flight (stored: %s)', async (isProcessed) => {
    const release = server.hold(UPLOAD_ROUTE, { isProcessed });
    const { id } = await harness.takePhoto();

    await harness.deletePhoto(id);
    release();
    await harness.advanceTime(120 * MINUTE_MS);

    expect(await harness.listPhotoIds()).toEqual([]);
    expect(server.getPhotoIds()).toEqual([]);
  });

  it('is not undone by a feed page that was read before it', async () => {
    const { id } = await harness.takePhoto();
    const release = server.hold(FEED_ROUTE, { isProcessed: true });
    await harness.sync();

    await harness.deletePhoto(id);
    release();
    await harness.advanceTime();

    expect(await harness.listPhotoIds()).toEqual([]);
  });
});

describe('restored server', () => {
  it('uploads only the photos that the server lost', async () => {
    const keptPhoto = await harness.takePhoto();
    const restoreBackup = server.createBackup();
    const lostPhoto = await harness.takePhoto();
    await harness.sync();
    restoreBackup();

    await harness.sync();

    expect(server.getPhotoIds()).toEqual([keptPhoto.id, lostPhoto.id]);
    expect(server.countRequests(UPLOAD_ROUTE)).toBe(3);
  });

  it('uploads a lost photo after other phones have passed its revision', async () => {
    const restoreBackup = server.createBackup();
    const { id } = await harness.takePhoto();
    await harness.sync();
    restoreBackup();
    const otherIds = [server.addPhoto(), server.addPhoto()];

    await harness.sync();

    expect(server.getPhotoIds()).toEqual([...otherIds, id]);
  });

  it('uploads a lost photo that the feed had not listed yet', async () => {
    const restoreBackup = server.createBackup();
    const { id } = await harness.takePhoto();
    restoreBackup();

    await harness.sync();

    expect(server.getPhotoIds()).toEqual([id]);
  });

  it('repeats a lost deletion that the feed had not listed yet', async () => {
    const { id } = await harness.takePhoto();
    await harness.sync();
    const restoreBackup = server.createBackup();
    await harness.deletePhoto(id);
    restoreBackup();

    await harness.sync();

    expect(server.getPhotoIds()).toEqual([]);
  });

  it('keeps a photo that is absent from the feed', async () => {
    const restoreBackup = server.createBackup();
    const id = server.addPhoto();
    await harness.sync();
    restoreBackup();

    await harness.sync();

    expect(await harness.listPhotoIds()).toEqual([id]);
  });

  it('repeats a deletion that the server lost', async () => {
    const { id } = await harness.takePhoto();
    const restoreBackup = server.createBackup();
    await harness.deletePhoto(id);
    await harness.sync();
    restoreBackup();

    await harness.sync();

    expect(server.getPhotoIds()).toEqual([]);
  });
});
