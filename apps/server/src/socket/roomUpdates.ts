import type { Member, Room } from '@halfsies/shared';
import type { Watch } from './connection';
import type { DeviceSocket } from './types';

function serializeMembership({ status, members }: Room): string {
  return JSON.stringify([status, members.map(({ zone, displayName }) => [zone, displayName])]);
}

/** An online member's `lastSeen` advances with every heartbeat, which is not a change worth an event. */
function hasPresenceChanged(previous: Member | undefined, current: Member): boolean {
  if (!previous) return current.online;
  return current.online !== previous.online || (!current.online && current.lastSeen !== previous.lastSeen);
}

/** Sends the device whatever differs between `latestRoom` and the room that it last received. */
export function emitRoomChanges(socket: DeviceSocket, watch: Watch, latestRoom: Room): void {
  const previousRoom = watch.room;
  const mayBeBehind = latestRoom.rev > watch.deliveredRev;
  watch.deliveredRev = Math.max(watch.deliveredRev, latestRoom.rev);
  watch.room = { ...latestRoom, rev: watch.deliveredRev };
  // A device that is joining receives the room in its acknowledgement.
  if (previousRoom === null) return;

  if (mayBeBehind || serializeMembership(latestRoom) !== serializeMembership(previousRoom)) {
    socket.emit('room:update', watch.room);
  }
  for (const member of latestRoom.members) {
    const { zone, online, lastSeen, graceMs } = member;
    const previousMember = previousRoom.members.find((candidate) => candidate.zone === zone);
    if (hasPresenceChanged(previousMember, member)) socket.emit('presence', { zone, online, lastSeen, graceMs });
  }
}
