import type { FileStorage } from '@/services/adapters/types';
import type { Database } from '@/services/database/database';

// Account deletion removes the user's rows and files. A late response must not create them again.

function assertNotDisposed(disposalSignal: AbortSignal): void {
  if (disposalSignal.aborted) throw new Error('Cannot write: the photo services are disposed');
}

/** Returns a database whose transactions reject once `disposalSignal` has aborted. */
export function guardDatabase(database: Database, disposalSignal: AbortSignal): Database {
  return {
    read: database.read,
    write: (changedTables, task) =>
      database.write(changedTables, (sql) => {
        assertNotDisposed(disposalSignal);
        return task(sql);
      }),
  };
}

export type SyncFiles = Pick<FileStorage, 'hasFile' | 'writeBytes' | 'deleteFile'>;

/** Returns file storage whose writes reject once `disposalSignal` has aborted. */
export function guardFiles(files: FileStorage, disposalSignal: AbortSignal): SyncFiles {
  return {
    hasFile: (path) => files.hasFile(path),
    deleteFile: (path) => files.deleteFile(path),
    async writeBytes(path, bytes) {
      assertNotDisposed(disposalSignal);
      await files.writeBytes(path, bytes);
    },
  };
}
