import type { Member, Room } from '@halfsies/shared';
import { eq, sql } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../db/database';
import { rooms, seats, users } from '../db/schema';
import { RequestError } from '../lib/errors';
import { groupBy } from '../lib/groupBy';
import { selectSeatPresence } from './presence';
import { ROOM_COLUMNS } from './roomStatus';

type MemberRow = Awaited<ReturnType<typeof selectMemberRows>>[number];

type RoomSnapshot = {
  /** Returns the room as `userId` sees it, or undefined if they are not a member. It holds no user ids. */
  findRoom(userId: string, code: string): Room | undefined;
};

function selectMemberRows(db: Queryable, codes: string[]) {
  const presence = selectSeatPresence(db);
  return db
    .select({
      ...ROOM_COLUMNS,
      epoch: rooms.epoch,
      seat: seats.id,
      zone: seats.zone,
      joinedAt: seats.joinedAt,
      userId: users.id,
      displayName: users.displayName,
      online: presence.online,
      lastSeen: presence.lastSeen,
      graceMs: presence.graceMs,
    })
    .from(rooms)
    .innerJoin(seats, eq(seats.roomCode, rooms.code))
    .innerJoin(users, eq(users.id, seats.userId))
    .leftJoinLateral(presence, sql`true`)
    .where(isAnyOf(rooms.code, codes))
    .orderBy(seats.zone);
}

function convertToMember({ zone, displayName, online, lastSeen, joinedAt, graceMs }: MemberRow): Member {
  return {
    zone,
    displayName,
    online: online ?? false,
    lastSeen: (lastSeen ?? joinedAt).toISOString(),
    graceMs: graceMs ?? 0,
  };
}

/** Reads the status, rev, members and presence of the rooms in `codes` with one query. */
export async function loadRoomSnapshot(db: Queryable, codes: string[]): Promise<RoomSnapshot> {
  const rowsByCode = groupBy(await selectMemberRows(db, codes), (row) => row.code);
  return {
    findRoom(userId, code) {
      const rows = rowsByCode.get(code) ?? [];
      const ownRow = rows.find((row) => row.userId === userId);
      if (!ownRow) return undefined;
      const { status, rev, epoch, zone, seat } = ownRow;
      return { code, status, rev, epoch, zone, seat, members: rows.map(convertToMember) };
    },
  };
}

export async function getRoom(db: Queryable, userId: string, code: string): Promise<Room> {
  const room = (await loadRoomSnapshot(db, [code])).findRoom(userId, code);
  if (!room) throw new RequestError('not_a_member');
  return room;
}
