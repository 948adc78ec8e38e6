import type { Unsubscribe } from './adapters/types';

/** Calls `listener` when `signal` aborts, or at once if it has aborted. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Settles as `task` does, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(task: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(new Error('The signal aborted')));
    task.then(resolve, reject).finally(unsubscribe);
  });
}
