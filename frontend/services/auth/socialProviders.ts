import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SocialProvider } from '@/lib/auth';
import { sendRequest, type ApiClient } from '@/services/api/client';
import { runInBackground } from '@/services/logger';

const STORAGE_KEY = 'socialProviders';

/** Returns the server's providers, and caches them. */
export async function fetchProviders(client: ApiClient): Promise<SocialProvider[]> {
  const providers = await sendRequest((signal) => client.GET('/auth/providers', { signal }));
  runInBackground(
    'Caching the social providers',
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(providers)),
  );
  return providers;
}

/** Returns the result of the last successful `fetchProviders`, or null. */
export async function loadCachedProviders(): Promise<SocialProvider[] | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as SocialProvider[]) : null;
}
