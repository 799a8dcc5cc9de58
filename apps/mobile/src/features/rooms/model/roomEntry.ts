import { router } from 'expo-router';
import { create } from 'zustand';

/**
 * A room's address is also its invite link, and only an invite may take a seat. This store holds the code of the room
 * that is being opened from Home, so that the address stays free of parameters and can be copied as an invite.
 */
export const useRoomEntryStore = create<{ memberRoomCode: string | null }>(() => ({ memberRoomCode: null }));

export function navigateToRoom(code: string): void {
  router.navigate({ pathname: '/room/[code]', params: { code } });
}

export function navigateToRoomAsMember(code: string): void {
  useRoomEntryStore.setState({ memberRoomCode: code });
  navigateToRoom(code);
}
