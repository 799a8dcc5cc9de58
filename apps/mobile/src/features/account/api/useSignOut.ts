import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useRequest } from '#shared/api';
import { useClearAccount } from '../model/useClearAccount';

export function useSignOut() {
  const request = useRequest();
  const clearAccount = useClearAccount();
  return useMutation({
    // The device is cleared first, so that signing out also works offline. The token then lapses unused.
    onMutate: clearAccount,
    mutationFn: () => request({ method: 'POST', path: '/auth/sign-out', responseSchema: z.void() }),
  });
}
