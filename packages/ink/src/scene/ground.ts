import { ZONE_RECTS, ZONES, type StrokeContent, type Zone } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { CLIP_INTERSECT } from '../raster/skiaEnums';
import type { SkiaApi, ZoneStrokes } from '../types';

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

/** Fills each zone with its ground, then calls `drawZone` with the canvas clipped to that zone. */
export function drawOverGround(
  skia: SkiaApi,
  canvas: SkCanvas,
  content: SceneContent,
  drawZone: (zone: Zone) => void,
): void {
  for (const zone of ZONES) {
    canvas.save();
    canvas.clipRect(ZONE_RECTS[zone], CLIP_INTERSECT, false);
    canvas.drawColor(skia.Color(getGroundColor(content, zone)));
    drawZone(zone);
    canvas.restore();
  }
}
