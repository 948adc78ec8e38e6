import type { Pet } from '@/lib/models';
import { createDatabase, type Database } from '@/services/database/database';
import { insertUser } from '@/services/database/userRepository';

import { createSqlJsConnection } from './sqlJsConnection';

export const USER_ID = '00000000-0000-4000-8000-00000000000a';
export const OTHER_USER_ID = '00000000-0000-4000-8000-00000000000b';

/** Returns a migrated in-memory database that holds `USER_ID` and `OTHER_USER_ID`. */
export async function createTestDatabase(): Promise<Database> {
  const database = await createDatabase(await createSqlJsConnection(), () => {});
  await insertUser(database, USER_ID);
  await insertUser(database, OTHER_USER_ID);
  return database;
}

export function buildPet(overrides: Partial<Pet> = {}): Pet {
  return {
    id: crypto.randomUUID(),
    name: 'Mochi',
    species: 'cat',
    breed: null,
    birthDate: null,
    weightKg: null,
    photoPath: null,
    dailyGoalMin: 30,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
