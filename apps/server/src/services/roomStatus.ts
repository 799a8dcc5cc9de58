import type { RoomStatus } from '@halfsies/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { LockConfig } from 'drizzle-orm/pg-core';
import { isAnyOf, type Queryable } from '../db/database';
import { rooms } from '../db/schema';

/** Inactivity is evaluated on every read, so closing a room needs no timer. */
const effectiveStatus = sql<RoomStatus>`
  case when ${rooms.lastActiveAt} < now() - interval '30 days' then 'closed' else ${rooms.status} end`;

export const ROOM_COLUMNS = { code: rooms.code, status: effectiveStatus, rev: rooms.rev };

/** Every change to a room's seats or strokes holds this lock. The fixed order prevents deadlocks. */
export async function lockRooms(tx: Queryable, codes: string[], config?: LockConfig) {
  return tx
    .select(ROOM_COLUMNS)
    .from(rooms)
    .where(isAnyOf(rooms.code, codes))
    .orderBy(rooms.code)
    .for('no key update', config);
}

/** Restarts the inactivity period, unless the room has already closed. */
export async function recordRoomActivity(db: Queryable, code: string): Promise<void> {
  await db
    .update(rooms)
    .set({ lastActiveAt: sql`now()` })
    .where(and(eq(rooms.code, code), ne(effectiveStatus, 'closed')));
}
