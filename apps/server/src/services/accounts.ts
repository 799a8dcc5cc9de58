import type { SignInResponse, User } from '@halfsies/shared';
import { eq } from 'drizzle-orm';
import type { GoogleIdentity } from '../auth/googleIdToken';
import { createSession } from '../auth/sessions';
import { runTransaction, type Database } from '../db/database';
import { users } from '../db/schema';
import { sanitizeDisplayName } from '../lib/displayName';
import { RequestError } from '../lib/errors';
import { lockRooms } from './roomStatus';
import { listRoomCodes, vacateSeats } from './seats';
import { getUser, lockUser } from './users';

const DEFAULT_DISPLAY_NAME = 'Artist';

/** Creates the account on first use. A returning user keeps their stored name. */
export function signInUser(db: Database, { subject, name }: GoogleIdentity): Promise<SignInResponse> {
  const displayName = sanitizeDisplayName(name) ?? DEFAULT_DISPLAY_NAME;
  return runTransaction(db, async (tx) => {
    await tx.insert(users).values({ id: subject, displayName }).onConflictDoNothing();
    return { token: await createSession(tx, subject), user: await getUser(tx, subject) };
  });
}

export async function renameUser(db: Database, userId: string, name: string): Promise<User> {
  const displayName = sanitizeDisplayName(name);
  if (displayName === null) throw new RequestError('invalid_payload', 'Enter a name');
  await db.update(users).set({ displayName }).where(eq(users.id, userId));
  return { id: userId, displayName };
}

/** Sessions, saved colors and bans are deleted by cascade; strokes stay. Returns the codes of the user's rooms. */
export function deleteAccount(db: Database, userId: string): Promise<string[]> {
  return runTransaction(db, async (tx) => {
    await lockUser(tx, userId);
    const codes = await listRoomCodes(tx, userId);
    await lockRooms(tx, codes);
    await vacateSeats(tx, userId, codes);
    await tx.delete(users).where(eq(users.id, userId));
    return codes;
  });
}
