import { toByteArray } from 'base64-js';

import { BackupError, type Backup, type RestoreCounts } from '@/lib/backupFile';
import type { FileStorage, SqlConnection } from '@/services/adapters/types';
import { hasRecordsOfOtherUser, mergePlayHistory } from '@/services/database/backupRepository';
import type { Database, TableName } from '@/services/database/database';
import { selectPets, upsertPet } from '@/services/database/petRepository';
import { restorePhotoPetLinks } from '@/services/database/photoRepository';
import { createPetPhotoPath, deletePetPhoto } from '@/services/pets/petPhotoFiles';

const CHANGED_TABLES: TableName[] = ['pets', 'robots', 'play_sessions', 'diary_entries', 'photos'];

interface Target {
  userId: string;
  database: Database;
  files: FileStorage;
}

/** The profile photos that become unreferenced after a rollback, and after a commit. */
interface PhotoPaths {
  added: (string | null)[];
  replaced: (string | null)[];
}

/** Merges `backup` in one transaction. */
export async function restoreBackup(backup: Backup, target: Target): Promise<RestoreCounts> {
  const { userId, database, files } = target;
  const photoPaths: PhotoPaths = { added: [], replaced: [] };
  try {
    const counts = await database.write(CHANGED_TABLES, async (sql) => {
      if (await hasRecordsOfOtherUser(sql, userId, backup)) throw new BackupError('otherAccount');
      return {
        pets: await mergePets(sql, backup.pets, target, photoPaths),
        ...(await mergePlayHistory(sql, userId, backup)),
        photoPetLinks: await restorePhotoPetLinks(sql, userId, backup.photoPetLinks),
      };
    });
    photoPaths.replaced.forEach((path) => deletePetPhoto(files, path));
    return counts;
  } catch (error) {
    photoPaths.added.forEach((path) => deletePetPhoto(files, path));
    throw error;
  }
}

/** Writes each pet that is missing, or older than the backup's. Returns their number. */
async function mergePets(
  sql: SqlConnection,
  pets: Backup['pets'],
  { userId, files }: Target,
  photoPaths: PhotoPaths,
): Promise<number> {
  const storedPets = new Map((await selectPets(sql, userId)).map((pet) => [pet.id, pet]));
  const newerPets = pets.filter((pet) => pet.updatedAt > (storedPets.get(pet.id)?.updatedAt ?? -1));

  for (const { photoBase64, ...pet } of newerPets) {
    const photoPath = photoBase64 ? createPetPhotoPath(userId) : null;
    photoPaths.added.push(photoPath);
    photoPaths.replaced.push(storedPets.get(pet.id)?.photoPath ?? null);
    if (photoPath && photoBase64) await files.writeBytes(photoPath, toByteArray(photoBase64));
    await upsertPet(sql, userId, { ...pet, photoPath });
  }
  return newerPets.length;
}
