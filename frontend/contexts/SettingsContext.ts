import { createContext } from 'react';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import { createSettingsStore } from '@/stores/settingsStore';

/** The signed-in user's settings. Screens before sign-in read the defaults. */
export const SettingsContext = createContext(createSettingsStore(DEFAULT_SETTINGS));
