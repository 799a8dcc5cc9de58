import { countPoints, MAX_POINTS_PER_ZONE, MAX_STROKES_PER_ZONE, type Draft, type Zone } from '@halfsies/shared';
import { RequestError } from '../../lib/errors';
import type { Seat } from '../seats';
import type { Cancellations } from './cancellations';
import type { ChangeResult, LockedRoom, SeatRecord, StrokeChange, StrokeRecord } from './types';

function sumCounts(seats: SeatRecord[], column: 'strokeCount' | 'pointCount'): number {
  return seats.reduce((total, seat) => total + seat[column], 0);
}

export function assertDraftMatchesSeat(draft: Draft, seat: Seat): void {
  if (draft.seat !== undefined && draft.seat !== seat.id) throw new RequestError('not_a_member');
  if (draft.zone !== seat.zone) throw new RequestError('wrong_zone');
}

export function assertRoomOpen(room: Pick<LockedRoom, 'status'>): void {
  if (room.status === 'closed') throw new RequestError('room_closed');
}

function assertZoneCapacity(room: LockedRoom, zone: Zone, addedStrokeCount: number, addedPointCount: number): void {
  const zoneSeats = room.seats.filter((seat) => seat.zone === zone);
  const strokeCount = sumCounts(zoneSeats, 'strokeCount') + addedStrokeCount;
  const pointCount = sumCounts(zoneSeats, 'pointCount') + addedPointCount;
  if (strokeCount > MAX_STROKES_PER_ZONE || pointCount > MAX_POINTS_PER_ZONE) throw new RequestError('zone_full');
}

function putStroke(room: LockedRoom, fields: Omit<StrokeRecord, 'rev'>): ChangeResult {
  room.rev += 1;
  const stroke = Object.assign(fields, { rev: room.rev });
  room.strokes.set(stroke.id, stroke);
  return { stroke, isChanged: true };
}

/** Inserts a stroke, or extends a stored part, which keeps its order and stays undone if it was. */
function applyDraft(room: LockedRoom, seat: SeatRecord, draft: Draft, isPartial: boolean): ChangeResult {
  assertDraftMatchesSeat(draft, seat);
  const stored = room.strokes.get(draft.id);
  const pointCount = countPoints(draft.points);
  const isRepeat = stored && (!stored.isPartial || (isPartial && pointCount <= stored.pointCount));
  if (isRepeat) return { stroke: stored, isChanged: false };

  const addedStrokeCount = stored ? 0 : 1;
  const addedPointCount = pointCount - (stored?.pointCount ?? 0);
  assertRoomOpen(room);
  assertZoneCapacity(room, seat.zone, addedStrokeCount, addedPointCount);

  seat.strokeCount += addedStrokeCount;
  seat.pointCount += addedPointCount;
  room.unsavedContents.set(draft.id, draft);
  const status = isPartial ? 'drawing' : 'done';
  if (stored) {
    return putStroke(room, {
      ...stored,
      pointCount,
      isPartial,
      status: stored.status === 'undone' ? 'undone' : status,
    });
  }
  return putStroke(room, {
    roomCode: room.code,
    id: draft.id,
    seatId: seat.id,
    pointCount,
    isPartial,
    status,
    seq: seat.strokeCount,
    order: sumCounts(room.seats, 'strokeCount'),
    createdAt: new Date(),
  });
}

function applyStatus(room: LockedRoom, stored: StrokeRecord, status: StrokeRecord['status']): ChangeResult {
  assertRoomOpen(room);
  return stored.status === status ? { stroke: stored, isChanged: false } : putStroke(room, { ...stored, status });
}

/** Applies `change` to the working copy `room`. A refusal throws a `RequestError` and leaves `room` unmodified. */
export function applyStrokeChange(
  room: LockedRoom | undefined,
  userId: string,
  change: StrokeChange,
  cancellations: Cancellations,
): ChangeResult {
  const seat = room?.seats.find((candidate) => candidate.userId === userId);
  if (!room || !seat) throw new RequestError('not_a_member');
  const stored = room.strokes.get(change.id);
  if (stored && stored.seatId !== seat.id) throw new RequestError('not_stroke_author');

  switch (change.type) {
    case 'draft':
      if (change.isPartial && cancellations.hasStroke(seat.id, change.id)) return { stroke: null, isChanged: false };
      return applyDraft(room, seat, change, change.isPartial);
    case 'status':
      if (!stored) throw new RequestError('stroke_not_found');
      return applyStatus(room, stored, change.status);
    case 'cancel':
      cancellations.addStroke(seat.id, change.id);
      return stored?.isPartial ? applyStatus(room, stored, 'undone') : { stroke: stored ?? null, isChanged: false };
  }
}
