import { getOppositeZone, type Member, type Room, type Zone } from '@halfsies/shared';

export function findMember(room: Room, zone: Zone): Member | undefined {
  return room.members.find((member) => member.zone === zone);
}

export function findPartner(room: Room): Member | undefined {
  return findMember(room, getOppositeZone(room.zone));
}
