import type { Database } from './database';

import type { Pet } from '@/lib/models';
import type { SqlConnection } from '@/services/adapters/types';

export interface PetRepository {
  /** Returns the user's pets, oldest record first. */
  listPets(): Promise<Pet[]>;
  savePet(pet: Pet): Promise<void>;
  /** Deletes the pet with its play sessions and diary entries, and unlinks its photos. */
  deletePet(petId: string): Promise<void>;
}

export function createPetRepository(database: Database, userId: string): PetRepository {
  return {
    listPets: () => database.read((sql) => selectPets(sql, userId)),
    savePet: (pet) => database.write(['pets'], (sql) => upsertPet(sql, userId, pet)),
    async deletePet(petId) {
      await database.write(['pets', 'play_sessions', 'diary_entries', 'photos'], (sql) =>
        sql.runAsync('DELETE FROM pets WHERE id = ? AND user_id = ?', [petId, userId]),
      );
    },
  };
}

export function selectPets(sql: SqlConnection, userId: string): Promise<Pet[]> {
  return sql.getAllAsync<Pet>(
    `SELECT id, name, species, breed, birth_date AS birthDate, weight_kg AS weightKg,
            photo_path AS photoPath, daily_goal_min AS dailyGoalMin,
            created_at AS createdAt, updated_at AS updatedAt
     FROM pets WHERE user_id = ? ORDER BY created_at, rowid`,
    [userId],
  );
}

export async function upsertPet(sql: SqlConnection, userId: string, pet: Pet): Promise<void> {
  await sql.runAsync(
    `INSERT INTO pets (id, user_id, name, species, breed, birth_date, weight_kg, photo_path,
                       daily_goal_min, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, species = excluded.species, breed = excluded.breed,
       birth_date = excluded.birth_date, weight_kg = excluded.weight_kg,
       photo_path = excluded.photo_path, daily_goal_min = excluded.daily_goal_min,
       updated_at = excluded.updated_at
     WHERE user_id = excluded.user_id`,
    [
      pet.id,
      userId,
      pet.name,
      pet.species,
      pet.breed,
      pet.birthDate,
      pet.weightKg,
      pet.photoPath,
      pet.dailyGoalMin,
      pet.createdAt,
      pet.updatedAt,
    ],
  );
}
