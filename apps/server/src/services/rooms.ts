import {
  getAbsentPartnerName,
  GUEST_ZONE,
  HOST_ZONE,
  MAX_RECENT_ROOMS,
  type RecentRoom,
  type Room,
} from '@halfsies/shared';
import { and, desc, eq, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runTransaction, type Database } from '../db/database';
import { rooms, seats, users } from '../db/schema';
import { RequestError } from '../lib/errors';
import { createRandomRoomCode } from '../lib/randomRoomCode';
import { getRoom } from './roomSnapshots';
import { lockRooms, recordRoomActivity, ROOM_COLUMNS } from './roomStatus';
import { getMemberIds, isUserBanned } from './seats';
import { lockUser } from './users';

const MAX_CODE_ATTEMPTS = 5;

export function createRoom(db: Database, userId: string, createCode = createRandomRoomCode): Promise<Room> {
  return runTransaction(db, async (tx) => {
    await lockUser(tx, userId);
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
      const code = createCode();
      const { rowCount } = await tx.insert(rooms).values({ code }).onConflictDoNothing();
      if (rowCount === 0) continue;
      await tx.insert(seats).values({ roomCode: code, zone: HOST_ZONE, userId });
      return getRoom(tx, userId, code);
    }
    throw new Error(`All ${MAX_CODE_ATTEMPTS} generated room codes were taken`);
  });
}

/** Gives the user the guest's seat. A user who is already a member keeps their seat. */
export function joinRoom(db: Database, userId: string, code: string): Promise<Room> {
  return runTransaction(db, async (tx) => {
    await lockUser(tx, userId);
    const [room] = await lockRooms(tx, [code]);
    if (!room) throw new RequestError('room_not_found');
    if (room.status === 'closed') throw new RequestError('room_closed');

    const memberIds = await getMemberIds(tx, code);
    if (!Object.values(memberIds).includes(userId)) {
      if (await isUserBanned(tx, userId, code)) throw new RequestError('removed_from_room');
      if (memberIds[GUEST_ZONE] !== undefined) throw new RequestError('room_full');
      await tx.insert(seats).values({ roomCode: code, zone: GUEST_ZONE, userId });
      await tx.update(rooms).set({ status: 'active' }).where(eq(rooms.code, code));
    }
    await recordRoomActivity(tx, code);
    return getRoom(tx, userId, code);
  });
}

export async function listRecentRooms(db: Database, userId: string): Promise<RecentRoom[]> {
  const partnerSeats = alias(seats, 'partner_seats');
  const rows = await db
    .select({ ...ROOM_COLUMNS, lastActiveAt: rooms.lastActiveAt, zone: seats.zone, partnerName: users.displayName })
    .from(seats)
    .innerJoin(rooms, eq(rooms.code, seats.roomCode))
    .leftJoin(partnerSeats, and(eq(partnerSeats.roomCode, seats.roomCode), ne(partnerSeats.userId, userId)))
    .leftJoin(users, eq(users.id, partnerSeats.userId))
    .where(eq(seats.userId, userId))
    .orderBy(desc(rooms.lastActiveAt))
    .limit(MAX_RECENT_ROOMS);

  return rows.map(({ zone, partnerName, lastActiveAt, ...room }) => ({
    ...room,
    partnerName: partnerName ?? getAbsentPartnerName(zone),
    lastActiveAt: lastActiveAt.toISOString(),
  }));
}
