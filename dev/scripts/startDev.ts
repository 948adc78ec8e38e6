import { runScript } from '../../scripts/support/commands';

import { assertBackendCanStart, createBackendCommands, prepareBackend } from './support/backend';
import { createMetroCommand, runProcesses } from './support/processes';
import { getDevStack } from './support/stack';

runScript(async () => {
  const stack = getDevStack();
  await assertBackendCanStart(stack);
  await prepareBackend(stack);

  console.log(`App: ${stack.appUrl}\nAPI: ${stack.apiUrl}\nMail: ${stack.inboxUrl}/messages`);
  await runProcesses([
    ...createBackendCommands(stack, '--reload --reload-dir src'),
    createMetroCommand(stack),
  ]);
});
