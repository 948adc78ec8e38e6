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
  /** Returns to revision 0, where the feed has listed no photo. */
  resetFeed(): Promise<void>;
  /** Returns the uploaded photos that the feed has not listed, and whose original is on the phone. */
  listUnconfirmedPhotoIds(): Promise<string[]>;
  requeueUploads(photoIds: string[]): Promise<void>;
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
          if (item.deleted) await replaceWithTombstone(sql, userId, item.id, { isConfirmed: true });
          else await applyUploadedPhoto(sql, userId, item);
        }
        await upsertRevision(sql, userId, revision);
      }),
    resetFeed: () =>
      database.write([], async (sql) => {
        await sql.runAsync(
          "UPDATE photos SET is_awaiting_feed = 1 WHERE user_id = ? AND upload_state = 'uploaded'",
          [userId],
        );
        await upsertRevision(sql, userId, 0);
      }),
    async listUnconfirmedPhotoIds() {
      const rows = await database.read((sql) =>
        sql.getAllAsync<{ id: string }>(
          'SELECT id FROM photos WHERE user_id = ? AND is_awaiting_feed AND local_path IS NOT NULL',
          [userId],
        ),
      );
      return rows.map(({ id }) => id);
    },
    requeueUploads: (photoIds) =>
      database.write(['photos'], async (sql) => {
        for (const photoId of photoIds) {
          await sql.runAsync(`UPDATE photos SET ${RESET_UPLOAD} WHERE user_id = ? AND id = ?`, [
            userId,
            photoId,
          ]);
        }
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
    `UPDATE photos SET upload_state = 'uploaded', is_awaiting_feed = 0, remote_url = ?
     WHERE user_id = ? AND id = ?`,
    [item.remoteUrl, ...key],
  );
  if (photoUpdate.changes > 0) return;

  // The server has a photo that the user deleted, so its deletion is queued again.
  const tombstoneUpdate = await sql.runAsync(
    'UPDATE photo_tombstones SET is_confirmed = 0 WHERE user_id = ? AND photo_id = ?',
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
