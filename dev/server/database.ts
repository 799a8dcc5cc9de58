import pg from 'pg';
import { connectClient, getDatabaseName } from '../../apps/server/src/db/client';
import { getRootCause, StartupError } from '../../apps/server/src/lib/errors';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/halfsies';

const UNDEFINED_DATABASE_CODE = '3D000';
/** Either means that a concurrent process created the database first. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

export function replaceDatabaseName(url: string, databaseName: string): string {
  return Object.assign(new URL(url), { pathname: `/${databaseName}` }).href;
}

/** Runs `statement` in the maintenance database of the server that `url` names. */
export async function runAdminStatement(url: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(url, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function checkDatabaseExists(url: string): Promise<boolean> {
  try {
    await (await connectClient(url)).end();
    return true;
  } catch (error) {
    if (getRootCause(error).code === UNDEFINED_DATABASE_CODE) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  if (await checkDatabaseExists(url)) return;
  const identifier = pg.escapeIdentifier(getDatabaseName(url));
  try {
    await runAdminStatement(url, `create database ${identifier} encoding 'UTF8' template template0`);
  } catch (error) {
    const { code = '', message } = getRootCause(error);
    if (DUPLICATE_DATABASE_CODES.includes(code)) return;
    throw new StartupError(`Cannot create the database ${identifier}: ${message}. Create it, or set DATABASE_URL.`);
  }
}
