import { useEffect, useState } from 'react';
import { isRetryable } from '#shared/api';
import { useSeatRequest } from '../api/useSeatRequest';
import { useRoomEntryStore } from './roomEntry';

export type SeatFailure = { message: string; retry: (() => void) | undefined };

/** Requests a seat if the room was opened by its invite link. */
export function useInviteSeat(code: string): { isSettled: boolean; failure: SeatFailure | null } {
  const [isInvite] = useState(() => useRoomEntryStore.getState().memberRoomCode !== code);
  const { mutate: requestSeat, isSuccess, error } = useSeatRequest();

  useEffect(() => {
    if (isInvite) requestSeat(code);
    useRoomEntryStore.setState({ memberRoomCode: null });
  }, [isInvite, requestSeat, code]);

  return {
    isSettled: !isInvite || isSuccess || error !== null,
    failure: error && { message: error.message, retry: isRetryable(error) ? () => requestSeat(code) : undefined },
  };
}
