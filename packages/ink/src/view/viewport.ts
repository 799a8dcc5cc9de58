import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, clamp, ZONE_WIDTH, type Rect, type Zone } from '@halfsies/shared';
import { getRectCenter, intersectRects, type Point, type Size } from '../geometry/rect';
import { toCanvasPoint, toCanvasRect, type Transform } from '../geometry/transform';
import { computeSplitLayout, STAGE_PADDING, type SplitLayout } from './stageLayout';

export type ViewPreset = 'half' | 'both';

/** What the user chose to look at. It is independent of the stage's size, so it survives rotation. */
export type ViewChoice = ViewPreset | Readonly<{ scale: number; center: Point }>;

export type Viewport = Readonly<{
  transform: Transform;
  /** The part of the canvas in view, in canvas pixels. */
  visibleRect: Rect;
  /** Null while the whole canvas is in view. */
  split: SplitLayout | null;
}>;

/** Layout points per canvas pixel. */
const MAX_SCALE = 3;

/** The part of the partner's zone that "My half" keeps in view, in canvas pixels. */
export const PARTNER_STRIP_WIDTH = 200;

function computeFitScale({ width, height }: Size): number {
  return Math.min((width - 2 * STAGE_PADDING) / CANVAS_WIDTH, (height - 2 * STAGE_PADDING) / CANVAS_HEIGHT);
}

/** On one axis: centres a canvas that fits the area, and otherwise keeps the area covered. */
function constrainOffset(offset: number, canvasLength: number, areaStart: number, areaLength: number): number {
  const freeLength = areaLength - canvasLength;
  const fits = Math.round(freeLength) >= 0;
  return areaStart + (fits ? freeLength / 2 : clamp(offset - areaStart, freeLength - STAGE_PADDING, STAGE_PADDING));
}

function createTransform(scale: number, center: Point, area: Rect): Transform {
  const areaCenter = getRectCenter(area);
  return {
    scale,
    offsetX: constrainOffset(areaCenter.x - center.x * scale, CANVAS_WIDTH * scale, area.x, area.width),
    offsetY: constrainOffset(areaCenter.y - center.y * scale, CANVAS_HEIGHT * scale, area.y, area.height),
  };
}

function fitOwnHalf(area: Rect, zone: Zone): { scale: number; center: Point } {
  return {
    scale: Math.min((area.width - STAGE_PADDING) / (ZONE_WIDTH + PARTNER_STRIP_WIDTH), area.height / CANVAS_HEIGHT),
    // Centring on the outer edge, once constrained, aligns that edge with the area's.
    center: { x: zone === 'left' ? 0 : CANVAS_WIDTH, y: CANVAS_HEIGHT / 2 },
  };
}

export function computeViewport(stage: Size, zone: Zone, choice: ViewChoice): Viewport {
  const split = computeSplitLayout(stage);
  const fitScale = computeFitScale(stage);
  const view = choice === 'half' ? fitOwnHalf(split.drawingArea, zone) : choice;
  // On a wide stage a half is hardly larger alone than with the other beside it.
  const minSplitScale = fitScale * (choice === 'half' ? 1.2 : 1);

  if (view === 'both' || view.scale <= minSplitScale) {
    const transform = createTransform(fitScale, getRectCenter(CANVAS_RECT), { x: 0, y: 0, ...stage });
    return { transform, visibleRect: CANVAS_RECT, split: null };
  }
  const transform = createTransform(view.scale, view.center, split.drawingArea);
  return { transform, visibleRect: intersectRects(CANVAS_RECT, toCanvasRect(split.drawingArea, transform)), split };
}

/** One step of a pinch: the canvas point under `from` moves to `to` while the scale changes by `zoomFactor`. */
export type ViewStep = Readonly<{ from: Point; to: Point; zoomFactor: number }>;

export function applyViewStep(stage: Size, transform: Transform, { from, to, zoomFactor }: ViewStep): ViewChoice {
  const scale = Math.min(transform.scale * zoomFactor, MAX_SCALE);
  if (scale <= computeFitScale(stage)) return 'both';
  const anchor = toCanvasPoint(from, transform);
  const areaCenter = getRectCenter(computeSplitLayout(stage).drawingArea);
  return {
    scale,
    center: { x: anchor.x + (areaCenter.x - to.x) / scale, y: anchor.y + (areaCenter.y - to.y) / scale },
  };
}
