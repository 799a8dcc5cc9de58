import { deleteLayerCaches } from '#shared/lib';
import { deletePreferences, discardSession, useAccount } from '#shared/model';

/** Returns a function that deletes everything that this device stores for the account, and ends the session. */
export function useClearAccount() {
  const { token, storage, sync } = useAccount();
  return async () => {
    await deleteLayerCaches();
    await sync.close();
    await storage.deleteByPrefix('');
    deletePreferences();
    discardSession(token);
  };
}
