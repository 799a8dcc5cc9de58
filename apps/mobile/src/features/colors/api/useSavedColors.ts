import { savedColorListSchema } from '@halfsies/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient, useRequest } from '#shared/api';

const SAVED_COLORS_KEY = ['account', 'saved-colors'];
const SAVED_COLORS_ENDPOINT = { path: '/me/colors', responseSchema: savedColorListSchema };

export function useSavedColors() {
  const request = useRequest();
  return useQuery({ queryKey: SAVED_COLORS_KEY, queryFn: () => request({ ...SAVED_COLORS_ENDPOINT, method: 'GET' }) });
}

export function useSavedColorChange() {
  const request = useRequest();
  return useMutation({
    // Each answer is the whole list, so changes run one at a time to keep the last answer the newest.
    scope: { id: 'saved-colors' },
    mutationFn: ({ action, hex }: { action: 'save' | 'remove'; hex: string }) =>
      action === 'save'
        ? request({ ...SAVED_COLORS_ENDPOINT, method: 'POST', body: { hex } })
        : request({ ...SAVED_COLORS_ENDPOINT, method: 'DELETE', path: `/me/colors?hex=${encodeURIComponent(hex)}` }),
    onSuccess: async (savedColors) => {
      await queryClient.cancelQueries({ queryKey: SAVED_COLORS_KEY });
      queryClient.setQueryData(SAVED_COLORS_KEY, savedColors);
    },
  });
}
