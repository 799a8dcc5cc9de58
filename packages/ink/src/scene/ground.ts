import { ZONE_RECTS, ZONES, type Rect, type StrokeContent, type Zone } from '@halfsies/shared';
import { intersectRects } from '../geometry/rect';
import { toPixelRect } from '../geometry/transform';
import type { Compositor, SceneView, ZoneStrokes } from '../types';

export const PAPER_COLOR = '#FFFFFF';
export const NEON_GROUND_COLOR = '#332E4D';
const VACANT_PAPER_COLOR = '#ECE7F6';

export type SceneContent = Readonly<{ finished: ZoneStrokes; live: readonly StrokeContent[]; vacantZone?: Zone }>;
export const EMPTY_CONTENT: SceneContent = { finished: { left: [], right: [] }, live: [] };

/** Lists of finished strokes are immutable, so each is searched once and not on every frame. */
const hasNeonByList = new WeakMap<readonly StrokeContent[], boolean>();

function isNeon({ brush }: StrokeContent): boolean {
  return brush === 'neon';
}

function getGroundColor({ finished, live, vacantZone }: SceneContent, zone: Zone): string {
  const strokes = finished[zone];
  if (!hasNeonByList.has(strokes)) hasNeonByList.set(strokes, strokes.some(isNeon));
  const isDark = hasNeonByList.get(strokes) || live.some((stroke) => stroke.zone === zone && isNeon(stroke));
  if (isDark) return NEON_GROUND_COLOR;
  return zone === vacantZone ? VACANT_PAPER_COLOR : PAPER_COLOR;
}

/** Fills the visible part of each zone with its ground, then calls `drawZone` with that part's pixels as `clip`. */
export function drawOverGround(
  compositor: Compositor,
  content: SceneContent,
  view: SceneView,
  drawZone: (zone: Zone, clip: Rect) => void,
): void {
  for (const zone of ZONES) {
    const clip = toPixelRect(intersectRects(ZONE_RECTS[zone], view.rect), view.transform);
    compositor.fillRects([clip], getGroundColor(content, zone));
    drawZone(zone, clip);
  }
}
