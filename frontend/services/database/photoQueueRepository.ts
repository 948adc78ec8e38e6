import type { Database } from './database';

import type { Photo, Timestamp } from '@/lib/models';
import type { UploadCounts } from '@/lib/photos';
import type { SqlConnection, SqlValue } from '@/services/adapters/types';
import type { ApiErrorCode } from '@/services/api/client';

export interface QueuedUpload extends Pick<Photo, 'id' | 'petId' | 'takenAt' | 'localPath'> {
  failureCount: number;
  nextUploadAt: Timestamp;
}

/** The uploads and deletions that the server has not confirmed. */
export interface PhotoQueueRepository {
  getUploadCounts(): Promise<UploadCounts>;
  /** Returns the pending upload that is due first. It may not be due yet. */
  getNextUpload(): Promise<QueuedUpload | null>;
  markUploaded(photoId: string, remoteUrl: string): Promise<void>;
  scheduleRetry(photoId: string, nextUploadAt: Timestamp, errorCode: ApiErrorCode): Promise<void>;
  /** `errorCode` is null when no request was sent. */
  markFailed(photoId: string, errorCode: ApiErrorCode | null): Promise<void>;
  /** Makes each pending or failed upload due, with all of its retries. */
  resetUploads(): Promise<void>;
  listQueuedDeletionIds(): Promise<string[]>;
}

export const RESET_UPLOAD = `upload_state = 'pending', upload_failure_count = 0,
  upload_error_code = NULL, next_upload_at = 0, is_awaiting_feed = 0`;

export function createPhotoQueueRepository(
  database: Database,
  userId: string,
): PhotoQueueRepository {
  /** Does nothing if the feed has confirmed the photo, or the user has deleted it, meanwhile. */
  async function updatePendingPhoto(
    photoId: string,
    assignments: string,
    values: SqlValue[] = [],
  ): Promise<void> {
    await database.write(['photos'], (sql) =>
      sql.runAsync(
        `UPDATE photos SET ${assignments} WHERE user_id = ? AND id = ? AND upload_state = 'pending'`,
        [...values, userId, photoId],
      ),
    );
  }

  return {
    getUploadCounts: () => database.read((sql) => selectUploadCounts(sql, userId)),
    getNextUpload: () => database.read((sql) => selectNextUpload(sql, userId)),
    markUploaded: (photoId, remoteUrl) =>
      updatePendingPhoto(
        photoId,
        "upload_state = 'uploaded', is_awaiting_feed = 1, remote_url = ?",
        [remoteUrl],
      ),
    scheduleRetry: (photoId, nextUploadAt, errorCode) =>
      updatePendingPhoto(
        photoId,
        'upload_failure_count = upload_failure_count + 1, next_upload_at = ?, upload_error_code = ?',
        [nextUploadAt, errorCode],
      ),
    markFailed: (photoId, errorCode) =>
      updatePendingPhoto(photoId, "upload_state = 'failed', upload_error_code = ?", [errorCode]),
    async resetUploads() {
      await database.write(['photos'], (sql) =>
        sql.runAsync(
          `UPDATE photos SET ${RESET_UPLOAD}
           WHERE user_id = ? AND upload_state IN ('pending', 'failed')`,
          [userId],
        ),
      );
    },
    async listQueuedDeletionIds() {
      const rows = await database.read((sql) =>
        sql.getAllAsync<{ id: string }>(
          'SELECT photo_id AS id FROM photo_tombstones WHERE user_id = ? AND NOT is_confirmed',
          [userId],
        ),
      );
      return rows.map(({ id }) => id);
    },
  };
}

async function selectUploadCounts(sql: SqlConnection, userId: string): Promise<UploadCounts> {
  const counts = await sql.getFirstAsync<UploadCounts>(
    `SELECT count(*) FILTER (WHERE upload_state = 'pending') AS pendingCount,
            count(*) FILTER (WHERE upload_state = 'pending' AND upload_failure_count > 0)
              AS retryingCount,
            count(*) FILTER (WHERE upload_state = 'failed') AS failedCount,
            count(*) FILTER (WHERE upload_error_code = 'quota_exceeded') AS overQuotaCount
     FROM photos WHERE user_id = ? AND upload_state IN ('pending', 'failed')`,
    [userId],
  );
  return counts ?? { pendingCount: 0, retryingCount: 0, failedCount: 0, overQuotaCount: 0 };
}

function selectNextUpload(sql: SqlConnection, userId: string): Promise<QueuedUpload | null> {
  return sql.getFirstAsync<QueuedUpload>(
    `SELECT id, pet_id AS petId, taken_at AS takenAt, local_path AS localPath,
            upload_failure_count AS failureCount, next_upload_at AS nextUploadAt
     FROM photos WHERE user_id = ? AND upload_state = 'pending'
     ORDER BY next_upload_at, taken_at LIMIT 1`,
    [userId],
  );
}
