import { intersectRects, PARTNER_STRIP_WIDTH, toStageRect, type Viewport } from '@halfsies/ink';
import { GUEST_ZONE, ZONE_RECTS, type Rect } from '@halfsies/shared';
import { Text } from 'dripsy';
import { useRoomSessionState } from '#shared/model';
import { findVacantZone } from '../../lib/findVacantZone';
import { useViewportState } from '../../model/viewportStore';
import { StageBox } from '../StageBox';

/** Fits the label on three lines of caption text. */
const MIN_WIDTH_IN_VIEW = 76;
const MIN_WIDTH_FOR_SMALL_TEXT = 100;

/** The guest's zone in the view or, if too little of it shows there, in the overview beside the frame. */
function findLabelRect({ transform, visibleRect, split }: Viewport): Rect {
  const zone = ZONE_RECTS[GUEST_ZONE];
  const rectInView = toStageRect(intersectRects(zone, visibleRect), transform);
  if (!split || rectInView.width >= MIN_WIDTH_IN_VIEW) return rectInView;
  return toStageRect(
    { ...zone, x: zone.x + PARTNER_STRIP_WIDTH, width: zone.width - PARTNER_STRIP_WIDTH },
    split.overview,
  );
}

export function WaitingLabel() {
  const rect = findLabelRect(useViewportState((state) => state.viewport));
  const isOverInk = useRoomSessionState(findVacantZone) === undefined;
  const isNarrow = rect.width < MIN_WIDTH_FOR_SMALL_TEXT;
  const spacing = isNarrow ? { lineHeight: 16 } : { paddingX: 4 };
  return (
    <StageBox
      rect={rect}
      style={{ alignItems: 'center', justifyContent: isOverInk ? 'flex-end' : 'center', pointerEvents: 'none' }}
    >
      <Text
        variant={isNarrow ? 'caption' : 'small'}
        allowFontScaling={false}
        sx={{ ...spacing, color: 'raised', textAlign: 'center', backgroundColor: isOverInk ? 'text' : undefined }}
      >
        Waiting for partner – share code
      </Text>
    </StageBox>
  );
}
