import { userSchema } from '@halfsies/shared';
import { useMutation } from '@tanstack/react-query';
import { useRequest } from '#shared/api';
import { showNotice, updateSessionUser } from '#shared/model';

export function useRename() {
  const request = useRequest();
  return useMutation({
    mutationFn: (displayName: string) =>
      request({ method: 'PATCH', path: '/me', body: { displayName }, responseSchema: userSchema }),
    onSuccess: (user) => {
      updateSessionUser(user);
      showNotice('Name saved');
    },
    // A notice, because the user may have left Settings by now.
    onError: () => showNotice('Your name wasn’t saved', 'error'),
  });
}
