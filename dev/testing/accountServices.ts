import { createAccountServices } from '@/composition/accountServices';
import { createAuthServices } from '@/composition/authServices';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { createPetRepository } from '@/services/database/petRepository';
import { loadSettings, saveSettings } from '@/services/settingsStorage';
import { getGalleryDirectory, getPetPhotoDirectory } from '@/services/storagePaths';

import { createSignedInPhone } from './testPhone';

/** Requires fake timers. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(10);

export const FULL_USER_DATA = { petCount: 1, fileCount: 2, hasSettings: true };
export const NO_USER_DATA = { petCount: 0, fileCount: 0, hasSettings: false };

export async function storeFilesAndSettings(phone, userId) {
  await phone.files.writeBytes(`${getPetPhotoDirectory(userId)}/pet.jpg`, new Uint8Array(1));
  await phone.files.writeBytes(`${getGalleryDirectory(userId)}/photo.jpg`, new Uint8Array(1));
  await saveSettings(userId, { ...DEFAULT_SETTINGS, isVibrationEnabled: false });
}

/** Returns a signed-in phone whose user has `FULL_USER_DATA`. */
export async function createPhoneWithUserData() {
  const phone = await createSignedInPhone();
  await storeFilesAndSettings(phone, phone.userId);
  return phone;
}

export async function readUserData(phone, userId = phone.userId) {
  return {
    petCount: (await createPetRepository(phone.database, userId).listPets()).length,
    fileCount: [...phone.files.contents.keys()].filter((path) => path.includes(userId)).length,
    hasSettings: !(await loadSettings(userId)).isVibrationEnabled,
  };
}

/** Starts the auth and account services as a launch does, and disposes of the latter at sign-out. */
export async function startServices(phone) {
  const { adapters, database, userId } = phone;
  const auth = await createAuthServices(adapters, database);
  const getStatus = () => auth.store.getState().status;
  const callbacks = { stopPlay: jest.fn(async () => {}), onPhotosChanged: jest.fn() };
  let account;
  if (getStatus() !== 'signedOut') {
    account = createAccountServices({ userId, adapters, database }, auth, callbacks);
    auth.store.subscribe(({ status }) => status === 'signedOut' && account.dispose());
  }
  await flushTasks();
  return { auth, account, getStatus, ...callbacks };
}
