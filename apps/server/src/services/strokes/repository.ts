import type { StrokeReference } from '@halfsies/shared';
import { sql } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../../db/database';
import { seats, strokes } from '../../db/schema';
import { groupBy } from '../../lib/groupBy';
import { lockRooms } from '../roomStatus';
import type { LockedRoom, SeatRecord, StrokeRecord } from './types';

function selectSeatRecords(tx: Queryable, codes: string[]): Promise<SeatRecord[]> {
  const { id, roomCode, zone, userId, strokeCount, pointCount } = seats;
  return tx.select({ id, roomCode, zone, userId, strokeCount, pointCount }).from(seats).where(isAnyOf(roomCode, codes));
}

function selectStrokeRecords(tx: Queryable, references: StrokeReference[]): Promise<StrokeRecord[]> {
  const { roomCode, id, seatId, pointCount, isPartial, status, seq, order, rev, createdAt } = strokes;
  const ids = references.map((reference) => reference.id);
  return tx
    .select({ roomCode, id, seatId, pointCount, isPartial, status, seq, order, rev, createdAt })
    .from(strokes)
    .where(isAnyOf(id, ids));
}

/**
 * Locks the rooms that `references` name, and returns their working copies by code. It waits for no lock:
 * `busyCodes` are the rooms that another transaction holds.
 */
export async function loadLockedRooms(
  tx: Queryable,
  references: StrokeReference[],
): Promise<{ rooms: Map<string, LockedRoom>; busyCodes: Set<string> }> {
  const codes = references.map((reference) => reference.code);
  const roomRows = await lockRooms(tx, codes, { skipLocked: true });
  // Separate statements, so that they see what the lock's previous holder committed.
  const seatsByCode = groupBy(await selectSeatRecords(tx, codes), (seat) => seat.roomCode);
  const strokesByCode = groupBy(await selectStrokeRecords(tx, references), (stroke) => stroke.roomCode);

  const lockedRooms = new Map<string, LockedRoom>();
  for (const { code, status, rev } of roomRows) {
    lockedRooms.set(code, {
      code,
      status,
      rev,
      storedRev: rev,
      seats: seatsByCode.get(code) ?? [],
      strokes: new Map(strokesByCode.get(code)?.map((stroke) => [stroke.id, stroke])),
      unsavedContents: new Map(),
    });
  }
  // Every room has a seat, which tells a skipped room from one that does not exist.
  const busyCodes = new Set([...seatsByCode.keys()].filter((code) => !lockedRooms.has(code)));
  return { rooms: lockedRooms, busyCodes };
}

function listChangedStrokes(room: LockedRoom) {
  return [...room.strokes.values()]
    .filter((stroke) => stroke.rev > room.storedRev)
    .map((stroke) => Object.assign({}, room.unsavedContents.get(stroke.id), stroke));
}

/** Writes all modifications of the working copies with one statement. */
export async function saveLockedRooms(tx: Queryable, lockedRooms: Iterable<LockedRoom>): Promise<void> {
  const changedRooms = [...lockedRooms].filter((room) => room.rev > room.storedRev);
  if (changedRooms.length === 0) return;
  const strokesJson = JSON.stringify(changedRooms.flatMap(listChangedStrokes));
  const seatsJson = JSON.stringify(changedRooms.flatMap((room) => room.seats));
  const roomsJson = JSON.stringify(changedRooms.map(({ code, rev }) => ({ code, rev })));

  await tx.execute(sql`
    with changed as (
      select * from json_to_recordset(${strokesJson}) as record(
        "roomCode" text, id uuid, "seatId" uuid, zone zone, brush brush, color text, size smallint, opacity float8,
        seed bigint, points json, "pointCount" integer, "isPartial" boolean, status stroke_status, seq integer,
        "order" integer, rev integer, "createdAt" timestamptz)
    ), content_writes as (
      insert into strokes (
        room_code, id, seat_id, zone, brush, color, size, opacity,
        seed, points, point_count, is_partial, status, seq,
        paint_order, rev, created_at)
      select
        "roomCode", id, "seatId", zone, brush, color, size, opacity,
        seed, points, "pointCount", "isPartial", status, seq,
        "order", rev, "createdAt"
      from changed where points is not null
      on conflict (room_code, id) do update
      set brush = excluded.brush, color = excluded.color, size = excluded.size, opacity = excluded.opacity,
        seed = excluded.seed, points = excluded.points, point_count = excluded.point_count,
        is_partial = excluded.is_partial, status = excluded.status, rev = excluded.rev
    ), status_writes as (
      update strokes set status = changed.status, rev = changed.rev
      from changed
      where changed.points is null and strokes.room_code = changed."roomCode" and strokes.id = changed.id
    ), seat_writes as (
      update seats set stroke_count = record."strokeCount", point_count = record."pointCount"
      from json_to_recordset(${seatsJson}) as record(id uuid, "strokeCount" integer, "pointCount" integer)
      where seats.id = record.id and (stroke_count, point_count) <> (record."strokeCount", record."pointCount")
    )
    update rooms set rev = record.rev, last_active_at = now()
    from json_to_recordset(${roomsJson}) as record(code text, rev integer)
    where rooms.code = record.code`);
}
