import { use } from 'react';
import { useStore } from 'zustand';

import { SettingsContext } from '@/contexts/SettingsContext';
import type { Settings } from '@/lib/settings';

/** Returns one setting and its setter. The value is stored for the signed-in user. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const store = use(SettingsContext);
  const value = useStore(store, (settings) => settings[key]);
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}
