import { createPictureRenderer, type PictureRenderer, type SkiaApi, type ZoneStrokes } from '@halfsies/ink';
import { createPngEncoder } from './createPngEncoder';
import type { LayerCaches } from './layerCaches';
import type { PngEncoder } from './pngEncoder';
import { waitForNextTask } from './waitForNextTask';

/** Cancellation and progress (0 to 1) of a long job. */
export type JobOptions = { signal: AbortSignal; onProgress?: (fraction: number) => void };

export type RoomPicture = { code: string; strokes: ZoneStrokes; layerCaches: LayerCaches };

const SLICE_BUDGET_MS = 30;
/** Each report of progress costs a React render and a repaint. */
const PROGRESS_INTERVAL_MS = 200;
/** A strip of an HD picture is 1 MB, which stays in the processor's cache while it is copied. */
const STRIP_ROW_COUNT = 64;

/** Lets the screen handle input and paint, then throws if `signal` was aborted meanwhile. */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await waitForNextTask();
  if (signal.aborted) throw new Error('The job was aborted');
}

export async function rasterizeInSlices(renderer: PictureRenderer, { signal, onProgress }: JobOptions): Promise<void> {
  let reportTime = performance.now();
  while (renderer.rasterize(SLICE_BUDGET_MS)) {
    if (performance.now() - reportTime >= PROGRESS_INTERVAL_MS) {
      reportTime = performance.now();
      onProgress?.(renderer.getProgress());
    }
    await yieldToEventLoop(signal);
  }
}

async function copyPixelsInSlices(renderer: PictureRenderer, encoder: PngEncoder, signal: AbortSignal): Promise<void> {
  let sliceStartTime = performance.now();
  for (let top = 0; top < renderer.size.height; top += STRIP_ROW_COUNT) {
    if (performance.now() - sliceStartTime >= SLICE_BUDGET_MS) {
      await yieldToEventLoop(signal);
      sliceStartTime = performance.now();
    }
    encoder.writeStrip(renderer.readPixels(top, STRIP_ROW_COUNT), top);
  }
}

/** Draws the whole canvas from its strokes at `scale`, in slices that leave the screen responsive, and encodes it. */
export async function renderPng(
  skia: SkiaApi,
  { code, strokes, layerCaches }: RoomPicture,
  scale: number,
  options: JobOptions,
): Promise<Uint8Array> {
  // Shrinking a large room's cached layers is much faster than painting its strokes.
  const caches = scale <= 1 ? await layerCaches.readRoom(code) : undefined;
  const renderer = createPictureRenderer(skia, scale);
  let encoder: PngEncoder;
  try {
    renderer.setStrokes(strokes, []);
    if (caches) renderer.importCaches(caches);
    await rasterizeInSlices(renderer, options);
    encoder = createPngEncoder(renderer.size);
    await copyPixelsInSlices(renderer, encoder, options.signal);
  } finally {
    renderer.dispose();
  }
  return encoder.encodeImage();
}
