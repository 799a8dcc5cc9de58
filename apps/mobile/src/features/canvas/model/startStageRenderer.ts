import { createScene, type Scene, type SkiaApi } from '@halfsies/ink';
import type { RoomSession } from '@halfsies/sync';
import { PixelRatio } from 'react-native';
import { createFrameLoop, type LayerCaches } from '#shared/lib';
import { usePreferencesStore } from '#shared/model';
import type { SkiaSurfaceHandle } from '#shared/ui';
import { createSceneView, drawStage } from '../lib/drawStage';
import { findVacantZone } from '../lib/findVacantZone';
import { SceneCache } from './SceneCache';
import type { ViewportStore } from './viewportStore';

type Options = {
  skia: SkiaApi;
  surface: SkiaSurfaceHandle;
  session: RoomSession;
  layerCaches: LayerCaches;
  viewportStore: ViewportStore;
  /** Called when the fraction of the strokes that are painted changes. */
  onProgress: (fraction: number) => void;
};

export type StageRenderer = { getColorAt: Scene['getColorAt']; stop: () => void };

/** A coarser screen shows where a stroke's chunks overlap, unless its ink is supersampled. */
const MIN_BAKE_PIXEL_RATIO = 2;
/** Raster time per frame while ink or the view is moving, and while nothing is. */
const ANIMATING_BUDGET_MS = 6;
const STATIC_BUDGET_MS = 24;
/** Each report of progress costs a React render. */
const PROGRESS_STEP_COUNT = 20;
/** Saving copies megabytes, so it waits for a pause in the drawing. */
const CACHE_SAVE_DELAY_MS = 300;

/** Draws a frame whenever the ink, the view or the grid changes. React is not involved. */
export function startStageRenderer(options: Options): StageRenderer {
  const { skia, surface, session, layerCaches, viewportStore, onProgress } = options;
  const pixelRatio = Math.max(PixelRatio.get(), MIN_BAKE_PIXEL_RATIO);
  const scene = createScene(skia, viewportStore.getState().viewport.transform.scale * pixelRatio);
  const cache = new SceneCache(scene, layerCaches, session.code);
  /** Null when something other than the bake has changed since the last presented frame. */
  let presentedRevision: number | null = null;
  let reportedProgress = 1;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function rasterizeScene(): boolean {
    const { strokes, isHydrated } = session.state.getState();
    const liveStrokes = session.getLiveStrokes().map((stroke) => stroke.content);
    const { viewport, isMoving } = viewportStore.getState();
    scene.setStrokes(strokes, liveStrokes);
    if (isHydrated) cache.importLayers();
    if (!isMoving) scene.setDetailView(createSceneView(viewport));
    const budgetMs = isMoving || liveStrokes.length > 0 ? ANIMATING_BUDGET_MS : STATIC_BUDGET_MS;
    const hasPendingWork = scene.rasterize(cache.isLoading ? 0 : budgetMs);

    clearTimeout(saveTimer);
    if (!hasPendingWork && liveStrokes.length === 0) {
      saveTimer = setTimeout(() => cache.saveOutdatedLayers(), CACHE_SAVE_DELAY_MS);
    }
    return hasPendingWork;
  }

  function presentScene(): void {
    const sessionState = session.state.getState();
    const { gridType, gridSpacing } = usePreferencesStore.getState();
    const { stage, viewport } = viewportStore.getState();
    const content = {
      viewport,
      grid: { type: gridType, spacing: gridSpacing },
      vacantZone: findVacantZone(sessionState),
      partnerStrokes: session
        .getLiveStrokes()
        .filter(({ content, isStalled }) => !isStalled && content.zone !== sessionState.room?.zone),
    };
    surface.presentFrame(stage, (compositor) => drawStage(compositor, scene, content));
    presentedRevision = scene.getBakeRevision();
  }

  const loop = createFrameLoop(() => {
    const hasPendingWork = rasterizeScene();
    if (!hasPendingWork || presentedRevision !== scene.getBakeRevision()) presentScene();
    const progress = Math.floor(scene.getProgress() * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress !== reportedProgress) onProgress(progress);
    reportedProgress = progress;
    return hasPendingWork;
  });

  function invalidateFrame(): void {
    presentedRevision = null;
    loop.requestFrame();
  }

  const subscriptions = [
    session.onLiveStrokesChange(invalidateFrame),
    session.state.subscribe(invalidateFrame),
    viewportStore.subscribe(invalidateFrame),
    usePreferencesStore.subscribe(invalidateFrame),
  ];
  void cache.load();
  loop.requestFrame();

  return {
    getColorAt: (x, y) => scene.getColorAt(x, y),
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      loop.stop();
      clearTimeout(saveTimer);
      scene.dispose();
    },
  };
}
