import { PARTNER_STRIP_WIDTH, toStageRect } from '@halfsies/ink';
import { GUEST_ZONE, ZONE_RECTS } from '@halfsies/shared';
import { Text } from 'dripsy';
import { useRoomSessionState } from '#shared/model';
import { findVacantZone } from '../../lib/findVacantZone';
import { useViewportState } from '../../model/viewportStore';
import { StageBox } from '../StageBox';

/** Lies on the guest's zone wherever all of it is visible: in the overview if there is one. */
export function WaitingLabel() {
  const { split, transform } = useViewportState((state) => state.viewport);
  const isOverInk = useRoomSessionState(findVacantZone) === undefined;
  const rect = toStageRect(ZONE_RECTS[GUEST_ZONE], split?.overview ?? transform);
  // Clear of the overview's frame around "My half".
  const paddingLeft = split ? PARTNER_STRIP_WIDTH * split.overview.scale : 0;
  return (
    <StageBox
      rect={rect}
      style={{
        alignItems: 'center',
        justifyContent: isOverInk ? 'flex-end' : 'center',
        paddingLeft,
        pointerEvents: 'none',
      }}
    >
      <Text
        variant={split ? 'caption' : 'small'}
        allowFontScaling={false}
        sx={{
          color: 'raised',
          textAlign: 'center',
          lineHeight: split ? 16 : 22,
          backgroundColor: isOverInk ? 'text' : undefined,
        }}
      >
        Waiting for partner – share code
      </Text>
    </StageBox>
  );
}
