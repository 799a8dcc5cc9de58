import type { Room } from '@halfsies/shared';

/** What a copy's strokes are relative to: `mine` to the seat, and revs to the epoch. */
export type CopyScope = Pick<Room, 'seat' | 'epoch'>;

export function isSameScope(first: CopyScope, second: CopyScope | null): boolean {
  return first.seat === second?.seat && first.epoch === second.epoch;
}
