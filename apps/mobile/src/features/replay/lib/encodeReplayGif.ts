import { createPictureRenderer, type ReplayTimeline, type SkiaApi } from '@halfsies/ink';
import { clamp } from '@halfsies/shared';
import { GIFEncoder } from 'gifenc';
import { rasterizeInSlices, yieldToEventLoop, type JobOptions } from '#shared/lib';
import { getFrameDelta, UNCHANGED_INDEX } from './getFrameDelta';

const GIF_SCALE = 0.3;
const MAX_FRAME_COUNT = 50;
const FRAME_DELAY_MS = 80;
const LAST_FRAME_DELAY_MS = 2_000;
/** Disposal method 1 leaves a frame on screen under the next one. */
const DELTA_FRAME_OPTIONS = { transparentIndex: UNCHANGED_INDEX, dispose: 1 };

/** A looping GIF of at most six seconds, which rests on the finished picture. */
export async function encodeReplayGif(
  skia: SkiaApi,
  timeline: ReplayTimeline,
  { signal, onProgress }: JobOptions,
): Promise<Uint8Array> {
  const frameCount = clamp(Math.ceil(timeline.durationMs / FRAME_DELAY_MS), 1, MAX_FRAME_COUNT);
  const encoder = GIFEncoder();
  const renderer = createPictureRenderer(skia, GIF_SCALE);
  let previousData = new Uint8Array();
  try {
    for (let frameNumber = 1; frameNumber <= frameCount; frameNumber++) {
      const fraction = frameNumber / frameCount;
      const { finished, live } = timeline.getFrame(timeline.durationMs * fraction);
      renderer.setStrokes(finished, live);
      await rasterizeInSlices(renderer, { signal });

      const { width, height, data } = renderer.readPixels();
      const { indexes, palette } = getFrameDelta(previousData, data);
      previousData = data;
      const delay = frameNumber === frameCount ? LAST_FRAME_DELAY_MS : FRAME_DELAY_MS;
      encoder.writeFrame(indexes, width, height, {
        ...DELTA_FRAME_OPTIONS,
        transparent: frameNumber > 1,
        palette,
        delay,
      });
      onProgress?.(fraction);
      await yieldToEventLoop(signal);
    }
  } finally {
    renderer.dispose();
  }
  encoder.finish();
  return encoder.bytes();
}
