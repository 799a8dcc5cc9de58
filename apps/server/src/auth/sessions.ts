import { randomBytes } from 'node:crypto';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../db/database';
import { sessions } from '../db/schema';
import { RequestError } from '../lib/errors';
import { computeSha256Hex } from '../lib/sha256';

export type Session = { tokenHash: string; userId: string };

const TOKEN_BYTE_COUNT = 32;

const isUnexpired = sql`(${sessions.lastUsedAt} > now() - interval '90 days')`;
/** Renewing at most hourly keeps a write out of most requests. */
const isRenewalDue = sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`;

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.delete(sessions).where(and(eq(sessions.userId, userId), not(isUnexpired)));
  await db.insert(sessions).values({ tokenHash: computeSha256Hex(token), userId });
  return token;
}

export async function authenticateToken(db: Queryable, token: string | undefined): Promise<Session> {
  if (token === undefined) throw new RequestError('unauthorized');
  const tokenHash = computeSha256Hex(token);
  const hasTokenHash = eq(sessions.tokenHash, tokenHash);

  const [session] = await db
    .select({ userId: sessions.userId, isRenewalDue })
    .from(sessions)
    .where(and(hasTokenHash, isUnexpired));
  if (!session) throw new RequestError('unauthorized');
  if (session.isRenewalDue) {
    await db
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(hasTokenHash);
  }
  return { tokenHash, userId: session.userId };
}

/** A query for the token hashes of those `candidates` that are neither deleted nor expired. */
export function selectValidTokenHashes(candidates: Session[]): SQL {
  const tokenHashes = candidates.map((session) => session.tokenHash);
  return sql`
    select token_hash as "tokenHash" from sessions where ${isAnyOf(sessions.tokenHash, tokenHashes)} and ${isUnexpired}`;
}

export async function findValidTokenHashes(db: Queryable, candidates: Session[]): Promise<Set<string>> {
  const { rows } = await db.execute<Pick<Session, 'tokenHash'>>(selectValidTokenHashes(candidates));
  return new Set(rows.map((row) => row.tokenHash));
}

export async function deleteSession(db: Queryable, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
