import type { Room } from '@halfsies/shared';
import type { RoomSession, RoomSessionState } from '@halfsies/sync';
import { useStore } from 'zustand';
import { createRequiredContext } from '#shared/lib';

type OpenRoom = { session: RoomSession; room: Room };

export const [OpenRoomContext, useOpenRoom] = createRequiredContext<OpenRoom>('OpenRoomContext');

export function useRoomSessionState<Selected>(selector: (state: RoomSessionState) => Selected): Selected {
  return useStore(useOpenRoom().session.state, selector);
}
