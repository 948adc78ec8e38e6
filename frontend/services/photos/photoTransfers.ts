import { BackgroundJob } from './backgroundJob';
import { syncFeed } from './feedSync';
import type { PhotoApi } from './photoApi';
import { uploadDuePhotos } from './uploadQueue';

import type { FileStorage } from '@/services/adapters/types';
import type { PhotoFeedRepository } from '@/services/database/photoFeedRepository';
import type { PhotoQueueRepository } from '@/services/database/photoQueueRepository';

export interface PhotoTransfers {
  /** Reads the change feed, then sends the queued deletions and the due uploads. */
  requestSync(): void;
  requestUploads(): void;
}

interface Dependencies {
  userId: string;
  feed: PhotoFeedRepository;
  queue: PhotoQueueRepository;
  api: PhotoApi;
  files: FileStorage;
  disposalSignal: AbortSignal;
  isServerAvailable(): boolean;
  onFeedRead(status: 'synced' | 'failed'): void;
}

/** Uploads are a separate job, so a slow one delays neither the feed nor a deletion. */
export function createPhotoTransfers(dependencies: Dependencies): PhotoTransfers {
  const { queue, api, disposalSignal, isServerAvailable, onFeedRead } = dependencies;
  const uploadJob = new BackgroundJob(
    'Uploading photos',
    () => uploadDuePhotos(dependencies),
    disposalSignal,
  );
  const syncJob = new BackgroundJob('Syncing photos', syncPhotos, disposalSignal);

  async function readFeed(): Promise<void> {
    try {
      await syncFeed(dependencies);
      onFeedRead('synced');
    } catch (error) {
      onFeedRead('failed');
      throw error;
    } finally {
      uploadJob.requestRun();
    }
  }

  // The feed comes first, because it takes the deletions that it lists off the queue.
  async function syncPhotos(): Promise<null> {
    if (!isServerAvailable()) return null;
    await readFeed();
    for (const photoId of await queue.listQueuedDeletionIds()) await api.deletePhoto(photoId);
    return null;
  }

  return { requestSync: syncJob.requestRun, requestUploads: uploadJob.requestRun };
}
