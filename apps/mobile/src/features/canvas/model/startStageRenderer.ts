import { createScene, type Scene, type SkiaApi } from '@halfsies/ink';
import type { RoomSession } from '@halfsies/sync';
import { createFrameLoop } from '#shared/lib';
import { usePreferencesStore } from '#shared/model';
import type { SkiaSurfaceHandle } from '#shared/ui';
import { findVacantZone } from '../lib/findVacantZone';
import { createSceneView, StagePainter } from '../lib/StagePainter';
import type { ViewportStore } from './viewportStore';

type Options = {
  skia: SkiaApi;
  surface: SkiaSurfaceHandle;
  session: RoomSession;
  viewportStore: ViewportStore;
  /** Called when the fraction of the strokes that are painted changes. */
  onProgress: (fraction: number) => void;
};

export type StageRenderer = { getColorAt: Scene['getColorAt']; stop: () => void };

const RASTER_BUDGET_MS = 10;

/** Draws a frame whenever the ink, the view or the grid changes. React is not involved. */
export function startStageRenderer({ skia, surface, session, viewportStore, onProgress }: Options): StageRenderer {
  const scene = createScene(skia);
  const painter = new StagePainter(skia, scene);
  let reportedProgress = 1;

  function renderFrame(): boolean {
    const sessionState = session.state.getState();
    const liveStrokes = session.getLiveStrokes();
    const { viewport, isMoving } = viewportStore.getState();
    const { gridType, gridSpacing } = usePreferencesStore.getState();

    scene.setStrokes(
      sessionState.strokes,
      liveStrokes.map((stroke) => stroke.content),
    );
    if (!isMoving) scene.setDetailView(createSceneView(viewport.transform, viewport.visibleRect));
    const hasPendingWork = scene.rasterize(RASTER_BUDGET_MS);

    surface.presentFrame((canvas) =>
      painter.drawStage(canvas, {
        viewport,
        grid: { type: gridType, spacing: gridSpacing },
        vacantZone: findVacantZone(sessionState),
        partnerStrokes: liveStrokes.filter(
          ({ content, isStalled }) => !isStalled && content.zone !== sessionState.room?.zone,
        ),
      }),
    );

    const progress = scene.getProgress();
    if (progress !== reportedProgress) onProgress(progress);
    reportedProgress = progress;
    return hasPendingWork;
  }

  const { requestFrame, stop: stopLoop } = createFrameLoop(renderFrame);
  const subscriptions = [
    session.onLiveStrokesChange(requestFrame),
    session.state.subscribe(requestFrame),
    viewportStore.subscribe(requestFrame),
    usePreferencesStore.subscribe(requestFrame),
  ];
  requestFrame();

  return {
    getColorAt: (x, y) => scene.getColorAt(x, y),
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      stopLoop();
      painter.dispose();
      scene.dispose();
    },
  };
}
