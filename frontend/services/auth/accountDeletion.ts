import type { AuthStorage } from './authStorage';

import { applyDeletionRequest, scheduleErasure } from '@/lib/authTransitions';
import type { FileStorage } from '@/services/adapters/types';
import { hasErrorCode, sendRequest, type ApiClient } from '@/services/api/client';
import type { Database } from '@/services/database/database';
import { deleteUser } from '@/services/database/userRepository';
import { deleteSettings } from '@/services/settingsStorage';
import { getGalleryDirectory, getPetPhotoDirectory } from '@/services/storagePaths';

/**
 * Deletes the account on the server, then signs out and schedules the local erasure. The request
 * is stored first: after a lost response or a kill, the next `account_deleted` completes the
 * deletion, and the next successful token refresh withdraws the request.
 */
export async function deleteAccount(
  storage: AuthStorage,
  userClient: ApiClient,
  userId: string,
): Promise<void> {
  await storage.updateRecord((record) => applyDeletionRequest(record, userId));
  try {
    await sendRequest((signal) => userClient.DELETE('/account', { signal }));
  } catch (error) {
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  await storage.updateRecord((record) => scheduleErasure(record, userId));
}

/** Removes the user's rows, files and settings from this phone. Idempotent. */
export async function eraseUserData(
  database: Database,
  files: FileStorage,
  userId: string,
): Promise<void> {
  await Promise.all([
    // From here on, the foreign keys refuse a late write of the user's records.
    deleteUser(database, userId),
    files.deleteDirectory(getPetPhotoDirectory(userId)),
    files.deleteDirectory(getGalleryDirectory(userId)),
    deleteSettings(userId),
  ]);
}
