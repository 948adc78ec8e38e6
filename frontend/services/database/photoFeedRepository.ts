import type { Database } from './database';
import { RESET_UPLOAD } from './photoQueueRepository';
import { insertPhoto, replaceWithTombstone } from './photoRepository';

import { toLocalDate } from '@/lib/dates';
import type { SqlConnection } from '@/services/adapters/types';
import type { ApiSchemas } from '@/services/api/client';

export interface PhotoFeedRepository {
  /** Returns the revision up to which the change feed has been applied. */
  getRevision(): Promise<number>;
  /** Applies the items and stores the revision in one transaction. */
  applyFeedPage(page: ApiSchemas['PhotoFeed']): Promise<void>;
  /**
   * Returns to revision 0, and queues each photo whose original is on the phone. Reading the feed
   * again takes those that the server still has off the queue.
   */
  resetFeed(): Promise<void>;
}

export function createPhotoFeedRepository(database: Database, userId: string): PhotoFeedRepository {
  return {
    async getRevision() {
      const row = await database.read((sql) =>
        sql.getFirstAsync<{ revision: number }>(
          'SELECT revision FROM photo_feed_cursors WHERE user_id = ?',
          [userId],
        ),
      );
      return row?.revision ?? 0;
    },
    applyFeedPage: ({ items, revision }) =>
      database.write(['photos'], async (sql) => {
        for (const item of items) {
          if (item.deleted) await replaceWithTombstone(sql, userId, item.id, { isOnServer: true });
          else await applyUploadedPhoto(sql, userId, item);
        }
        await upsertRevision(sql, userId, revision);
      }),
    resetFeed: () =>
      database.write(['photos'], async (sql) => {
        await sql.runAsync(
          `UPDATE photos SET ${RESET_UPLOAD}
           WHERE user_id = ? AND upload_state = 'uploaded' AND local_path IS NOT NULL`,
          [userId],
        );
        await upsertRevision(sql, userId, 0);
      }),
  };
}

async function upsertRevision(sql: SqlConnection, userId: string, revision: number): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO photo_feed_cursors (user_id, revision) VALUES (?, ?)',
    [userId, revision],
  );
}

async function applyUploadedPhoto(
  sql: SqlConnection,
  userId: string,
  item: ApiSchemas['Photo'],
): Promise<void> {
  const key = [userId, item.id];
  const photoUpdate = await sql.runAsync(
    "UPDATE photos SET upload_state = 'uploaded', remote_url = ? WHERE user_id = ? AND id = ?",
    [item.remoteUrl, ...key],
  );
  if (photoUpdate.changes > 0) return;

  // The server has a photo that the user deleted, so its deletion is queued again.
  const tombstoneUpdate = await sql.runAsync(
    'UPDATE photo_tombstones SET is_on_server = 0 WHERE user_id = ? AND photo_id = ?',
    key,
  );
  if (tombstoneUpdate.changes > 0) return;

  const [restoredLink] = await sql.getAllAsync<{ petId: string }>(
    `DELETE FROM pending_photo_pet_links WHERE user_id = ? AND photo_id = ?
     RETURNING pet_id AS petId`,
    key,
  );
  const takenAt = Date.parse(item.takenAt);
  await insertPhoto(sql, userId, {
    id: item.id,
    petId: restoredLink?.petId ?? item.petId,
    localPath: null,
    remoteUrl: item.remoteUrl,
    uploadState: 'uploaded',
    takenAt,
    takenDate: toLocalDate(takenAt),
  });
}
