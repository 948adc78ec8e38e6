import { Semaphore } from 'async-mutex';

import type { PhotoApi } from './photoApi';
import { getPhotoPath } from './photoPaths';

import type { PhotoFile, PhotoVariant } from '@/lib/photos';
import type { FileStorage } from '@/services/adapters/types';
import { ApiError } from '@/services/api/client';
import type { PhotoRepository } from '@/services/database/photoRepository';

const MAX_CONCURRENT_DOWNLOADS = 4;

const USABLE_VARIANTS: Record<PhotoVariant, PhotoVariant[]> = {
  thumbnail: ['thumbnail', 'original'],
  original: ['original'],
};

/**
 * Returns the photo's file, and downloads it if it is not on the phone. A stored original also
 * serves as the thumbnail. An abort of `signal` cancels a download that has not started.
 */
export type LoadPhotoFile = (
  photoId: string,
  variant: PhotoVariant,
  signal?: AbortSignal,
) => Promise<PhotoFile>;

interface Dependencies {
  userId: string;
  repository: PhotoRepository;
  api: PhotoApi;
  files: FileStorage;
  isServerAvailable(): boolean;
}

export function createPhotoFileLoader({
  userId,
  repository,
  api,
  files,
  isServerAvailable,
}: Dependencies): LoadPhotoFile {
  // One limit per variant, so that the viewer never waits behind the grid.
  const semaphores = {
    thumbnail: new Semaphore(MAX_CONCURRENT_DOWNLOADS),
    original: new Semaphore(MAX_CONCURRENT_DOWNLOADS),
  };

  async function downloadFile(photoId: string, variant: PhotoVariant): Promise<PhotoFile> {
    const path = getPhotoPath(userId, photoId, variant);
    try {
      await files.writeBytes(path, await api.downloadPhoto(photoId, variant));
    } catch (error) {
      if (error instanceof ApiError) {
        return { status: error.code === 'not_found' ? 'lost' : 'unreachable' };
      }
      // A full disk can leave a partial file.
      await files.deleteFile(path);
      throw error;
    }

    // The photo or the account may have been deleted during the download.
    if (!(await repository.getPhoto(photoId))) {
      await files.deleteFile(path);
      return { status: 'lost' };
    }
    if (variant === 'original') await repository.setLocalPath(photoId, path);
    return { status: 'stored', path };
  }

  return async (photoId, variant, signal) => {
    for (const storedVariant of USABLE_VARIANTS[variant]) {
      const path = getPhotoPath(userId, photoId, storedVariant);
      if (await files.hasFile(path)) return { status: 'stored', path };
    }

    const photo = await repository.getPhoto(photoId);
    if (!photo?.remoteUrl) return { status: 'lost' };
    if (variant === 'original' && photo.localPath) await repository.setLocalPath(photoId, null);

    return semaphores[variant].runExclusive<PhotoFile>(() =>
      isServerAvailable() && !signal?.aborted
        ? downloadFile(photoId, variant)
        : { status: 'unreachable' },
    );
  };
}
