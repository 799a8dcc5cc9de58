import { deletePreferences, discardSession, useAccount } from '#shared/model';

/** Returns a function that deletes everything that this device stores for the account, and ends the session. */
export function useClearAccount() {
  const { token, storage, layerCaches, sync } = useAccount();
  return async () => {
    await sync.close();
    // The session ends even if the storage fails.
    await Promise.allSettled([storage.deleteByPrefix(''), layerCaches.deleteRooms()]);
    deletePreferences();
    discardSession(token);
  };
}
