/** Logs a failure that has no user-facing handling. `operation` names what failed. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Runs `task` without awaiting it, and logs its rejection. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
