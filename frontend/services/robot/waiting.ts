import { subscribeToAbort } from '@/services/abortSignal';
import type { Unsubscribe } from '@/services/adapters/types';

/**
 * Resolves to the first value that `subscribe` reports, or to null on a timeout or an abort.
 * `subscribe` must report asynchronously.
 */
export function waitForValue<Value>(
  subscribe: (report: (value: Value) => void) => Unsubscribe,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Value | null> {
  if (signal.aborted) return Promise.resolve(null);
  return new Promise((resolve) => {
    const timeout = setTimeout(() => finish(null), timeoutMs);
    const subscriptions = [subscribe(finish), subscribeToAbort(signal, () => finish(null))];
    function finish(value: Value | null): void {
      clearTimeout(timeout);
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      resolve(value);
    }
  });
}

/** Resolves after `delayMs`, or earlier on an abort. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  await waitForValue(() => () => {}, delayMs, signal);
}
