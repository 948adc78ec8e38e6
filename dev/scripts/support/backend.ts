import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';

import { runCommand } from '../../../scripts/support/commands';
import { BACKEND_DIRECTORY } from '../../../scripts/support/paths';
import { startMailSink } from '../../servers/mailSink';
import { OAUTH_CLIENT } from '../../testLogins';

import { createDatabaseIfMissing } from './database';
import {
  assertPortsFree,
  assertRedisReachable,
  assertServerPackagesInstalled,
} from './prerequisites';
import { LOOPBACK_HOST, type Stack } from './stack';

/** Both are served by the local OAuth provider, each in the response mode of its vendor. */
const OAUTH_PROVIDERS = [
  { id: 'google', displayName: 'Google', responseMode: 'query' },
  { id: 'apple', displayName: 'Apple', responseMode: 'form_post' },
];

function getOAuthEnvironment({ oauthUrl }: Stack): Record<string, string> {
  return Object.fromEntries(
    OAUTH_PROVIDERS.flatMap(({ id, displayName, responseMode }) => {
      const prefix = `OAUTH_PROVIDERS__${id.toUpperCase()}__`;
      return [
        [`${prefix}DISPLAY_NAME`, displayName],
        [`${prefix}CLIENT_ID`, OAUTH_CLIENT.id],
        [`${prefix}CLIENT_SECRET`, OAUTH_CLIENT.secret],
        [`${prefix}DISCOVERY_URL`, `${oauthUrl}/.well-known/openid-configuration`],
        [`${prefix}RESPONSE_MODE`, responseMode],
      ];
    }),
  );
}

function getBackendEnvironment(stack: Stack): Record<string, string> {
  const appOrigins = [stack.appUrl, `http://${stack.host}:${stack.ports.app}`];
  return {
    DATABASE_URL: stack.databaseUrl,
    REDIS_URL: stack.redisUrl,
    REDIS_KEY_PREFIX: `pouncer_${stack.name}`,
    JWT_SECRET: 'development-secret-for-local-servers-only',
    PUBLIC_URL: stack.apiUrl,
    PHOTO_DIRECTORY: path.join(stack.dataDirectory, 'photos'),
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`,
    MAIL_FROM: 'Pouncer <no-reply@example.com>',
    CORS_ORIGINS: JSON.stringify(appOrigins),
    EXTRA_REDIRECT_URIS: JSON.stringify(appOrigins.map((origin) => `${origin}/auth/callback`)),
    // Every browser test signs up a new account from the same IP address.
    SIGNUP_RATE_LIMIT: '10000/hour',
    CELERY_BEAT_SCHEDULE_PATH: path.join(stack.dataDirectory, 'celerybeat-schedule'),
    PYTHONUNBUFFERED: '1',
    ...getOAuthEnvironment(stack),
  };
}

export async function assertBackendCanStart({ host, ports, redisUrl }: Stack): Promise<void> {
  await assertPortsFree(host, [ports.api, ports.oauth]);
  await assertPortsFree(LOOPBACK_HOST, [ports.smtp, ports.inbox, ports.app]);
  await assertRedisReachable(redisUrl);
  assertServerPackagesInstalled();
}

/** Creates and migrates the database, and starts the mail sink and OAuth provider in this process. */
export async function prepareBackend(stack: Stack): Promise<void> {
  await createDatabaseIfMissing(stack.databaseUrl);
  await mkdir(path.join(stack.dataDirectory, 'photos'), { recursive: true });
  runCommand(['poetry', 'run', 'alembic', 'upgrade', 'head'], {
    cwd: BACKEND_DIRECTORY,
    env: getBackendEnvironment(stack),
  });
  startMailSink(LOOPBACK_HOST, stack.ports.smtp, stack.ports.inbox);
  // Loaded late, because its start-up warnings would bury the message of a failed check.
  const { startOAuthProvider } = await import('../../servers/oauthProvider');
  startOAuthProvider(
    new URL(stack.oauthUrl),
    OAUTH_PROVIDERS.map(({ id }) => `${stack.apiUrl}/auth/social/${id}/callback`),
  );
}

export function createBackendCommands(
  stack: Stack,
  uvicornOptions: string,
): ConcurrentlyCommandInput[] {
  const commands = {
    api: `uvicorn --factory pouncer.main:create_app --host ${stack.host} --port ${stack.ports.api} ${uvicornOptions}`,
    worker: `celery --quiet --app pouncer.worker worker --pool solo --beat --schedule "$CELERY_BEAT_SCHEDULE_PATH"`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: BACKEND_DIRECTORY,
    env: getBackendEnvironment(stack),
  }));
}
