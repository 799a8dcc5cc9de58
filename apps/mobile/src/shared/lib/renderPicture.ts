import {
  createPictureRenderer,
  type PictureRenderer,
  type Pixels,
  type SkiaApi,
  type ZoneStrokes,
} from '@halfsies/ink';
import type { LayerCaches } from './layerCaches';

/** Cancellation and progress (0 to 1) of a long job. */
export type JobOptions = { signal: AbortSignal; onProgress?: (fraction: number) => void };

export type RoomPicture = { code: string; strokes: ZoneStrokes; layerCaches: LayerCaches };

const SLICE_BUDGET_MS = 30;

/** Lets the screen handle input and paint, then throws if `signal` was aborted meanwhile. */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new Error('The job was aborted');
}

export async function rasterizeInSlices(renderer: PictureRenderer, { signal, onProgress }: JobOptions): Promise<void> {
  while (renderer.rasterize(SLICE_BUDGET_MS)) {
    onProgress?.(renderer.getProgress());
    await yieldToEventLoop(signal);
  }
}

/** Draws the whole canvas from its strokes at `scale`, without blocking the screen. */
export async function renderPicture(
  skia: SkiaApi,
  { code, strokes, layerCaches }: RoomPicture,
  scale: number,
  options: JobOptions,
): Promise<Pixels> {
  // Shrinking a large room's cached layers is much faster than painting its strokes.
  const caches = scale <= 1 ? await layerCaches.readRoom(code) : undefined;
  const renderer = createPictureRenderer(skia, scale, caches?.size ? 1 : scale);
  try {
    renderer.setStrokes(strokes, []);
    caches?.forEach((bytes, zone) => renderer.importCache(zone, bytes));
    await rasterizeInSlices(renderer, options);
    return renderer.readPixels();
  } finally {
    renderer.dispose();
  }
}
