import type { KeyValueStorage } from '@halfsies/sync';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { getKeyRange } from './keyRange';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

type Row = { key: string; value: string };

// One operation at a time: writes keep their order, and no query joins another's transaction.
const runExclusively = pLimit(1);
let connection: SQLiteDatabase | undefined;

async function openConnection(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('halfsies.db');
  await database.execAsync(SCHEMA_SQL);
  return database;
}

function runOperation<Result>(operation: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  return runExclusively(async () => {
    connection ??= await openConnection();
    return operation(connection);
  });
}

export const deviceStorage: KeyValueStorage = {
  getItem: (key) =>
    runOperation(async (database) => {
      const row = await database.getFirstAsync<Row>('SELECT * FROM entries WHERE key = ?', [key]);
      return row?.value ?? null;
    }),

  getEntries: (prefix) =>
    runOperation(async (database) => {
      const sql = 'SELECT * FROM entries WHERE key BETWEEN ? AND ? ORDER BY key';
      const rows = await database.getAllAsync<Row>(sql, getKeyRange(prefix));
      return rows.map((row) => [row.key, row.value]);
    }),

  writeEntries: (entries) =>
    runOperation((database) =>
      database.withTransactionAsync(async () => {
        for (const [key, value] of entries) {
          if (value === null) await database.runAsync('DELETE FROM entries WHERE key = ?', [key]);
          else await database.runAsync('REPLACE INTO entries (key, value) VALUES (?, ?)', [key, value]);
        }
      }),
    ),

  deleteByPrefix: (prefix) =>
    runOperation(async (database) => {
      await database.runAsync('DELETE FROM entries WHERE key BETWEEN ? AND ?', getKeyRange(prefix));
    }),
};
