import { FORMER_ARTIST_NAME, getOppositeZone, HOST_ZONE } from '@halfsies/shared';
import { findPartner } from '#shared/lib';
import { useOpenRoom, useRoomSessionState } from '#shared/model';
import { useIsPartnerOnline } from '../../model/useIsPartnerOnline';
import { NameTag } from '../NameTag';

export function PartnerTag() {
  const { room } = useOpenRoom();
  const zone = getOppositeZone(room.zone);
  const partner = findPartner(room);
  const isOnline = useIsPartnerOnline();
  const hasInk = useRoomSessionState((state) => state.strokes[zone].length > 0);

  if (partner) return <NameTag zone={zone} name={partner.displayName} isOnline={isOnline} />;
  const hadMember = zone === HOST_ZONE || hasInk;
  return hadMember && <NameTag zone={zone} name={FORMER_ARTIST_NAME} />;
}
