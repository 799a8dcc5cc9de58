import { intersectRects, STAGE_PADDING, toStageRect, type Viewport } from '@halfsies/ink';
import { ZONE_RECTS, type Rect, type Zone } from '@halfsies/shared';

/** The box that holds a tag and its status, stacked away from the canvas's top edge. */
type TagPosition = { box: Rect; alignItems: 'flex-start' | 'flex-end'; flexDirection: 'column' | 'column-reverse' };

/** Room for a tag and the partner's status. */
const BOX_HEIGHT = 76;
const MIN_HEIGHT_ABOVE = 56;
const MIN_WIDTH_INSIDE = 48;
const MIN_WIDTH_BESIDE = 140;

/** Prefers a position that covers no ink: above the canvas, then beside it. Returns null if the zone is out of view. */
export function positionNameTag({ transform, visibleRect, split }: Viewport, zone: Zone): TagPosition | null {
  const { x, y, width } = toStageRect(intersectRects(ZONE_RECTS[zone], visibleRect), transform);
  if (width < MIN_WIDTH_INSIDE) return null;

  if (!split && y >= MIN_HEIGHT_ABOVE) {
    return {
      box: { x, y: 0, width, height: y },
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
  return { box: { x, y, width, height: BOX_HEIGHT }, alignItems: 'flex-start', flexDirection: 'column' };
}
