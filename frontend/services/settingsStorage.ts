import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

function getStorageKey(userId: string): string {
  return `settings/${userId}`;
}

/** Returns the stored settings, with the default for each setting that is not stored. */
export async function loadSettings(userId: string): Promise<Settings> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
}

export function saveSettings(userId: string, settings: Settings): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(settings));
}

export function deleteSettings(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
