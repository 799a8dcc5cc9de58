import { QueryClient } from '@tanstack/react-query';

/** Requests neither retry nor pause by themselves: a failure is shown at once, with Retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
