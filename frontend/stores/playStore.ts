import { createStore, type StoreApi } from 'zustand';

import type { PlaySnapshot } from '@/lib/play';

/** A running play changes with each telemetry frame: select primitives from it. */
export type PlayStore = StoreApi<PlaySnapshot>;

export function createPlayStore(): PlayStore {
  return createStore<PlaySnapshot>(() => ({
    play: { status: 'idle' },
    isStopPending: false,
    endedEntryId: null,
    provisionalPlaySession: null,
  }));
}
