import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { connectClient } from '../../apps/server/src/db/client';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runAdminStatement,
} from '../../dev/server/database';

export type RunSql = <Row extends pg.QueryResultRow = Record<string, unknown>>(
  statement: string,
  values?: unknown[],
) => Promise<Row[]>;

export type TestDatabase = { url: string; runSql: RunSql; drop: () => Promise<void> };

/** Each statement uses its own connection, so there is nothing to close and a test may terminate all backends. */
export function createSqlRunner(databaseUrl: string): RunSql {
  return async <Row extends pg.QueryResultRow>(statement: string, values?: unknown[]) => {
    const client = await connectClient(databaseUrl);
    try {
      return (await client.query<Row>(statement, values)).rows;
    } finally {
      await client.end();
    }
  };
}

/** Creates an empty database with a unique name on the server that `DATABASE_URL` names. A server migrates it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `halfsies_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    runSql: createSqlRunner(url),
    drop: () => runAdminStatement(url, `drop database if exists ${name} with (force)`),
  };
}
