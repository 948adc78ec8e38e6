import { createAuthServices } from '@/composition/authServices';
import { createPhotoServices } from '@/composition/photoServices';
import { toLocalDate } from '@/lib/dates';
import { createPhotoRepository } from '@/services/database/photoRepository';
import { getPhotoPath } from '@/services/photos/photoPaths';

import { createPhotoServer } from './photoServer';
import { createSignedInPhone } from './testPhone';

export const MINUTE_MS = 60_000;
export const UPLOAD_ROUTE = 'POST /photos';
export const FEED_ROUTE = 'GET /photos';

export const refuseRequest = () => Response.json({ code: 'service_unavailable' }, { status: 503 });

export function buildPhoto({ takenAt = Date.now(), ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    petId: null,
    localPath: null,
    remoteUrl: null,
    uploadState: 'pending',
    takenAt,
    takenDate: toLocalDate(takenAt),
    ...overrides,
  };
}

/** Stores a photo and its file on `phone`, before a launch. */
export async function storePhoto(phone, overrides = {}) {
  const photo = buildPhoto(overrides);
  photo.localPath = getPhotoPath(phone.userId, photo.id, 'original');
  await phone.files.importFile('camera', photo.localPath);
  await createPhotoRepository(phone.database, phone.userId).addPhoto(photo);
  return photo;
}

/** Starts the photo services of a signed-in phone, with no screens. Needs fake timers. */
export async function createPhotoHarness({ server = createPhotoServer() } = {}) {
  const phone = await createSignedInPhone({ api: server });
  const auth = await createAuthServices(phone.adapters, phone.database);
  const repository = createPhotoRepository(phone.database, phone.userId);
  const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

  const harness = {
    ...phone,
    server,
    auth,
    advanceTime,
    photos: createPhotoServices(phone, auth),
    getPhoto: repository.getPhoto,
    getUploadState: async (id) => (await repository.getPhoto(id)).uploadState,
    listPhotoIds: async () => (await repository.listPhotoPage(null)).photos.map(({ id }) => id),
    readText: async (path) => new TextDecoder().decode(await phone.files.readBytes(path)),
    async takePhoto(sourceUri = 'camera') {
      const photo = await harness.photos.savePhoto({ sourceUri, petId: phone.pets[0].id });
      await advanceTime();
      return photo;
    },
    async deletePhoto(id) {
      await harness.photos.deletePhoto(id);
      await advanceTime();
    },
    async setOnline(isOnline) {
      phone.device.setState({ isOnline });
      await advanceTime();
    },
    async sync() {
      harness.photos.requestSync();
      await advanceTime();
    },
    async restart() {
      harness.photos.dispose();
      harness.photos = createPhotoServices(phone, auth);
      await advanceTime();
    },
  };
  await advanceTime();
  return harness;
}
