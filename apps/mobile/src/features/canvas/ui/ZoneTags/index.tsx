import { ZONES } from '@halfsies/shared';
import { findMember } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { positionNameTag } from '../../lib/positionNameTag';
import { useViewportState } from '../../model/viewportStore';
import { NameTag } from '../NameTag';
import { PartnerButton } from '../PartnerButton';
import { PartnerStatus } from '../PartnerStatus';
import { StageBox } from '../StageBox';

export function ZoneTags() {
  const { room } = useOpenRoom();
  const viewport = useViewportState((state) => state.viewport);

  return ZONES.map((zone) => {
    const position = positionNameTag(viewport, zone);
    if (!position) return null;
    const { box, ...alignment } = position;
    return (
      <StageBox key={zone} rect={box} style={{ ...alignment, gap: 2 }}>
        {zone === room.zone ? (
          <NameTag zone={zone} name={findMember(room, zone)?.displayName ?? ''} isOwn />
        ) : (
          <PartnerButton />
        )}
        {zone !== room.zone && !viewport.split && <PartnerStatus />}
      </StageBox>
    );
  });
}
