import { randomUUID } from 'expo-crypto';

import { deletePhotoFiles, getPhotoPath } from './photoPaths';

import { toLocalDate } from '@/lib/dates';
import type { Photo } from '@/lib/models';
import type { FileStorage, PhotoLibrary } from '@/services/adapters/types';
import type { PhotoRepository } from '@/services/database/photoRepository';
import { runInBackground } from '@/services/logger';

export interface PhotoService {
  /**
   * Moves a camera result into storage and queues its upload. Copies it to the phone's library if
   * that permission is granted, and never prompts. A rejection leaves no record and no file.
   */
  savePhoto(capture: { sourceUri: string; petId: string | null }): Promise<Photo>;
  /** Deletes the photo on the phone now, and on the server as soon as it is reachable. */
  deletePhoto(photoId: string): Promise<void>;
}

interface Dependencies {
  userId: string;
  repository: PhotoRepository;
  files: FileStorage;
  photoLibrary: PhotoLibrary;
  onUploadQueued(): void;
  onDeletionQueued(): void;
}

export function createPhotoService({
  userId,
  repository,
  files,
  photoLibrary,
  onUploadQueued,
  onDeletionQueued,
}: Dependencies): PhotoService {
  async function copyToLibrary(path: string): Promise<void> {
    if ((await photoLibrary.permission.getStatus()) === 'granted')
      await photoLibrary.addPhoto(path);
  }

  function discardFiles(photoId: string): void {
    runInBackground(`Deleting the files of ${photoId}`, deletePhotoFiles(files, userId, photoId));
  }

  return {
    async savePhoto({ sourceUri, petId }) {
      const id = randomUUID();
      const takenAt = Date.now();
      const localPath = getPhotoPath(userId, id, 'original');
      const photo: Photo = {
        id,
        petId,
        localPath,
        remoteUrl: null,
        uploadState: 'pending',
        takenAt,
        takenDate: toLocalDate(takenAt),
      };
      try {
        await files.importFile(sourceUri, localPath);
        await repository.addPhoto(photo);
      } catch (error) {
        discardFiles(id);
        throw error;
      }
      runInBackground(`Copying ${localPath} to the photo library`, copyToLibrary(localPath));
      onUploadQueued();
      return photo;
    },

    async deletePhoto(photoId) {
      await repository.deletePhoto(photoId);
      discardFiles(photoId);
      onDeletionQueued();
    },
  };
}
