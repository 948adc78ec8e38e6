import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Runs a script's entry function. A failure prints only its message and exits with status 1. */
export function runScript(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs a command to completion and throws if it fails. `env` extends the current environment. */
export function runCommand(
  [executable, ...parameters]: [string, ...string[]],
  { env, ...options }: Omit<SpawnSyncOptions, 'env'> & { env?: Record<string, string> },
): void {
  const { error, signal, status } = spawnSync(executable, parameters, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) {
    const reason = error?.message ?? signal ?? `exit status ${status}`;
    throw new Error(`"${[executable, ...parameters].join(' ')}" failed: ${reason}`);
  }
}
