import type { Draft, RoomStatus, StatusChange, StrokeContent, StrokeReference } from '@halfsies/shared';
import type { seats, strokes } from '../../db/schema';

/** A `draft` change holds points that are already clamped to its zone. */
export type StrokeChange =
  | ({ type: 'draft'; isPartial: boolean } & Draft)
  | ({ type: 'status' } & StatusChange)
  | ({ type: 'cancel' } & StrokeReference);

export type SeatRecord = Omit<typeof seats.$inferSelect, 'joinedAt'>;

/** A stored stroke without its style and points. */
export type StrokeRecord = Omit<typeof strokes.$inferSelect, Exclude<keyof StrokeContent, 'id'>>;

/** The working copy of a room inside a transaction that holds its lock. */
export type LockedRoom = {
  code: string;
  status: RoomStatus;
  /** The rev when the lock was taken. */
  storedRev: number;
  rev: number;
  /** Includes vacated seats, whose strokes count towards their zone's limits. */
  seats: SeatRecord[];
  /** By id: the strokes that the transaction's changes name. */
  strokes: Map<string, StrokeRecord>;
  /** By id: the style and points that the transaction has to write. */
  unsavedContents: Map<string, StrokeContent>;
};

export type ChangeResult = {
  /** The stroke after the change. Null for a cancel with nothing stored, and for a part of a cancelled stroke. */
  stroke: StrokeRecord | null;
  /** False for a repeat, which leaves the room's rev as it is. */
  isChanged: boolean;
};
