import { use, useCallback } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { SettingsContext } from '@/contexts/SettingsContext';

/** Returns a stable function that triggers the press haptic, if the vibration setting is on. */
export function useHaptic(): () => void {
  const adapters = useAdapters();
  const settingsStore = use(SettingsContext);
  return useCallback(() => {
    if (settingsStore.getState().isVibrationEnabled) adapters.triggerHaptic();
  }, [adapters, settingsStore]);
}
