import { useEffect, useState, type ReactNode } from 'react';
import { isRetryable } from '#shared/api';
import { LoadingScreen, MessageScreen } from '#shared/ui';
import { useSeatRequest } from '../../api/useSeatRequest';
import { isRecentRoom } from '../../model/recentRooms';
import { useRoomEntryStore } from '../../model/roomEntry';

type Props = { code: string; children: ReactNode };

/** Takes a seat first if the room was opened by its invite link. */
export function SeatGuard({ code, children }: Props) {
  const [isInvite] = useState(() => useRoomEntryStore.getState().memberRoomCode !== code);
  const [wasMember] = useState(() => isRecentRoom(code));
  const { mutate: requestSeat, isSuccess, error } = useSeatRequest();

  useEffect(() => {
    if (isInvite) requestSeat(code);
    useRoomEntryStore.setState({ memberRoomCode: null });
  }, [isInvite, requestSeat, code]);

  if (!isInvite || isSuccess) return children;
  if (!error) return <LoadingScreen message="Joining the room…" />;
  // A member's request also fails offline and in a closed room, and both still open.
  if (wasMember) return children;
  return <MessageScreen title={error.message} onRetry={isRetryable(error) ? () => requestSeat(code) : undefined} />;
}
