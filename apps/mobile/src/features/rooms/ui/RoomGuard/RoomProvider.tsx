import type { RoomSession } from '@halfsies/sync';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { OpenRoomContext, useAccount, useIsOffline } from '#shared/model';
import { LoadingScreen, MessageScreen } from '#shared/ui';
import { deleteLocalRoom, recordRoomVisit } from '../../model/recentRooms';
import type { SeatFailure } from '../../model/useInviteSeat';

type Props = { session: RoomSession; seatFailure: SeatFailure | null; children: ReactNode };

const NO_SEAT_ADVICE = 'Ask for a new invite, or create a room.';

export function RoomProvider({ session, seatFailure, children }: Props) {
  const account = useAccount();
  const room = useStore(session.state, (state) => state.room);
  const error = useStore(session.state, (state) => state.error);
  const isHydrated = useStore(session.state, (state) => state.isHydrated);
  const isOffline = useIsOffline();
  const openRoom = useMemo(() => room && { session, room }, [session, room]);
  // After any other error, unsent strokes must stay on the device.
  const hasLostSeat = error?.code === 'not_a_member' || error?.code === 'removed_from_room';

  useEffect(() => {
    if (hasLostSeat) void deleteLocalRoom(account, session.code);
    else if (room) recordRoomVisit(room);
  }, [account, session, room, hasLostSeat]);

  if (openRoom && !error) return <OpenRoomContext value={openRoom}>{children}</OpenRoomContext>;
  if (seatFailure && (error ? error.code === 'not_a_member' : isOffline)) {
    const description = seatFailure.retry ? undefined : NO_SEAT_ADVICE;
    return <MessageScreen title={seatFailure.message} description={description} onRetry={seatFailure.retry} />;
  }
  if (error) return <MessageScreen title={error.message} description={hasLostSeat ? NO_SEAT_ADVICE : undefined} />;
  if (!isHydrated || !isOffline) return <LoadingScreen message="Opening the room…" />;
  return (
    <MessageScreen
      title="You’re offline"
      description="This room isn’t on this device yet. It opens as soon as you are connected."
      onRetry={() => account.sync.resync()}
    />
  );
}
