import { createScene, type ReplayTimeline, type SkiaApi } from '@halfsies/ink';
import { CANVAS_RECT, ZONE_WIDTH } from '@halfsies/shared';
import { PixelRatio } from 'react-native';
import { createFrameLoop } from '#shared/lib';
import type { SkiaSurfaceHandle } from '#shared/ui';
import type { PlaybackStore } from './playbackStore';

type Options = {
  skia: SkiaApi;
  surface: SkiaSurfaceHandle;
  /** The surface's width in layout points. */
  width: number;
  timeline: ReplayTimeline;
  playback: PlaybackStore;
};

const RASTER_BUDGET_MS = 10;

/** Advances the playback and draws its frames. Returns a function that stops it. */
export function startReplayRenderer({ skia, surface, width, timeline, playback }: Options): () => void {
  // Each zone covers a whole number of device pixels.
  const pixelScale = Math.ceil((width * PixelRatio.get()) / 2) / ZONE_WIDTH;
  const scene = createScene(skia, pixelScale);
  const scale = pixelScale / PixelRatio.get();
  const view = { rect: CANVAS_RECT, pixelScale };
  let previousFrameTime: number | null = null;

  function renderFrame(): boolean {
    const now = performance.now();
    const { isPlaying, advanceBy } = playback.getState();
    if (isPlaying) advanceBy(now - (previousFrameTime ?? now));
    previousFrameTime = isPlaying ? now : null;

    const { finished, live } = timeline.getFrame(playback.getState().position * timeline.durationMs);
    scene.setStrokes(finished, live);
    const hasPendingWork = scene.rasterize(RASTER_BUDGET_MS);
    surface.presentFrame((canvas) => {
      canvas.scale(scale, scale);
      scene.draw(canvas, { view });
    });
    return hasPendingWork;
  }

  const loop = createFrameLoop(renderFrame);
  // Advancing changes the store, which requests the next frame.
  const unsubscribe = playback.subscribe(loop.requestFrame);
  loop.requestFrame();

  return () => {
    unsubscribe();
    loop.stop();
    scene.dispose();
  };
}
