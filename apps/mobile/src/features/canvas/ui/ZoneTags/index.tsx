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
    const alignment = { alignItems: position.horizontal, justifyContent: position.vertical };
    // The tag touches the canvas's top edge, and the status extends away from that edge.
    const flexDirection = position.vertical === 'flex-end' ? 'column-reverse' : 'column';
    return (
      <StageBox key={zone} rect={position.box} style={{ alignItems: position.horizontal, flexDirection }}>
        {zone === room.zone ? (
          <NameTag zone={zone} name={`${findMember(room, zone)?.displayName ?? ''} (you)`} />
        ) : (
          <PartnerButton alignment={alignment} />
        )}
        {zone !== room.zone && !viewport.split && <PartnerStatus />}
      </StageBox>
    );
  });
}
