import { Client, escapeIdentifier } from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

/** Connects to the server's `postgres` database, from which others can be created and dropped. */
async function withMaintenanceClient(
  databaseUrl: string,
  action: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await action(client, databaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const query = 'SELECT 1 FROM pg_database WHERE datname = $1';
    const { rowCount } = await client.query(query, [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
