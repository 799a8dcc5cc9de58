import { CANVAS_HEIGHT, CANVAS_WIDTH, clamp, type Rect } from '@halfsies/shared';
import type { Size } from '../geometry/rect';
import type { Transform } from '../geometry/transform';

export const STAGE_PADDING = 8;

/** How the stage is divided while the view leaves part of the canvas out. All rectangles are in layout points. */
export type SplitLayout = Readonly<{
  /** Places the small picture of the whole canvas. */
  overview: Transform;
  /** The space beside or below the overview, for the partner's name and activity. */
  statusArea: Rect;
  drawingArea: Rect;
}>;

const MIN_OVERVIEW_WIDTH = 120;
const MAX_OVERVIEW_WIDTH = 260;

/** The overview goes above the drawing area on a tall stage, and to its left on a wide one. */
export function computeSplitLayout({ width, height }: Size): SplitLayout {
  const isWide = width > height * 1.1;
  const overviewWidth = clamp(
    isWide ? width * 0.2 : Math.min(width * 0.5, height * 0.32),
    MIN_OVERVIEW_WIDTH,
    MAX_OVERVIEW_WIDTH,
  );
  const overview = { scale: overviewWidth / CANVAS_WIDTH, offsetX: STAGE_PADDING, offsetY: STAGE_PADDING };
  const right = overviewWidth + 2 * STAGE_PADDING;
  const bottom = CANVAS_HEIGHT * overview.scale + 2 * STAGE_PADDING;

  if (isWide) {
    return {
      overview,
      statusArea: { x: STAGE_PADDING, y: bottom, width: overviewWidth, height: Math.min(height - bottom, bottom) },
      drawingArea: { x: right, y: 0, width: width - right, height },
    };
  }
  return {
    overview,
    statusArea: { x: right, y: 0, width: width - right - STAGE_PADDING, height: bottom },
    drawingArea: { x: 0, y: bottom, width, height: height - bottom },
  };
}
