import { GUEST_ZONE, HOST_ZONE, type Zone } from '@halfsies/shared';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isAnyOf, runTransaction, type Database, type Queryable } from '../db/database';
import { bans, rooms, seats } from '../db/schema';
import { RequestError } from '../lib/errors';
import { lockRooms } from './roomStatus';

export type Seat = { id: string; roomCode: string; zone: Zone };

/** Throws the same error for an unknown room as for another user's room, so it reveals no codes. */
export async function getSeat(db: Queryable, userId: string, code: string): Promise<Seat> {
  const [seat] = await db
    .select({ id: seats.id, roomCode: seats.roomCode, zone: seats.zone })
    .from(seats)
    .where(and(eq(seats.userId, userId), eq(seats.roomCode, code)));
  if (!seat) throw new RequestError('not_a_member');
  return seat;
}

/** Returns the id of the user who holds each occupied zone. */
export async function getMemberIds(db: Queryable, code: string): Promise<Partial<Record<Zone, string>>> {
  const rows = await db
    .select()
    .from(seats)
    .where(and(eq(seats.roomCode, code), isNotNull(seats.userId)));
  return Object.fromEntries(rows.map((seat) => [seat.zone, seat.userId]));
}

export async function listRoomCodes(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.select({ code: seats.roomCode }).from(seats).where(eq(seats.userId, userId));
  return rows.map((row) => row.code);
}

/** The caller holds the locks of the rooms in `codes`. */
export async function vacateSeats(tx: Queryable, userId: string, codes: string[]): Promise<void> {
  await tx
    .update(seats)
    .set({ userId: null })
    .where(and(eq(seats.userId, userId), isAnyOf(seats.roomCode, codes)));
  const statusFromSeats = sql`(
    select case when count(*) = 0 then 'closed' when bool_or(zone = ${GUEST_ZONE}) then 'active' else 'waiting' end
    from seats where room_code = rooms.code and user_id is not null
  )::room_status`;
  await tx.update(rooms).set({ status: statusFromSeats }).where(isAnyOf(rooms.code, codes));
}

/** Vacates the caller's own seat, or lets the host remove and ban the guest. */
export function removeMember(db: Database, callerId: string, code: string, zone: Zone): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockRooms(tx, [code]);
    const callerSeat = await getSeat(tx, callerId, code);
    if (callerSeat.zone === zone) return vacateSeats(tx, callerId, [code]);
    if (callerSeat.zone !== HOST_ZONE) throw new RequestError('host_only');

    const guestId = (await getMemberIds(tx, code))[GUEST_ZONE];
    if (guestId === undefined) return;
    await vacateSeats(tx, guestId, [code]);
    await tx.insert(bans).values({ userId: guestId, roomCode: code });
  });
}

export async function isUserBanned(db: Queryable, userId: string, code: string): Promise<boolean> {
  return (await db.$count(bans, and(eq(bans.userId, userId), eq(bans.roomCode, code)))) > 0;
}
