import { createAuthServices, type AuthServices } from './authServices';

import type { Adapters, Unsubscribe } from '@/services/adapters/types';
import { createDatabase, type Database, type TableName } from '@/services/database/database';
import { Emitter } from '@/services/emitter';

/** The services that live as long as the app. */
export interface AppServices {
  adapters: Adapters;
  database: Database;
  auth: AuthServices;
  subscribeToCommits(listener: (changedTables: TableName[]) => void): Unsubscribe;
  dispose(): void;
}

export async function createAppServices(adapters: Adapters): Promise<AppServices> {
  const commits = new Emitter<TableName[]>();
  const database = await createDatabase(await adapters.openDatabase(), (changedTables) =>
    commits.emit(changedTables),
  );
  const auth = await createAuthServices(adapters, database);

  return {
    adapters,
    database,
    auth,
    subscribeToCommits: commits.subscribe,
    dispose: auth.dispose,
  };
}
