import {
  inflateRect,
  intersectRects,
  subtractRect,
  toPixelRect,
  type Compositor,
  type Grid,
  type Scene,
  type SceneView,
  type Viewport,
} from '@halfsies/ink';
import { CANVAS_RECT, ZONE_RECTS, type Rect, type Zone } from '@halfsies/shared';
import type { LiveStroke } from '@halfsies/sync';
import { PixelRatio } from 'react-native';
import { colors } from '#shared/config';

type StageContent = { viewport: Viewport; grid: Grid; vacantZone?: Zone; partnerStrokes: readonly LiveStroke[] };

// In layout points.
const LINE_WIDTH = 2;
const DASH_LENGTH = 6;
const DASH_PERIOD = 10;
const PEN_RADIUS = 3;

function toPixels(layoutPoints: number): number {
  return PixelRatio.getPixelSizeForLayoutSize(layoutPoints);
}

/** The offsets are whole device pixels, which keeps the baked layers sharp. */
export function createSceneView({ transform, visibleRect }: Omit<Viewport, 'split'>): SceneView {
  const scale = transform.scale * PixelRatio.get();
  return {
    rect: visibleRect,
    transform: { scale, offsetX: toPixels(transform.offsetX), offsetY: toPixels(transform.offsetY) },
  };
}

function drawDivider(compositor: Compositor, { rect, transform }: SceneView): void {
  const clip = toPixelRect(rect, transform);
  const x = toPixelRect(ZONE_RECTS.right, transform).x - toPixels(LINE_WIDTH / 2);
  const width = toPixels(LINE_WIDTH);
  const height = toPixels(DASH_LENGTH);
  const period = toPixels(DASH_PERIOD);
  const dashes: Rect[] = [];
  for (let y = clip.y; y < clip.y + clip.height; y += period)
    dashes.push(intersectRects({ x, y, width, height }, clip));
  compositor.fillRects(dashes, colors.divider);
}

/** A square of the stroke's color in a light and a dark frame, which shows on any ground. */
function drawPen(compositor: Compositor, { rect, transform }: SceneView, { content, tipX, tipY }: LiveStroke): void {
  const clip = toPixelRect(rect, transform);
  const tip = toPixelRect({ x: tipX, y: tipY, width: 0, height: 0 }, transform);
  function fillSquare(radius: number, color: string): void {
    compositor.fillRects([intersectRects(inflateRect(tip, toPixels(radius)), clip)], color);
  }
  fillSquare(PEN_RADIUS + 2 * LINE_WIDTH, colors.outline);
  fillSquare(PEN_RADIUS + LINE_WIDTH, colors.paper);
  fillSquare(PEN_RADIUS, content.brush === 'eraser' ? colors.paper : content.color);
}

/** Draws one frame of the stage: the view, the overview, and the marks that lie over the ink. */
export function drawStage(compositor: Compositor, scene: Scene, content: StageContent): void {
  const { viewport, vacantZone, partnerStrokes } = content;

  function drawView(view: SceneView, grid?: Grid): void {
    scene.draw(compositor, { view, grid, vacantZone });
    drawDivider(compositor, view);
    for (const stroke of partnerStrokes) drawPen(compositor, view, stroke);
  }

  drawView(createSceneView(viewport), content.grid);
  if (!viewport.split) return;
  const overview = createSceneView({ transform: viewport.split.overview, visibleRect: CANVAS_RECT });
  drawView(overview);
  const visibleRect = toPixelRect(viewport.visibleRect, overview.transform);
  compositor.fillRects(subtractRect(inflateRect(visibleRect, toPixels(LINE_WIDTH)), visibleRect), colors.brightRose);
}
