import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useRequest } from '#shared/api';
import { useClearAccount } from '../model/useClearAccount';

export function useSignOut() {
  const request = useRequest();
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => request({ method: 'POST', path: '/auth/sign-out', responseSchema: z.void() }),
    // Signing out also works offline: the device deletes its token, which then lapses unused.
    onSettled: clearAccount,
  });
}
