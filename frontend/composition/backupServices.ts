import type { UserScope } from './userScope';

import {
  BackupError,
  checkBackupSize,
  parseBackup,
  serializeBackup,
  type RestoreCounts,
} from '@/lib/backupFile';
import { toLocalDate } from '@/lib/dates';
import { formatPlayHistoryCsv } from '@/lib/playHistoryCsv';
import { createBackup, readRecords } from '@/services/backup/exportRecords';
import { restoreBackup } from '@/services/backup/restoreBackup';

export interface BackupServices {
  shareBackup(): Promise<void>;
  sharePlayHistoryCsv(): Promise<void>;
  /** Resolves to null if the user picks no file. Rejects with a `BackupError` if the file is refused. */
  pickAndRestoreBackup(): Promise<RestoreCounts | null>;
}

export function createBackupServices({ userId, database, adapters }: UserScope): BackupServices {
  const { files, sharing } = adapters;
  return {
    async shareBackup() {
      const backup = await createBackup(await readRecords(database, userId), files);
      const fileName = `pouncer-backup-${toLocalDate(Date.now())}.json`;
      await sharing.shareText(serializeBackup(backup), fileName, 'application/json');
    },

    async sharePlayHistoryCsv() {
      const csv = formatPlayHistoryCsv(await readRecords(database, userId));
      await sharing.shareText(
        csv,
        `pouncer-play-history-${toLocalDate(Date.now())}.csv`,
        'text/csv',
      );
    },

    async pickAndRestoreBackup() {
      const document = await adapters.pickDocument();
      if (!document) return null;
      checkBackupSize(document.sizeBytes);
      const text = await document.readText().catch((cause: unknown) => {
        throw new BackupError('notBackup', { cause });
      });
      return restoreBackup(parseBackup(text), { userId, database, files });
    },
  };
}
