import { strokePageSchema } from '@halfsies/shared';
import { createSyncClient, type SyncClient } from '@halfsies/sync';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { queryClient, useRequest } from '#shared/api';
import { createAccountStorage, createLayerCaches } from '#shared/lib';
import { discardSession, loadPreferences, showNotice, useServices, type Account } from '#shared/model';
import { ACCOUNT_QUERIES } from './accountQueries';

/** NetInfo can miss the network's return, which would leave the offline banner up while strokes flow. */
const OFFLINE_REFRESH_INTERVAL_MS = 5_000;

/** Resyncs and refetches whenever the device may have missed something. Returns a function that unsubscribes. */
function watchConnectivity(sync: SyncClient, token: string): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    sync.resync();
    void queryClient.invalidateQueries(ACCOUNT_QUERIES);
  });
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    sync.resync();
    clearTimeout(refreshTimer);
    // A refresh calls this listener again.
    if (isConnected === false) refreshTimer = setTimeout(() => void NetInfo.refresh(), OFFLINE_REFRESH_INTERVAL_MS);
  });
  const unsubscribeFromSync = sync.state.subscribe(({ connectionStatus }, previous) => {
    if (connectionStatus === 'unauthorized') discardSession(token);
    const hasReconnected = connectionStatus === 'connected' && previous.connectionStatus === 'disconnected';
    if (hasReconnected) void queryClient.invalidateQueries(ACCOUNT_QUERIES);
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    clearTimeout(refreshTimer);
    unsubscribeFromSync();
  };
}

/** Opens the account's storage and connection while mounted. Returns null until its preferences are loaded. */
export function useAccountLifecycle(userId: string, token: string): Account | null {
  const { createConnection } = useServices();
  const request = useRequest();
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const storage = createAccountStorage(userId);
    const layerCaches = createLayerCaches(userId);
    const sync = createSyncClient({
      storage,
      connection: createConnection(token),
      createUuid: randomUUID,
      onError: ({ message }) => showNotice(message, 'error'),
      fetchStrokePage: (code, afterRev, limit) =>
        queryClient.query({
          queryKey: ['account', 'strokes', code, afterRev, limit],
          queryFn: () =>
            request({
              method: 'GET',
              path: `/rooms/${code}/strokes?after=${afterRev}&limit=${limit}`,
              responseSchema: strokePageSchema,
            }),
          gcTime: 0,
        }),
    });
    const stopWatching = watchConnectivity(sync, token);
    void loadPreferences(userId).then(() => setAccount({ token, storage, layerCaches, sync }));

    return () => {
      stopWatching();
      void sync.close();
      queryClient.removeQueries(ACCOUNT_QUERIES);
    };
  }, [userId, token, createConnection, request]);

  return account;
}
