import type { StrokeReference } from '@halfsies/shared';
import { sql } from 'drizzle-orm';
import { selectValidTokenHashes, type Session } from '../../auth/sessions';
import { isAnyOf, type Queryable } from '../../db/database';
import { seats, strokes } from '../../db/schema';
import { groupBy } from '../../lib/groupBy';
import { lockRooms } from '../roomStatus';
import type { LockedRoom, SeatRecord, StrokeRecord } from './types';

/** `json_agg` returns null for no rows, and a timestamp as a string. */
type AggregatedRecords = {
  seats: SeatRecord[] | null;
  strokes: (Omit<StrokeRecord, 'createdAt'> & { createdAt: string })[] | null;
  validTokenHashes: string[] | null;
};

/** One statement for three tables, because a round trip costs this process more CPU than its rows do. */
async function selectRecords(tx: Queryable, references: StrokeReference[], sessions: Session[]) {
  const codes = references.map((reference) => reference.code);
  const ids = references.map((reference) => reference.id);
  const { rows } = await tx.execute<AggregatedRecords>(sql`
    with seat_records as (
      select id, room_code as "roomCode", zone, user_id as "userId", stroke_count as "strokeCount",
        point_count as "pointCount"
      from seats where ${isAnyOf(seats.roomCode, codes)}
    ), stroke_records as (
      select room_code as "roomCode", id, seat_id as "seatId", point_count as "pointCount", is_partial as "isPartial",
        status, seq, paint_order as "order", rev, created_at as "createdAt"
      from strokes where ${isAnyOf(strokes.id, ids)}
    ), valid_sessions as (${selectValidTokenHashes(sessions)})
    select
      (select json_agg(seat_records) from seat_records) as seats,
      (select json_agg(stroke_records) from stroke_records) as strokes,
      (select json_agg("tokenHash") from valid_sessions) as "validTokenHashes"`);
  const [records] = rows;
  return {
    seatRecords: records?.seats ?? [],
    strokeRecords: (records?.strokes ?? []).map((stroke) => ({ ...stroke, createdAt: new Date(stroke.createdAt) })),
    validTokenHashes: new Set(records?.validTokenHashes),
  };
}

/**
 * Locks the rooms that `references` name, and returns their working copies by code, and the token hashes of the valid
 * `sessions`. It waits for no lock: `busyCodes` are the rooms that another transaction holds.
 */
export async function loadLockedRooms(
  tx: Queryable,
  references: StrokeReference[],
  sessions: Session[] = [],
): Promise<{ rooms: Map<string, LockedRoom>; busyCodes: Set<string>; validTokenHashes: Set<string> }> {
  const codes = references.map((reference) => reference.code);
  const roomRows = await lockRooms(tx, codes, { skipLocked: true });
  // A separate statement, so that it sees what the lock's previous holder committed.
  const { seatRecords, strokeRecords, validTokenHashes } = await selectRecords(tx, references, sessions);
  const seatsByCode = groupBy(seatRecords, (seat) => seat.roomCode);
  const strokesByCode = groupBy(strokeRecords, (stroke) => stroke.roomCode);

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
  return { rooms: lockedRooms, busyCodes, validTokenHashes };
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
