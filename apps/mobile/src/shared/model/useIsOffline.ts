import { useNetInfo } from '@react-native-community/netinfo';
import { useSyncState } from './account';

/** NetInfo notices airplane mode at once; the socket notices a link that is up but silent. */
export function useIsOffline(): boolean {
  const { isConnected } = useNetInfo();
  const isDisconnected = useSyncState((state) => state.connectionStatus === 'disconnected');
  return isDisconnected || isConnected === false;
}
