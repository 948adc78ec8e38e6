import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/adapters/types';

/**
 * Returns a function that opens the database once, and then resolves to that connection. On
 * Android, two opened objects share a native handle, which closes when either is garbage collected.
 */
export function createDatabaseOpener(): () => Promise<SqlConnection> {
  let connection: Promise<SqlConnection> | null = null;
  return async () => {
    connection ??= openDatabaseAsync('pouncer.db');
    try {
      return await connection;
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
