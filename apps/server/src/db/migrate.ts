import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectClient } from './client';

/** Applies pending migrations. The advisory lock lets several processes start at once. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = await connectClient(url);
  try {
    await client.query(`select pg_advisory_lock(hashtext('halfsies migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
