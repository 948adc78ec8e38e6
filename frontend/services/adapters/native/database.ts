import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/adapters/types';

export function openDeviceDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync('pouncer.db');
}
