import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

import type { SqlConnection } from '@/services/adapters/types';

export type TableName = 'pets' | 'robots' | 'play_sessions' | 'diary_entries' | 'photos';

type Task<Result> = (sql: SqlConnection) => Promise<Result>;

/** Serializes access to one connection. A task must use its `sql`: a nested call deadlocks. */
export interface Database {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction. After the commit, queries on `changedTables` are refetched. */
  write<Result>(changedTables: TableName[], task: Task<Result>): Promise<Result>;
}

/** Configures and migrates `sql`. A failure leaves the stored data as it was. */
export async function createDatabase(
  sql: SqlConnection,
  onCommit: (changedTables: TableName[]) => void,
): Promise<Database> {
  await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(sql);

  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(sql)),
    async write(changedTables, task) {
      const result = await mutex.runExclusive(() => runTransaction(sql, task));
      onCommit(changedTables);
      return result;
    },
  };
}

async function applyMigrations(sql: SqlConnection): Promise<void> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
  if (version === MIGRATIONS.length) return;

  await runTransaction(sql, async () => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function runTransaction<Result>(sql: SqlConnection, task: Task<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back already. ROLLBACK then fails, and must not mask `error`.
    await Promise.allSettled([sql.execAsync('ROLLBACK')]);
    throw error;
  }
}
