import path from 'node:path';

import { DEV_DIRECTORY } from '../../../scripts/support/paths';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_BASE_PORT = 8000;
const DEFAULT_METRO_PORT = 8081;
const E2E_PORT_OFFSET = 10;
const DEFAULT_DATABASE_URL = `postgresql://postgres:postgres@${LOOPBACK_HOST}:5432/pouncer_dev`;
const DEFAULT_REDIS_URL = `redis://${LOOPBACK_HOST}:6379/0`;

/** The addresses and storage of one set of local servers. Several stacks can run side by side. */
export interface Stack {
  name: string;
  /** The address on which the API and the OAuth provider listen. */
  host: string;
  ports: { api: number; oauth: number; smtp: number; inbox: number; app: number };
  apiUrl: string;
  oauthUrl: string;
  inboxUrl: string;
  appUrl: string;
  databaseUrl: string;
  redisUrl: string;
  dataDirectory: string;
}

function getBasePort(): number {
  const setting = process.env.DEV_BASE_PORT;
  const basePort = Number(setting || DEFAULT_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65000) {
    throw new RangeError(`DEV_BASE_PORT must be an integer in [1024, 65000], got ${setting}`);
  }
  return basePort;
}

function getDatabaseUrl(nameSuffix: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url || url.pathname.length <= 1) {
    throw new Error('DATABASE_URL must have the form postgresql://user:password@host/database');
  }
  url.pathname += nameSuffix;
  return url.href;
}

function createStack(purpose: 'dev' | 'e2e', host: string, basePort: number): Stack {
  const isDefault = purpose === 'dev' && basePort === DEFAULT_BASE_PORT;
  const name = `${purpose}_${basePort}`;
  const databaseSuffix = purpose === 'dev' ? `_${basePort}` : `_${name}`;
  const ports = {
    api: basePort,
    oauth: basePort + 1,
    smtp: basePort + 2,
    inbox: basePort + 3,
    app: isDefault ? DEFAULT_METRO_PORT : basePort + 4,
  };
  return {
    name,
    host,
    ports,
    apiUrl: `http://${host}:${ports.api}`,
    oauthUrl: `http://${host}:${ports.oauth}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    appUrl: `http://localhost:${ports.app}`,
    databaseUrl: getDatabaseUrl(isDefault ? '' : databaseSuffix),
    redisUrl: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    dataDirectory: path.join(DEV_DIRECTORY, '.data', name),
  };
}

export function getDevStack(): Stack {
  return createStack('dev', process.env.DEV_HOST || LOOPBACK_HOST, getBasePort());
}

export function getE2eStack(): Stack {
  return createStack('e2e', LOOPBACK_HOST, getBasePort() + E2E_PORT_OFFSET);
}
