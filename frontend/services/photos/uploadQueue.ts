import type { PhotoApi } from './photoApi';

import { UPLOAD_RETRY_DELAYS_MS } from '@/constants/photos';
import type { FileStorage } from '@/services/adapters/types';
import { ApiError } from '@/services/api/client';
import type { PhotoQueueRepository, QueuedUpload } from '@/services/database/photoQueueRepository';

const MAX_RETRY_DELAY_MS = Math.max(...UPLOAD_RETRY_DELAYS_MS);

interface Dependencies {
  queue: PhotoQueueRepository;
  api: PhotoApi;
  files: FileStorage;
  isServerAvailable(): boolean;
}

/** Uploads the due photos, oldest first. Returns the delay until the next retry, or null. */
export async function uploadDuePhotos(dependencies: Dependencies): Promise<number | null> {
  while (dependencies.isServerAvailable()) {
    const upload = await dependencies.queue.getNextUpload();
    if (!upload) break;
    // A delay above the maximum means that the clock was set back, so that upload is due.
    const delayMs = upload.nextUploadAt - Date.now();
    if (delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS) return delayMs;
    await attemptUpload(upload, dependencies);
  }
  return null;
}

async function attemptUpload(
  upload: QueuedUpload,
  { queue, api, files, isServerAvailable }: Dependencies,
): Promise<void> {
  const { localPath } = upload;
  if (!localPath || !(await files.hasFile(localPath))) return queue.markFailed(upload.id, null);

  try {
    const remoteUrl = await api.uploadPhoto(upload, await files.getUploadBody(localPath));
    await queue.markUploaded(upload.id, remoteUrl);
  } catch (error) {
    // A lost network, a rejected token or a local failure uses up no retry.
    if (!isServerAvailable() || !isUploadFailure(error)) throw error;
    const delayMs = UPLOAD_RETRY_DELAYS_MS[upload.failureCount];
    if (delayMs === undefined) await queue.markFailed(upload.id, error.code);
    else await queue.scheduleRetry(upload.id, Date.now() + delayMs, error.code);
  }
}

function isUploadFailure(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.code !== 'invalid_token' && error.code !== 'account_deleted'
  );
}
