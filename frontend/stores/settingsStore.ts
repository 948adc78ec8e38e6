import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/lib/settings';

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(settings: Settings): SettingsStore {
  return createStore(() => settings);
}
