import { serve } from '@hono/node-server';

import { runScript } from '../../scripts/support/commands';
import { createStandInApi } from '../servers/standInApi';

import { assertPortsFree } from './support/prerequisites';
import { createMetroCommand, runProcesses } from './support/processes';
import { getDevStack } from './support/stack';

runScript(async () => {
  const stack = getDevStack();
  await assertPortsFree(stack.host, [stack.ports.api, stack.ports.app]);
  const api = createStandInApi();
  serve({ fetch: (request) => api.fetch(request), hostname: stack.host, port: stack.ports.api });

  console.log(`App: ${stack.appUrl}\nStand-in API: ${stack.apiUrl}`);
  await runProcesses([createMetroCommand(stack)]);
});
