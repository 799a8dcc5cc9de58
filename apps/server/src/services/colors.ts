import { MAX_SAVED_COLORS, type SavedColor } from '@halfsies/shared';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { savedColors } from '../db/schema';
import { RequestError } from '../lib/errors';
import { lockUser } from './users';

/** Returns the colors oldest first. */
export async function listSavedColors(db: Queryable, userId: string): Promise<SavedColor[]> {
  const rows = await db.select().from(savedColors).where(eq(savedColors.userId, userId)).orderBy(savedColors.addedAt);
  return rows.map(({ hex, addedAt }) => ({ hex, addedAt: addedAt.toISOString() }));
}

export function addSavedColor(db: Database, userId: string, hex: string): Promise<SavedColor[]> {
  return runTransaction(db, async (tx) => {
    await lockUser(tx, userId);
    const colors = await listSavedColors(tx, userId);
    if (colors.some((color) => color.hex === hex)) return colors;
    if (colors.length >= MAX_SAVED_COLORS) throw new RequestError('saved_color_limit');
    await tx.insert(savedColors).values({ userId, hex });
    return listSavedColors(tx, userId);
  });
}

export async function removeSavedColor(db: Database, userId: string, hex: string): Promise<SavedColor[]> {
  await db.delete(savedColors).where(and(eq(savedColors.userId, userId), eq(savedColors.hex, hex)));
  return listSavedColors(db, userId);
}
