import { useEffect } from 'react';
import { useDeviceStore } from '#shared/model';
import { navigateToRoom } from './roomEntry';

/** Opens the invite that led to Sign-in. It opens over Home, so Back from the room leads there. */
export function usePendingInvite(): void {
  const code = useDeviceStore((state) => state.pendingInviteCode);
  useEffect(() => {
    if (!code) return;
    // In a later task: the router merges navigations of one task into a single browser history entry.
    const timer = setTimeout(() => {
      useDeviceStore.setState({ pendingInviteCode: null });
      navigateToRoom(code);
    }, 0);
    return () => clearTimeout(timer);
  }, [code]);
}
