import { createStore, type StoreApi } from 'zustand';

import type { ServerAccess } from '@/lib/photos';

export interface PhotoState {
  serverAccess: ServerAccess;
  /** The result of the latest read of the change feed. `unknown` lasts until the first one ends. */
  feedStatus: 'unknown' | 'synced' | 'failed';
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(): PhotoStore {
  return createStore<PhotoState>(() => ({ serverAccess: 'offline', feedStatus: 'unknown' }));
}
