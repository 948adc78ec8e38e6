import { concurrently, type CloseEvent, type ConcurrentlyCommandInput } from 'concurrently';

import { DEV_DIRECTORY } from '../../../scripts/support/paths';

import { LOOPBACK_HOST, type Stack } from './stack';

const KILL_TIMEOUT_MS = 5000;

export function createMetroCommand({ host, ports, apiUrl }: Stack): ConcurrentlyCommandInput {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return {
    name: 'metro',
    command: `expo start --dev-client --scheme pouncer ${hostOption} --port ${ports.app}`,
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    // Expo needs the terminal for its QR code and keyboard shortcuts.
    raw: true,
  };
}

/** Runs the commands until one exits or a signal arrives, then stops them all. */
export async function runProcesses(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: 'auto',
    successCondition: 'first',
  });
  // The promise rejects with the same list of events.
  const closeEvents = await result.catch((events: CloseEvent[]) => events);
  const failure = closeEvents.find(({ killed, exitCode }) => !killed && exitCode !== 0);
  if (failure) throw new Error(`${failure.command.name} exited with status ${failure.exitCode}.`);
}
