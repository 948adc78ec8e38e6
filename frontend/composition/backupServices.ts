import type { UserScope } from './userScope';

export type BackupServices = object;

export function createBackupServices(_scope: UserScope): BackupServices {
  return {};
}
