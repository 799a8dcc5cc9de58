import { queryClient } from '#shared/api';
import { deletePreferences, discardSession, useAccount } from '#shared/model';
import { ACCOUNT_QUERIES } from './accountQueries';

/** Returns a function that deletes everything that this device stores for the account, and ends the session. */
export function useClearAccount() {
  const { token, storage, layerCaches, sync } = useAccount();
  return async () => {
    // A thumbnail that is being drawn would be stored after the deletion.
    await queryClient.cancelQueries(ACCOUNT_QUERIES);
    await sync.close();
    // The session ends even if the storage fails.
    await Promise.allSettled([storage.deleteByPrefix(''), layerCaches.deleteRooms()]);
    deletePreferences();
    discardSession(token);
  };
}
