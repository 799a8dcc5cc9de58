import pg from 'pg';
import { getRootCause, StartupError } from '../lib/errors';
import { CONNECT_TIMEOUT_MS } from './database';

const INVALID_AUTHORIZATION_CLASS = '28';

function describeConnectionError(error: unknown, { host, port, user }: pg.Client): string {
  const server = `PostgreSQL at ${host}:${port}`;
  if (!(error instanceof pg.DatabaseError)) {
    const { code, message } = getRootCause(error);
    return `Cannot reach ${server} (${code ?? message}). Start it, or set DATABASE_URL to a running server.`;
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    const urlTemplate = `postgres://USER:PASSWORD@${host}:${port}/DATABASE`;
    return `${server} rejected the credentials of user "${user}". Set DATABASE_URL to ${urlTemplate}.`;
  }
  return `${server} refused the connection: ${error.message}. Check DATABASE_URL.`;
}

/** Opens one connection without query timeouts, for start-up work. Throws a `StartupError` that names the remedy. */
export async function connectClient(url: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(describeConnectionError(error, client), { cause: error });
  }
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}
