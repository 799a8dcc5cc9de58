import type { RoomSession } from '@halfsies/sync';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { OpenRoomContext, useAccount, useIsOffline } from '#shared/model';
import { LoadingScreen, MessageScreen } from '#shared/ui';
import { deleteLocalRoom, recordRoomVisit } from '../../model/recentRooms';
import type { SeatFailure } from '../../model/useInviteSeat';

type Props = { session: RoomSession; seatFailure: SeatFailure | null; children: ReactNode };

export function RoomProvider({ session, seatFailure, children }: Props) {
  const account = useAccount();
  const room = useStore(session.state, (state) => state.room);
  const error = useStore(session.state, (state) => state.error);
  const isHydrated = useStore(session.state, (state) => state.isHydrated);
  const isOffline = useIsOffline();
  const openRoom = useMemo(() => room && { session, room }, [session, room]);

  useEffect(() => {
    // Only these two errors say that the seat is gone. After any other, unsent strokes must stay on the device.
    const hasLostSeat = error?.code === 'not_a_member' || error?.code === 'removed_from_room';
    if (hasLostSeat) void deleteLocalRoom(account, session.code);
    else if (room) recordRoomVisit(room);
  }, [account, session, room, error]);

  if (openRoom && !error) return <OpenRoomContext value={openRoom}>{children}</OpenRoomContext>;
  if (seatFailure && (error ? error.code === 'not_a_member' : isOffline)) {
    return <MessageScreen title={seatFailure.message} onRetry={seatFailure.retry} />;
  }
  if (error) return <MessageScreen title={error.message} />;
  if (!isHydrated || !isOffline) return <LoadingScreen message="Opening the room…" />;
  return (
    <MessageScreen
      title="You’re offline"
      description="This room isn’t on this device yet. It opens as soon as you are connected."
      onRetry={() => account.sync.resync()}
    />
  );
}
