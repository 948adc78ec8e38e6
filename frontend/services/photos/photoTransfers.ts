import { BackgroundJob } from './backgroundJob';
import { syncFeed } from './feedSync';
import type { PhotoApi } from './photoApi';
import { sendQueuedDeletions, uploadDuePhotos } from './uploadQueue';

import type { FileStorage } from '@/services/adapters/types';
import type { PhotoFeedRepository } from '@/services/database/photoFeedRepository';
import type { PhotoQueueRepository } from '@/services/database/photoQueueRepository';

export interface PhotoTransfers {
  /** Reads the change feed, then sends the queued deletions and the due uploads. */
  requestSync(): void;
  requestUploads(): void;
  requestDeletions(): void;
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

/** The three jobs run independently, so a slow upload delays neither the feed nor a deletion. */
export function createPhotoTransfers(dependencies: Dependencies): PhotoTransfers {
  const { disposalSignal, isServerAvailable, onFeedRead } = dependencies;
  const uploadJob = new BackgroundJob(
    'Uploading photos',
    () => uploadDuePhotos(dependencies),
    disposalSignal,
  );
  const deletionJob = new BackgroundJob(
    'Sending photo deletions',
    () => sendQueuedDeletions(dependencies),
    disposalSignal,
  );
  const syncJob = new BackgroundJob('Reading the photo feed', syncPhotos, disposalSignal);

  // The feed comes first: a write raises a restored server's revision, which could hide the restore.
  async function syncPhotos(): Promise<null> {
    if (!isServerAvailable()) return null;
    try {
      await syncFeed(dependencies);
      onFeedRead('synced');
      return null;
    } catch (error) {
      onFeedRead('failed');
      throw error;
    } finally {
      deletionJob.requestRun();
      uploadJob.requestRun();
    }
  }

  return {
    requestSync: syncJob.requestRun,
    requestUploads: uploadJob.requestRun,
    requestDeletions: deletionJob.requestRun,
  };
}
