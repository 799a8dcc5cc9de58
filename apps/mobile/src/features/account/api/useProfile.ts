import { userSchema } from '@halfsies/shared';
import { useQuery } from '@tanstack/react-query';
import { useRequest } from '#shared/api';
import { updateSessionUser, useSessionStore } from '#shared/model';

/** Returns the stored profile at once, and refreshes it in case it was renamed on another device. */
export function useProfile() {
  const request = useRequest();
  useQuery({
    queryKey: ['account', 'profile'],
    queryFn: async () => {
      const user = await request({ method: 'GET', path: '/me', responseSchema: userSchema });
      updateSessionUser(user);
      return user;
    },
  });
  return useSessionStore((state) => state.session?.user);
}
