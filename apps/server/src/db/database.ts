import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { getRootCause, RequestError } from '../lib/errors';
import type { Logger } from '../lib/logger';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const CONNECT_TIMEOUT_MS = 5_000;
export const LOCK_TIMEOUT_MS = 3_000;

/** SQLSTATE classes: connection exception, insufficient resources, lock not available, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|55|57)/;

export function openDatabase(url: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'halfsies',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: 7_000,
    // Client-side, for a link that has gone silent.
    query_timeout: 8_000,
    // Releases the room locks of a process that has hung.
    idle_in_transaction_session_timeout: 10_000,
  });
  // Without a listener, an error on an idle or a checked-out client ends the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', (error) => logger.debug({ err: error }, 'Database client failed')));
  return drizzle(pool);
}

/** Unlike `db.transaction`, discards the client after a fault: one that timed out may still be in its transaction. */
export async function runTransaction<Result>(db: Database, work: (tx: Queryable) => Promise<Result>): Promise<Result> {
  const client = await db.$client.connect();
  let isFaulty = false;
  try {
    return await drizzle(client).transaction(work);
  } catch (error) {
    isFaulty = !(error instanceof RequestError);
    throw error;
  } finally {
    client.release(isFaulty);
  }
}

/** True if PostgreSQL rejected the statement itself, as opposed to being unreachable or overloaded. */
export function isStatementError(error: unknown): boolean {
  const cause = getRootCause(error);
  return cause instanceof pg.DatabaseError && !OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
}

/** Like `inArray`, but with one array parameter, so the number of values is unlimited. */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)])})`;
}
