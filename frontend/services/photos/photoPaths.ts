import type { PhotoVariant } from '@/lib/photos';
import type { FileStorage } from '@/services/adapters/types';
import { getGalleryDirectory } from '@/services/storagePaths';

export function getPhotoPath(userId: string, photoId: string, variant: PhotoVariant): string {
  return `${getGalleryDirectory(userId)}/${variant}s/${photoId}.jpg`;
}

export async function deletePhotoFiles(
  files: FileStorage,
  userId: string,
  photoId: string,
): Promise<void> {
  await files.deleteFile(getPhotoPath(userId, photoId, 'original'));
  await files.deleteFile(getPhotoPath(userId, photoId, 'thumbnail'));
}
