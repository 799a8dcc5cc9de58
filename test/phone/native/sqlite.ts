import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

/** The part of expo-sqlite that the app uses, on a real SQLite file. */
export async function openDatabaseAsync(name: string) {
  const database = new Database(join(device.directory, name));
  // This build has no shared memory, which a write-ahead log needs in any other locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  device.database = database;

  return {
    execAsync: async (sql: string) => database.exec(sql),
    runAsync: async (sql: string, values: string[]) => database.run(sql, values),
    getFirstAsync: async (sql: string, values: string[]) => database.get(sql, values),
    getAllAsync: async (sql: string, values: string[]) => database.all(sql, values),
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
