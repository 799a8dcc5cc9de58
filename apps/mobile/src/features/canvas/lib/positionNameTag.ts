import { intersectRects, STAGE_PADDING, toStageRect, type Viewport } from '@halfsies/ink';
import { clamp, getOppositeZone, ZONE_RECTS, type Rect, type Zone } from '@halfsies/shared';

type TagPosition = {
  /** Holds a tag and its status, stacked away from the canvas's top edge. */
  box: Rect;
  /** Holds the status instead, if `box` is too short for both. */
  statusBox?: Rect;
  alignItems: 'flex-start' | 'flex-end';
  flexDirection: 'column' | 'column-reverse';
};

/** Fits a tag and the Invite button in large text. */
const BOX_HEIGHT = 88;
const MIN_HEIGHT_ABOVE = 56;
const MIN_WIDTH_BESIDE = 128;
const MIN_VISIBLE_ZONE_WIDTH = 48;

/** Fits "Former artist" in large text. */
const MIN_WIDTH_INSIDE = 144;

function getVisibleZoneRect({ transform, visibleRect }: Viewport, zone: Zone): Rect {
  return toStageRect(intersectRects(ZONE_RECTS[zone], visibleRect), transform);
}

/** In the zone's outer corner, so that the tag of a narrow strip extends past the divider instead of being truncated. */
function positionInsideCanvas(viewport: Viewport, zone: Zone): TagPosition {
  const view = toStageRect(viewport.visibleRect, viewport.transform);
  const minWidth = Math.min(MIN_WIDTH_INSIDE, view.width / 2);
  const hasOtherTag = getVisibleZoneRect(viewport, getOppositeZone(zone)).width >= MIN_VISIBLE_ZONE_WIDTH;
  const maxWidth = hasOtherTag ? view.width - minWidth : view.width;
  const width = clamp(getVisibleZoneRect(viewport, zone).width, minWidth, maxWidth);
  const isLeft = zone === 'left';
  return {
    box: { x: isLeft ? view.x : view.x + view.width - width, y: view.y, width, height: BOX_HEIGHT },
    alignItems: isLeft ? 'flex-start' : 'flex-end',
    flexDirection: 'column',
  };
}

/** Prefers a position that covers no ink: above the canvas, then beside it. Returns null if the zone is out of view. */
export function positionNameTag(viewport: Viewport, zone: Zone): TagPosition | null {
  const { transform, split } = viewport;
  const { x, y, width, height } = getVisibleZoneRect(viewport, zone);
  if (width < MIN_VISIBLE_ZONE_WIDTH) return null;

  if (!split && y >= MIN_HEIGHT_ABOVE) {
    return {
      box: { x, y: 0, width, height: y },
      // The canvas is centred, so the margin below it equals the one above.
      statusBox: y < BOX_HEIGHT ? { x, y: y + height, width, height: y } : undefined,
      alignItems: 'flex-start',
      flexDirection: 'column-reverse',
    };
  }
  const marginWidth = transform.offsetX - 2 * STAGE_PADDING;
  if (!split && marginWidth >= MIN_WIDTH_BESIDE) {
    const isLeft = zone === 'left';
    return {
      box: { x: STAGE_PADDING + (isLeft ? 0 : x + width), y, width: marginWidth, height: BOX_HEIGHT },
      alignItems: isLeft ? 'flex-end' : 'flex-start',
      flexDirection: 'column',
    };
  }
  return positionInsideCanvas(viewport, zone);
}
