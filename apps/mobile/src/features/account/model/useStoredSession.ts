import { useEffect, useState } from 'react';
import { subscribeToSecureStorage } from '#shared/lib';
import { useDeviceStore, useSessionStore } from '#shared/model';
import { useSignInStore } from './signIn';

/** Restores the session, a sign-in in progress and the device's settings. Returns true once they are read. */
export function useStoredSession(): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const stores = [useSessionStore, useSignInStore, useDeviceStore];
    void Promise.all(stores.map(async (store) => store.persist.rehydrate())).then(() => setIsRestored(true));
  }, []);

  // A sign-in or sign-out in one browser tab applies to all of them.
  useEffect(() => subscribeToSecureStorage(() => void useSessionStore.persist.rehydrate()), []);

  return isRestored;
}
