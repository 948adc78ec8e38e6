import type { Database } from './database';

import { GALLERY_PAGE_SIZE } from '@/constants/photos';
import type { LocalDate, Photo } from '@/lib/models';
import type { SqlConnection } from '@/services/adapters/types';

export type PhotoCursor = Pick<Photo, 'takenDate' | 'takenAt' | 'id'>;

export interface PhotoPage {
  photos: Photo[];
  nextCursor: PhotoCursor | null;
}

export interface PhotoPetLink {
  photoId: string;
  petId: string;
}

/** Lists are newest first. */
export interface PhotoRepository {
  /** Returns the page after `cursor`, or the first page for null. */
  listPhotoPage(cursor: PhotoCursor | null): Promise<PhotoPage>;
  listDayPhotos(date: LocalDate): Promise<Photo[]>;
  getLatestPhoto(): Promise<Photo | null>;
  getPhoto(photoId: string): Promise<Photo | null>;
  addPhoto(photo: Photo): Promise<void>;
  setPet(photoId: string, petId: string | null): Promise<void>;
  setLocalPath(photoId: string, localPath: string | null): Promise<void>;
  /** Deletes the row, and queues the deletion for the server. */
  deletePhoto(photoId: string): Promise<void>;
}

const SELECT_PHOTOS = `
  SELECT id, pet_id AS petId, local_path AS localPath, remote_url AS remoteUrl,
         upload_state AS uploadState, taken_at AS takenAt, taken_date AS takenDate
  FROM photos WHERE user_id = ?`;

// The date sorts first, so that a day stays contiguous after a time zone change.
const NEWEST_FIRST = 'ORDER BY taken_date DESC, taken_at DESC, id DESC';

/** Takes a pet id and a user id, and yields null unless that user has that pet. */
const KNOWN_PET_ID = '(SELECT id FROM pets WHERE id = ? AND user_id = ?)';

export function createPhotoRepository(database: Database, userId: string): PhotoRepository {
  return {
    listPhotoPage: (cursor) => database.read((sql) => selectPhotoPage(sql, userId, cursor)),
    listDayPhotos: (date) =>
      database.read((sql) =>
        sql.getAllAsync(`${SELECT_PHOTOS} AND taken_date = ? ${NEWEST_FIRST}`, [userId, date]),
      ),
    getLatestPhoto: () =>
      database.read((sql) =>
        sql.getFirstAsync(`${SELECT_PHOTOS} ${NEWEST_FIRST} LIMIT 1`, [userId]),
      ),
    getPhoto: (photoId) =>
      database.read((sql) => sql.getFirstAsync(`${SELECT_PHOTOS} AND id = ?`, [userId, photoId])),
    addPhoto: (photo) => database.write(['photos'], (sql) => insertPhoto(sql, userId, photo)),
    async setPet(photoId, petId) {
      await database.write(['photos'], (sql) =>
        sql.runAsync(`UPDATE photos SET pet_id = ${KNOWN_PET_ID} WHERE user_id = ? AND id = ?`, [
          petId,
          userId,
          userId,
          photoId,
        ]),
      );
    },
    async setLocalPath(photoId, localPath) {
      await database.write(['photos'], (sql) =>
        sql.runAsync('UPDATE photos SET local_path = ? WHERE user_id = ? AND id = ?', [
          localPath,
          userId,
          photoId,
        ]),
      );
    },
    deletePhoto: (photoId) =>
      database.write(['photos'], (sql) =>
        replaceWithTombstone(sql, userId, photoId, { isConfirmed: false }),
      ),
  };
}

async function selectPhotoPage(
  sql: SqlConnection,
  userId: string,
  cursor: PhotoCursor | null,
): Promise<PhotoPage> {
  const condition = cursor ? 'AND (taken_date, taken_at, id) < (?, ?, ?)' : '';
  const cursorValues = cursor ? [cursor.takenDate, cursor.takenAt, cursor.id] : [];
  const photos = await sql.getAllAsync<Photo>(
    `${SELECT_PHOTOS} ${condition} ${NEWEST_FIRST} LIMIT ?`,
    [userId, ...cursorValues, GALLERY_PAGE_SIZE],
  );
  return { photos, nextCursor: photos[GALLERY_PAGE_SIZE - 1] ?? null };
}

/** Stores an unknown `photo.petId` as null. */
export async function insertPhoto(sql: SqlConnection, userId: string, photo: Photo): Promise<void> {
  await sql.runAsync(
    `INSERT INTO photos (id, user_id, pet_id, local_path, remote_url, upload_state, taken_at,
                         taken_date)
     VALUES (?, ?, ${KNOWN_PET_ID}, ?, ?, ?, ?, ?)`,
    [
      photo.id,
      userId,
      photo.petId,
      userId,
      photo.localPath,
      photo.remoteUrl,
      photo.uploadState,
      photo.takenAt,
      photo.takenDate,
    ],
  );
}

export async function replaceWithTombstone(
  sql: SqlConnection,
  userId: string,
  photoId: string,
  { isConfirmed }: { isConfirmed: boolean },
): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE user_id = ? AND id = ?', [userId, photoId]);
  await sql.runAsync(
    'INSERT OR REPLACE INTO photo_tombstones (user_id, photo_id, is_confirmed) VALUES (?, ?, ?)',
    [userId, photoId, Number(isConfirmed)],
  );
}

/** Includes the restored links whose photo has not synced yet. */
export function selectPhotoPetLinks(sql: SqlConnection, userId: string): Promise<PhotoPetLink[]> {
  return sql.getAllAsync<PhotoPetLink>(
    `SELECT id AS photoId, pet_id AS petId FROM photos WHERE user_id = ? AND pet_id IS NOT NULL
     UNION ALL
     SELECT photo_id, pet_id FROM pending_photo_pet_links WHERE user_id = ?`,
    [userId, userId],
  );
}

/**
 * Links each photo that has no pet, now or when it syncs. Restore the pets first: a link to an
 * unknown pet is skipped. Returns the number of new links.
 */
export async function restorePhotoPetLinks(
  sql: SqlConnection,
  userId: string,
  links: PhotoPetLink[],
): Promise<number> {
  const { changes } = await sql.runAsync(
    `INSERT OR IGNORE INTO pending_photo_pet_links (user_id, photo_id, pet_id)
     SELECT pets.user_id, value ->> 'photoId', pets.id
     FROM json_each(?) JOIN pets ON pets.id = value ->> 'petId'
     LEFT JOIN photos ON photos.user_id = pets.user_id AND photos.id = value ->> 'photoId'
     WHERE pets.user_id = ? AND photos.pet_id IS NULL`,
    [JSON.stringify(links), userId],
  );
  await sql.runAsync(
    `UPDATE photos SET pet_id = link.pet_id FROM pending_photo_pet_links AS link
     WHERE link.user_id = ? AND photos.user_id = link.user_id AND photos.id = link.photo_id
       AND photos.pet_id IS NULL`,
    [userId],
  );
  await sql.runAsync(
    `DELETE FROM pending_photo_pet_links AS link WHERE user_id = ?
       AND EXISTS (SELECT 1 FROM photos WHERE user_id = link.user_id AND id = link.photo_id)`,
    [userId],
  );
  return changes;
}
