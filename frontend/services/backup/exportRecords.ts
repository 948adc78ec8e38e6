import { fromByteArray } from 'base64-js';

import type { Backup } from '@/lib/backupFile';
import type { Pet } from '@/lib/models';
import type { FileStorage } from '@/services/adapters/types';
import { selectPlayHistory } from '@/services/database/backupRepository';
import type { Database } from '@/services/database/database';
import { selectPets } from '@/services/database/petRepository';
import { selectPhotoPetLinks } from '@/services/database/photoRepository';

export type Records = Omit<Backup, 'pets'> & { pets: Pet[] };

/** Reads all of the user's records with no write between the tables. */
export function readRecords(database: Database, userId: string): Promise<Records> {
  return database.read(async (sql) => ({
    pets: await selectPets(sql, userId),
    ...(await selectPlayHistory(sql, userId)),
    photoPetLinks: await selectPhotoPetLinks(sql, userId),
  }));
}

export async function createBackup(records: Records, files: FileStorage): Promise<Backup> {
  const pets = records.pets.map(async ({ photoPath, ...pet }) => {
    const hasPhoto = photoPath !== null && (await files.hasFile(photoPath));
    return {
      ...pet,
      photoBase64: hasPhoto ? fromByteArray(await files.readBytes(photoPath)) : null,
    };
  });
  return { ...records, pets: await Promise.all(pets) };
}
