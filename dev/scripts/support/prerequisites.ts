import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { BACKEND_DIRECTORY } from '../../../scripts/support/paths';

const CONNECT_TIMEOUT_MS = 5000;
const DEFAULT_REDIS_PORT = 6379;

export async function assertPortsFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      throw new Error(
        code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the process that holds it, or set DEV_BASE_PORT.`
          : `Cannot listen on ${host}:${port} (${code}). DEV_HOST must be this computer's address.`,
      );
    }
    await once(server.close(), 'close');
  }
}

export async function assertRedisReachable(redisUrl: string): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl);
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot reach Redis at ${host} (${code}). Start it, or set REDIS_URL.`);
  } finally {
    socket.destroy();
  }
}

export function assertServerPackagesInstalled(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import pouncer'], {
    cwd: BACKEND_DIRECTORY,
  });
  if (error) {
    throw new Error(`Cannot run Poetry (${error.message}). Install Poetry 2.2 or later.`);
  }
  if (status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry --directory backend install");
  }
}
