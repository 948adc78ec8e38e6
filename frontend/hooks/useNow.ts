import { useEffect, useState } from 'react';

import type { Timestamp } from '@/lib/models';

/** Returns the current time, and re-renders every `intervalMs`. */
export function useNow(intervalMs: number): Timestamp {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
