import { useSyncExternalStore } from 'react';

import { toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/models';
import { subscribeToForeground } from '@/services/foreground';

const POLL_INTERVAL_MS = 30_000;

// Polling also detects a changed clock or time zone, which a timer set for midnight would miss.
function subscribe(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(onChange);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Returns the current local date, and re-renders when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribe, () => toLocalDate(Date.now()));
}
