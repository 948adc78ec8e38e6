import { Mutex } from 'async-mutex';

import { EMPTY_AUTH_RECORD, type AuthRecord, type AuthState } from '@/lib/auth';
import type { SecureStorage } from '@/services/adapters/types';

const STORAGE_KEY = 'auth';

export interface AuthStorage {
  getRecord(): AuthRecord;
  /** Runs transitions one at a time. A result takes effect only after it is stored. */
  updateRecord(transition: (record: AuthRecord) => AuthRecord): Promise<void>;
}

/** A read error propagates: it must not be taken for a sign-out. */
export async function loadAuthRecord(storage: SecureStorage): Promise<AuthRecord> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as AuthRecord) : EMPTY_AUTH_RECORD;
}

export function saveAuthRecord(storage: SecureStorage, record: AuthRecord): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(record));
}

export function createAuthStorage(
  storage: SecureStorage,
  initialRecord: AuthRecord,
  onStateChange: (state: AuthState) => void,
): AuthStorage {
  const mutex = new Mutex();
  let record = initialRecord;
  return {
    getRecord: () => record,
    updateRecord: (transition) =>
      mutex.runExclusive(async () => {
        const nextRecord = transition(record);
        if (nextRecord === record) return;
        await saveAuthRecord(storage, nextRecord);
        record = nextRecord;
        onStateChange(record.state);
      }),
  };
}
