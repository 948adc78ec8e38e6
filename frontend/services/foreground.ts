import { AppState } from 'react-native';

import type { Unsubscribe } from './adapters/types';

/**
 * Calls `listener` with the current value and on each AppState change. iOS's `inactive` state
 * (a system prompt, the app switcher) counts as foreground, because timers still run in it.
 */
export function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}
