import { useCallback } from 'react';
import { discardSession, useServices, useSessionStore } from '#shared/model';
import { isUnauthorized, sendRequest, type RequestOptions } from './sendRequest';

/** Returns a function that calls the API as the signed-in user. A rejected token ends the session. */
export function useRequest() {
  const { serverUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);

  return useCallback(
    async <Result>(options: RequestOptions<Result>): Promise<Result> => {
      try {
        return await sendRequest(serverUrl, token, options);
      } catch (error) {
        if (token && isUnauthorized(error)) discardSession(token);
        throw error;
      }
    },
    [serverUrl, token],
  );
}
