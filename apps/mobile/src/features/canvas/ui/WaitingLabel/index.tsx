import { GUEST_ZONE, ZONE_RECTS } from '@halfsies/shared';
import { Text } from 'dripsy';
import { useRoomSessionState } from '#shared/model';
import { findVacantZone } from '../../lib/findVacantZone';
import { toStageRect } from '../../lib/geometry';
import { useViewportState } from '../../model/viewportStore';
import { StageBox } from '../StageBox';

/** Lies on the guest's zone wherever all of it is visible: in the overview if there is one. */
export function WaitingLabel() {
  const { split, transform } = useViewportState((state) => state.viewport);
  const isOverInk = useRoomSessionState(findVacantZone) === undefined;
  return (
    <StageBox
      rect={toStageRect(ZONE_RECTS[GUEST_ZONE], split?.overview ?? transform)}
      style={{ alignItems: 'center', justifyContent: isOverInk ? 'flex-end' : 'center', pointerEvents: 'none' }}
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
