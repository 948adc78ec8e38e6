import type { QueryClient } from '@tanstack/react-query';

import { createAccountServices, type AccountServices } from './accountServices';
import type { AppServices } from './appServices';
import { createBackupServices, type BackupServices } from './backupServices';
import { createHistoryServices, type HistoryServices } from './historyServices';
import { createPetServices, type PetServices } from './petServices';
import { createPhotoServices, type PhotoServices } from './photoServices';
import { createQueryClient, invalidateTables } from './queryClient';
import { createRobotServices, type RobotServices } from './robotServices';

import type { Unsubscribe } from '@/services/adapters/types';
import { insertUser } from '@/services/database/userRepository';
import { Emitter } from '@/services/emitter';
import { logError, runInBackground } from '@/services/logger';
import { loadSettings, saveSettings } from '@/services/settingsStorage';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';

/** The services and caches of one user. They live from sign-in to sign-out. */
export interface UserServices {
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  account: AccountServices;
  pets: PetServices;
  robot: RobotServices;
  history: HistoryServices;
  photos: PhotoServices;
  backup: BackupServices;
  subscribeToSettingsSaveFailures(listener: () => void): Unsubscribe;
  dispose(): void;
}

export async function createUserServices(app: AppServices, userId: string): Promise<UserServices> {
  const scope = { userId, adapters: app.adapters, database: app.database };
  const [settings] = await Promise.all([loadSettings(userId), insertUser(app.database, userId)]);

  const queryClient = createQueryClient();
  const pets = createPetServices(scope);
  await queryClient.fetchQuery(pets.listQuery);

  const robot = await createRobotServices(scope);
  const photos = createPhotoServices(scope, app.auth);
  const account = createAccountServices(scope, app.auth, {
    stopPlay: robot.stopPlayAndReconcile,
    onPhotosChanged: photos.requestSync,
  });

  const settingsStore = createSettingsStore(settings);
  const settingsSaveFailures = new Emitter();
  const unsubscribeFromSettings = settingsStore.subscribe((changedSettings) => {
    saveSettings(userId, changedSettings).catch((error: unknown) => {
      logError('Saving the settings', error);
      settingsSaveFailures.emit();
    });
  });
  const unsubscribeFromCommits = app.subscribeToCommits((changedTables) =>
    runInBackground('Refetching queries', invalidateTables(queryClient, changedTables)),
  );

  return {
    queryClient,
    settingsStore,
    account,
    pets,
    robot,
    history: createHistoryServices(scope),
    photos,
    backup: createBackupServices(scope),
    subscribeToSettingsSaveFailures: settingsSaveFailures.subscribe,
    dispose() {
      unsubscribeFromCommits();
      unsubscribeFromSettings();
      account.dispose();
      photos.dispose();
      robot.dispose();
      queryClient.clear();
    },
  };
}
