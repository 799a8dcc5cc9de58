import { MAX_RECENT_ROOMS, recentRoomListSchema, type RecentRoom } from '@halfsies/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRequest } from '#shared/api';
import { showNotice, updatePreferences, useAccount, usePreferencesStore, type Account } from '#shared/model';
import { deleteLocalRoom } from '../model/recentRooms';

function replaceRecentRooms(account: Account, storedRooms: RecentRoom[], serverRooms: RecentRoom[]): void {
  updatePreferences({ recentRooms: serverRooms });
  // A full list may leave out a room whose seat the user still has.
  if (serverRooms.length >= MAX_RECENT_ROOMS) return;
  for (const { code } of storedRooms) {
    if (serverRooms.some((room) => room.code === code)) continue;
    showNotice(`You no longer have a seat in ${code}`, 'hint');
    void deleteLocalRoom(account, code);
  }
}

/** Returns the list that the device has stored, and refreshes it each time the screen gains focus. */
export function useRecentRooms() {
  const account = useAccount();
  const request = useRequest();
  const rooms = usePreferencesStore((state) => state.recentRooms);
  const { error, isPending, refetch } = useQuery({
    queryKey: ['account', 'recent-rooms'],
    queryFn: async ({ signal }) => {
      const storedRooms = usePreferencesStore.getState().recentRooms;
      const serverRooms = await request({ method: 'GET', path: '/rooms/recent', responseSchema: recentRoomListSchema });
      // A join, a leave or a sign-out during the request is newer than its answer.
      const isStale = signal.aborted || usePreferencesStore.getState().recentRooms !== storedRooms;
      if (!isStale) replaceRecentRooms(account, storedRooms, serverRooms);
      return serverRooms;
    },
    enabled: useIsFocused(),
  });
  return { rooms, error, isPending, refetch };
}
