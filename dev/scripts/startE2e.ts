import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, runScript } from '../../scripts/support/commands';
import { DEV_DIRECTORY } from '../../scripts/support/paths';
import { startStaticServer } from '../servers/staticServer';

import { assertBackendCanStart, createBackendCommands, prepareBackend } from './support/backend';
import { dropDatabase } from './support/database';
import { runProcesses } from './support/processes';
import { getE2eStack, LOOPBACK_HOST, type Stack } from './support/stack';

async function exportWebApp({ apiUrl, dataDirectory }: Stack): Promise<string> {
  const outputDirectory = path.join(dataDirectory, 'web');
  // Metro caches modules in TMPDIR with EXPO_PUBLIC_ values inlined, so each API URL needs its own.
  const cacheDirectory = path.join(dataDirectory, 'cache');
  await mkdir(cacheDirectory, { recursive: true });
  runCommand(
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env: { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: cacheDirectory } },
  );
  return outputDirectory;
}

async function deleteServerData({ databaseUrl, dataDirectory }: Stack): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(path.join(dataDirectory, 'photos'), { recursive: true, force: true });
}

runScript(async () => {
  const stack = getE2eStack();
  await assertBackendCanStart(stack);
  // A run that was killed leaves its data behind.
  await deleteServerData(stack);
  startStaticServer(await exportWebApp(stack), LOOPBACK_HOST, stack.ports.app);
  try {
    await prepareBackend(stack);
    await runProcesses(createBackendCommands(stack, '--log-level warning'));
  } finally {
    await deleteServerData(stack);
  }
});
