import { getAbsentPartnerName, type RecentRoom, type Room } from '@halfsies/shared';
import { findPartner } from '#shared/lib';
import { updatePreferences, usePreferencesStore, type Account } from '#shared/model';
import { deleteThumbnail } from './thumbnailStorage';

function listOtherRooms(code: string): RecentRoom[] {
  return usePreferencesStore.getState().recentRooms.filter((room) => room.code !== code);
}

/** Moves the room to the top of the list without waiting for the server, which may be out of reach. */
export function recordRoomVisit(room: Room): void {
  const { code, status, rev } = room;
  const partnerName = findPartner(room)?.displayName ?? getAbsentPartnerName(room.zone);
  const entry = { code, status, rev, partnerName, lastActiveAt: new Date().toISOString() };
  updatePreferences({ recentRooms: [entry, ...listOtherRooms(code)] });
}

/** Deletes what this device stores of a room in which the user no longer has a seat. */
export async function deleteLocalRoom({ sync, storage, layerCaches }: Account, code: string): Promise<void> {
  updatePreferences({ recentRooms: listOtherRooms(code) });
  await Promise.all([
    sync.deleteRoom(code),
    deleteThumbnail(storage, code),
    layerCaches.deleteRooms((cachedCode) => cachedCode === code),
  ]);
}
