import type { Unsubscribe } from '@/services/adapters/types';

/** Calls `listener` when `signal` aborts, or at once if it has aborted. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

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

/** Settles as `task` does, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(task: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(new Error('The signal aborted')));
    task.then(resolve, reject).finally(unsubscribe);
  });
}
