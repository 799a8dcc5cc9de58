import { roomSchema } from '@halfsies/shared';
import { useMutation } from '@tanstack/react-query';
import { isUnauthorized, useRequest } from '#shared/api';
import { useAccount, useDeviceStore } from '#shared/model';

/** Takes the free seat of the room with the given code. A member keeps the seat that they have. */
export function useSeatRequest() {
  const request = useRequest();
  const { sync } = useAccount();
  return useMutation({
    mutationFn: (code: string) =>
      request({ method: 'POST', path: '/rooms/join', body: { code }, responseSchema: roomSchema }),
    onSuccess: (room) => sync.saveRoom(room),
    onError: (error, code) => {
      // The token has lapsed, so the join continues after sign-in.
      if (isUnauthorized(error)) useDeviceStore.setState({ pendingInviteCode: code });
    },
  });
}
