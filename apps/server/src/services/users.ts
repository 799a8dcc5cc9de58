import type { User } from '@halfsies/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { users } from '../db/schema';
import { RequestError } from '../lib/errors';

function selectUser(db: Queryable, userId: string) {
  return db.select({ id: users.id, displayName: users.displayName }).from(users).where(eq(users.id, userId));
}

export async function getUser(db: Queryable, userId: string): Promise<User> {
  const [user] = await selectUser(db, userId);
  if (!user) throw new RequestError('unauthorized');
  return user;
}

/** Serializes one account's transactions, including its deletion. Take this lock before any room lock. */
export async function lockUser(tx: Queryable, userId: string): Promise<void> {
  const [user] = await selectUser(tx, userId).for('no key update');
  if (!user) throw new RequestError('unauthorized');
}
