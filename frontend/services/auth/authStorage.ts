import type { AuthState } from '@/lib/auth';
import type { SecureStorage } from '@/services/adapters/types';

const STORAGE_KEY = 'auth';

/** A read error propagates: it must not be taken for a sign-out. */
export async function loadAuthState(storage: SecureStorage): Promise<AuthState> {
  const json = await storage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as AuthState) : { status: 'signedOut' };
}

export function saveAuthState(storage: SecureStorage, state: AuthState): Promise<void> {
  if (state.status === 'signedOut') return storage.deleteItem(STORAGE_KEY);
  return storage.setItem(STORAGE_KEY, JSON.stringify(state));
}
