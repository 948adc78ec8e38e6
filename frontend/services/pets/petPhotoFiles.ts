import { randomUUID } from 'expo-crypto';

import type { FileStorage } from '@/services/adapters/types';
import { runInBackground } from '@/services/logger';
import { getPetPhotoDirectory } from '@/services/storagePaths';

/** Each photo gets a new path, so that an image cache never shows the one that it replaced. */
export function createPetPhotoPath(userId: string): string {
  return `${getPetPhotoDirectory(userId)}/${randomUUID()}.jpg`;
}

export function deletePetPhoto(files: FileStorage, path: string | null | undefined): void {
  if (path) runInBackground(`Deleting ${path}`, files.deleteFile(path));
}
