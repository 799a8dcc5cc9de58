import { useIsOffline, useRoomSessionState } from '#shared/model';

/** A device that is offline cannot know that its partner is online. */
export function useIsPartnerOnline(): boolean {
  const isPartnerOnline = useRoomSessionState((state) => state.isPartnerOnline);
  return !useIsOffline() && isPartnerOnline;
}
