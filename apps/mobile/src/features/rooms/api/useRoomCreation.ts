import { roomSchema } from '@halfsies/shared';
import { useMutation } from '@tanstack/react-query';
import { useRequest } from '#shared/api';
import { useAccount } from '#shared/model';

export function useRoomCreation() {
  const request = useRequest();
  const { sync } = useAccount();
  return useMutation({
    mutationFn: () => request({ method: 'POST', path: '/rooms', responseSchema: roomSchema }),
    onSuccess: (room) => sync.saveRoom(room),
  });
}
