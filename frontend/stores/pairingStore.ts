import { createStore, type StoreApi } from 'zustand';

import type { PairingState } from '@/lib/pairing';

export type PairingStore = StoreApi<PairingState>;

export function createPairingStore(): PairingStore {
  return createStore<PairingState>(() => ({ status: 'preparing' }));
}
