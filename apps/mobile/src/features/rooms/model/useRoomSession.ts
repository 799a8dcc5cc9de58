import type { RoomSession } from '@halfsies/sync';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount } from '#shared/model';

/** Watches the room while its screen has focus: an invite link can open another room over it. */
export function useRoomSession(code: string, isEnabled: boolean): RoomSession | null {
  const { sync } = useAccount();
  const [session, setSession] = useState<RoomSession | null>(null);
  useFocusEffect(
    useCallback(() => {
      const openedSession = isEnabled ? sync.openRoom(code) : null;
      setSession(openedSession);
      return () => openedSession?.close();
    }, [sync, code, isEnabled]),
  );
  return session;
}
