import { authConfigSchema, signInResponseSchema } from '@halfsies/shared';
import { queryOptions, useIsMutating, useMutation, usePrefetchQuery } from '@tanstack/react-query';
import { queryClient, useRequest } from '#shared/api';
import { saveSession, useServices } from '#shared/model';
import { consumeReturnUrl, promptForSignIn } from '../lib/googleAuth';
import { useSignInStore } from '../model/signIn';

/** The status lives outside the hook, because the Sign-in screen also shows a sign-in that the return route began. */
const SIGN_IN_MUTATION = {
  mutationKey: ['sign-in'],
  onError: () => void useSignInStore.setState({ hasFailed: true }),
};

/** Exchanges the URL that Google returned with for a session. */
export function useCompleteSignIn() {
  const request = useRequest();
  return useMutation({
    ...SIGN_IN_MUTATION,
    mutationFn: async (returnUrl: string) => {
      const body = consumeReturnUrl(returnUrl);
      if (!body) return;
      useSignInStore.setState({ hasFailed: false });
      saveSession(await request({ method: 'POST', path: '/auth/google', body, responseSchema: signInResponseSchema }));
    },
  });
}

export function useSignIn() {
  const services = useServices();
  const request = useRequest();
  const completion = useCompleteSignIn();

  const configQuery = queryOptions({
    queryKey: ['auth-config'],
    queryFn: () => request({ method: 'GET', path: '/auth/config', responseSchema: authConfigSchema }),
    staleTime: Infinity,
  });
  // Fetched before the tap, because a browser blocks a popup that opens long after it.
  usePrefetchQuery(configQuery);

  const { mutate } = useMutation({
    ...SIGN_IN_MUTATION,
    onMutate: () => void useSignInStore.setState({ hasFailed: false }),
    mutationFn: async () => {
      const { clientId } = await queryClient.query(configQuery);
      const returnUrl = await promptForSignIn(services, clientId);
      if (returnUrl) await completion.mutateAsync(returnUrl);
    },
  });

  return {
    startSignIn: mutate,
    isPending: useIsMutating({ mutationKey: SIGN_IN_MUTATION.mutationKey }) > 0,
    hasFailed: useSignInStore((state) => state.hasFailed),
  };
}
