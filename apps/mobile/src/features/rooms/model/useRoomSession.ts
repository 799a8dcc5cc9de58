import type { RoomSession } from '@halfsies/sync';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount } from '#shared/model';

/** Watches the room while its screen has focus: an invite link can open another room over it. */
export function useRoomSession(code: string): RoomSession | null {
  const { sync } = useAccount();
  const [session, setSession] = useState<RoomSession | null>(null);
  useFocusEffect(
    useCallback(() => {
      const openedSession = sync.openRoom(code);
      setSession(openedSession);
      return () => openedSession.close();
    }, [sync, code]),
  );
  return session;
}
