import { createScene, type ReplayTimeline, type SkiaApi } from '@halfsies/ink';
import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH } from '@halfsies/shared';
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
  const pixelScale = (width * PixelRatio.get()) / CANVAS_WIDTH;
  const scene = createScene(skia, pixelScale);
  const size = { width, height: (width * CANVAS_HEIGHT) / CANVAS_WIDTH };
  const view = { rect: CANVAS_RECT, transform: { scale: pixelScale, offsetX: 0, offsetY: 0 } };
  let previousFrameTime: number | null = null;

  function renderFrame(): boolean {
    const now = performance.now();
    const { isPlaying, advanceBy } = playback.getState();
    if (isPlaying) advanceBy(now - (previousFrameTime ?? now));
    previousFrameTime = isPlaying ? now : null;

    const { finished, live } = timeline.getFrame(playback.getState().position * timeline.durationMs);
    scene.setStrokes(finished, live);
    const hasPendingWork = scene.rasterize(RASTER_BUDGET_MS);
    surface.presentFrame(size, (compositor) => scene.draw(compositor, { view }));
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
