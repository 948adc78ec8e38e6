import type { Database } from './database';

/** Inserts the row that all of a user's records reference. Idempotent. */
export async function insertUser(database: Database, userId: string): Promise<void> {
  await database.write([], (sql) =>
    sql.runAsync('INSERT OR IGNORE INTO users (id) VALUES (?)', [userId]),
  );
}

/** Deletes the user and, by cascade, all of the user's records. Idempotent. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.write([], (sql) => sql.runAsync('DELETE FROM users WHERE id = ?', [userId]));
}
