import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useRequest } from '#shared/api';
import { showNotice } from '#shared/model';
import { useClearAccount } from '../model/useClearAccount';

export function useDeleteAccount() {
  const request = useRequest();
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => request({ method: 'DELETE', path: '/me', responseSchema: z.void() }),
    onSuccess: async () => {
      await clearAccount();
      showNotice('Your account is deleted');
    },
  });
}
