import { GUEST_ZONE, type Zone } from '@halfsies/shared';
import type { RoomSessionState } from '@halfsies/sync';

/** The guest's zone while it is empty and waiting for its first member. */
export function findVacantZone({ room, strokes }: RoomSessionState): Zone | undefined {
  return room?.status === 'waiting' && strokes[GUEST_ZONE].length === 0 ? GUEST_ZONE : undefined;
}
