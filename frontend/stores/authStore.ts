import { createStore, type StoreApi } from 'zustand';

import type { AuthState } from '@/lib/auth';

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(state: AuthState): AuthStore {
  return createStore(() => state);
}
