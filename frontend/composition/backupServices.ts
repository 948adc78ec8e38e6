import type { UserScope } from './userScope';

import { checkBackupSize, parseBackup, serializeBackup } from '@/lib/backupFile';
import { toLocalDate } from '@/lib/dates';
import { formatPlayHistoryCsv } from '@/lib/playHistoryCsv';
import { createBackup, readRecords } from '@/services/backup/exportRecords';
import { restoreBackup } from '@/services/backup/restoreBackup';

export type RestoreResult = 'cancelled' | 'restored' | 'unchanged';

export interface BackupServices {
  shareBackup(): Promise<void>;
  sharePlayHistoryCsv(): Promise<void>;
  /** Lets the user pick a file. Rejects with a `BackupError` if the file is refused. */
  pickAndRestoreBackup(): Promise<RestoreResult>;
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
      if (!document) return 'cancelled';
      checkBackupSize(document.sizeBytes);
      const backup = parseBackup(await document.readText());
      return (await restoreBackup(backup, { userId, database, files })) ? 'restored' : 'unchanged';
    },
  };
}
