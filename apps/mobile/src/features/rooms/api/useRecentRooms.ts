import { recentRoomListSchema } from '@halfsies/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useRequest } from '#shared/api';
import { updatePreferences, usePreferencesStore } from '#shared/model';

/** Returns the list that the device has stored, and refreshes it each time the screen gains focus. */
export function useRecentRooms() {
  const request = useRequest();
  const rooms = usePreferencesStore((state) => state.recentRooms);
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['account', 'recent-rooms'],
    queryFn: () => request({ method: 'GET', path: '/rooms/recent', responseSchema: recentRoomListSchema }),
    enabled: useIsFocused(),
  });

  useEffect(() => {
    if (data) updatePreferences({ recentRooms: data });
  }, [data]);

  return { rooms, error, isPending, refetch };
}
