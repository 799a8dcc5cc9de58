import type { Zone } from '@halfsies/shared';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useRequest } from '#shared/api';

/** Frees the seat in `zone`: one's own to leave for good, or the guest's as the host. */
export function useMemberRemoval(code: string, zone: Zone, onSuccess?: () => Promise<void>) {
  const request = useRequest();
  return useMutation({
    mutationFn: () => request({ method: 'DELETE', path: `/rooms/${code}/members/${zone}`, responseSchema: z.void() }),
    onSuccess,
  });
}
