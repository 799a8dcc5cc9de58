import { containsPoint, toCanvasPoint, type Point, type Scene, type Transform } from '@halfsies/ink';
import { CANVAS_RECT, getOppositeZone, ZONE_RECTS } from '@halfsies/shared';
import type { RoomSession } from '@halfsies/sync';
import { selectColor, setEyedropperActive, useEyedropperStore } from '#shared/model';
import type { TouchAction } from '../lib/TouchRouter';
import { beginDrawing } from './beginDrawing';
import type { ViewportStore } from './viewportStore';
import { showZoneHint } from './zoneHint';

/** Long enough for the second finger of a pinch to land. */
const HINT_DELAY_MS = 200;

type StageModel = { session: RoomSession; viewportStore: ViewportStore; getColorAt: Scene['getColorAt'] };

function beginOverviewDrag({ viewportStore }: StageModel, overview: Transform): TouchAction {
  const move = (point: Point) => viewportStore.getState().centerView(toCanvasPoint(point, overview));
  return { move, finish: move, cancel: () => {} };
}

function beginColorPick({ getColorAt }: StageModel, transform: Transform, start: Point): TouchAction {
  function sampleColor(point: Point): string {
    const { x, y } = toCanvasPoint(point, transform);
    return getColorAt(x, y);
  }

  const move = (point: Point) => useEyedropperStore.setState({ previewColor: sampleColor(point) });
  move(start);
  return {
    move,
    finish(point) {
      selectColor(sampleColor(point));
      setEyedropperActive(false);
    },
    cancel: () => useEyedropperStore.setState({ previewColor: null }),
  };
}

function beginIgnoredTouch(): TouchAction {
  const timer = setTimeout(showZoneHint, HINT_DELAY_MS);
  return { move: () => {}, finish: () => {}, cancel: () => clearTimeout(timer) };
}

/** Chooses what a single touch at `point` does. */
export function beginTouchAction(model: StageModel, point: Point): TouchAction | null {
  const getViewport = () => model.viewportStore.getState().viewport;
  const { split, transform } = getViewport();
  if (split && !containsPoint(split.drawingArea, point)) {
    const isOnOverview = containsPoint(CANVAS_RECT, toCanvasPoint(point, split.overview));
    return isOnOverview ? beginOverviewDrag(model, split.overview) : null;
  }
  if (useEyedropperStore.getState().isActive) return beginColorPick(model, transform, point);

  const { room } = model.session.state.getState();
  if (!room || room.status === 'closed') return null;
  const isInPartnerZone = containsPoint(ZONE_RECTS[getOppositeZone(room.zone)], toCanvasPoint(point, transform));
  return isInPartnerZone ? beginIgnoredTouch() : beginDrawing(model.session, room.zone, getViewport, point);
}
