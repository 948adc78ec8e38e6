import type { Adapters } from '@/services/adapters/types';
import { createDatabase, type Database } from '@/services/database/database';

import { loadSampleHistory, type SampleHistoryOptions } from './sampleHistory';
import { loadSamplePhotos, type SamplePhotoOptions } from './samplePhotos';

/** Lets the stopped app's last transaction finish. */
const SHUTDOWN_DELAY_MS = 200;

/** Each loader fills every account on the phone, and restarts the app. */
export interface SampleDataLoaders {
  loadSampleHistory(options?: SampleHistoryOptions): Promise<void>;
  /** Works only in a browser. */
  loadSamplePhotos(options?: SamplePhotoOptions): Promise<void>;
}

export function createSampleDataLoaders(
  adapters: Adapters,
  setIsAppRunning: (isRunning: boolean) => void,
): SampleDataLoaders {
  /** The app is stopped meanwhile, because it shares the connection and caches its queries. */
  async function loadForEachUser(
    load: (database: Database, userId: string) => Promise<void>,
  ): Promise<void> {
    setIsAppRunning(false);
    try {
      await new Promise((resolve) => setTimeout(resolve, SHUTDOWN_DELAY_MS));
      const database = await createDatabase(await adapters.openDatabase(), () => {});
      const users = await database.read((sql) =>
        sql.getAllAsync<{ id: string }>('SELECT id FROM users', []),
      );
      for (const user of users) await load(database, user.id);
    } finally {
      setIsAppRunning(true);
    }
  }

  return {
    loadSampleHistory: (options) =>
      loadForEachUser((database, userId) => loadSampleHistory(database, userId, options)),
    loadSamplePhotos: (options) =>
      loadForEachUser((database, userId) =>
        loadSamplePhotos(database, adapters.files, userId, options),
      ),
  };
}
