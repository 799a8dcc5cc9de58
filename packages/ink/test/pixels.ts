import { createHash } from 'node:crypto';
import type { Rect, StrokeContent } from '@halfsies/shared';
import { colord } from 'colord';
import { composeOnCanvas, createScene, toPixelRect, type Scene, type SceneDrawOptions, type SceneView } from '../src';
import { renderPixels } from '../src/raster/surfaces';
import { skia } from './skia';
import { groupByZone } from './strokes';

type Capture = Readonly<{ width: number; height: number; data: Uint8Array }>;

/** The four tiles at the top left of the canvas. */
export const TEST_RECT: Rect = { x: 0, y: 0, width: 512, height: 512 };

export function showStrokes(
  target: Pick<Scene, 'setStrokes' | 'rasterize'>,
  finished: readonly StrokeContent[],
  live: readonly StrokeContent[] = [],
): void {
  target.setStrokes(groupByZone(finished), live);
  target.rasterize(Infinity);
}

/** A view whose frame starts at the corner of `rect`. */
export function createView(rect: Rect, scale = 1): SceneView {
  return { rect, transform: { scale, offsetX: -rect.x * scale, offsetY: -rect.y * scale } };
}

/** The pixels that a screen would show. */
export function captureScene(scene: Scene, options: Partial<SceneDrawOptions> = {}): Capture {
  const view = options.view ?? createView(TEST_RECT);
  const { width, height } = toPixelRect(view.rect, view.transform);
  const data = renderPixels(skia, { width, height }, (canvas) =>
    composeOnCanvas(skia, canvas, (compositor) => scene.draw(compositor, { ...options, view })),
  );
  return { width, height, data };
}

/** The pixels of `rect` in a newly loaded room. */
export function renderStrokes(strokes: readonly StrokeContent[], rect = TEST_RECT): Capture {
  const scene = createScene(skia);
  showStrokes(scene, strokes);
  const capture = captureScene(scene, { view: createView(rect) });
  scene.dispose();
  return capture;
}

export function getColor({ width, data }: Capture, x: number, y: number): string {
  const [r = 0, g = 0, b = 0] = data.subarray(4 * (y * width + x));
  return colord({ r, g, b }).toHex().toUpperCase();
}

/** The opacity of black ink on white paper. */
export function getInkOpacity({ width, data }: Capture, x: number, y: number): number {
  return 1 - (data[4 * (y * width + x)] ?? NaN) / 255;
}

export function countColors({ data }: Capture): number {
  return new Set(new Uint32Array(data.buffer)).size;
}

export function hashPixels({ data }: Capture): string {
  return createHash('sha256').update(data).digest('hex');
}
