import { getOppositeZone } from '@halfsies/shared';
import { findMember } from '#shared/lib';
import { useOpenRoom } from '#shared/model';
import { positionNameTag } from '../../lib/positionNameTag';
import { useViewportState } from '../../model/viewportStore';
import { NameTag } from '../NameTag';
import { PartnerButton } from '../PartnerButton';
import { PartnerStatus } from '../PartnerStatus';
import { PartnerTag } from '../PartnerTag';
import { StageBox } from '../StageBox';

function OwnZoneTag() {
  const { room } = useOpenRoom();
  const viewport = useViewportState((state) => state.viewport);
  const position = positionNameTag(viewport, room.zone);
  if (!position) return null;

  const { box, alignItems, flexDirection } = position;
  return (
    <StageBox rect={box} style={{ alignItems, flexDirection }}>
      <NameTag zone={room.zone} name={findMember(room, room.zone)?.displayName ?? ''} isOwn />
    </StageBox>
  );
}

function PartnerZoneTag() {
  const { room } = useOpenRoom();
  const viewport = useViewportState((state) => state.viewport);
  const position = positionNameTag(viewport, getOppositeZone(room.zone));
  if (!position) return null;

  const { box, statusBox, ...alignment } = position;
  // `PartnerPanel` has the button and the status. This tag can overlap the user's zone, so it takes no touches.
  if (viewport.split) {
    return (
      <StageBox rect={box} style={alignment}>
        <PartnerTag />
      </StageBox>
    );
  }
  return (
    <>
      <StageBox rect={box} style={{ ...alignment, gap: 2 }}>
        <PartnerButton />
        {!statusBox && <PartnerStatus />}
      </StageBox>
      {statusBox && (
        <StageBox rect={statusBox} style={{ alignItems: 'flex-start', paddingTop: 2 }}>
          <PartnerStatus />
        </StageBox>
      )}
    </>
  );
}

export function ZoneTags() {
  return (
    <>
      <OwnZoneTag />
      <PartnerZoneTag />
    </>
  );
}
