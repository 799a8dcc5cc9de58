import {
  containsPoint,
  getBrushOpacity,
  intersectRects,
  StrokeTracer,
  toCanvasPoint,
  type Point,
  type Viewport,
} from '@halfsies/ink';
import { getOppositeZone, ZONE_RECTS, type Zone } from '@halfsies/shared';
import type { RoomSession } from '@halfsies/sync';
import { usePreferencesStore } from '#shared/model';
import type { TouchAction } from '../lib/TouchRouter';
import { showZoneHint } from './zoneHint';

/** A resting finger sends no events. After this long its position is fed in again, so that the line catches up. */
const IDLE_THRESHOLD_MS = 28;

/** Draws with the current brush, in the visible part of the user's own zone. */
export function beginDrawing(session: RoomSession, zone: Zone, getViewport: () => Viewport, start: Point): TouchAction {
  const { brush, color, size, stabilizer } = usePreferencesStore.getState();
  const style = { brush, color, size, opacity: getBrushOpacity(brush) };
  let hasShownHint = false;

  function showHintOnce(): void {
    if (!hasShownHint) showZoneHint();
    hasShownHint = true;
  }

  function createSample(point: Point) {
    return { ...toCanvasPoint(point, getViewport().transform), time: performance.now() };
  }

  let input = createSample(start);
  const tracer = new StrokeTracer(
    {
      bounds: intersectRects(ZONE_RECTS[zone], getViewport().visibleRect),
      level: stabilizer,
      beginStroke: (x, y) => session.beginStroke(style, x, y),
    },
    input,
  );

  let frameId = requestAnimationFrame(catchUpWithInput);
  function catchUpWithInput(): void {
    const time = performance.now();
    if (time - input.time > IDLE_THRESHOLD_MS) tracer.addSample({ ...input, time });
    frameId = requestAnimationFrame(catchUpWithInput);
  }

  return {
    move(point) {
      input = createSample(point);
      tracer.addSample(input);
      if (tracer.hasEnteredBounds && containsPoint(ZONE_RECTS[getOppositeZone(zone)], input)) showHintOnce();
    },
    finish(point) {
      cancelAnimationFrame(frameId);
      tracer.finish(createSample(point));
      if (!tracer.hasEnteredBounds) showHintOnce();
    },
    cancel() {
      cancelAnimationFrame(frameId);
      tracer.cancel();
    },
  };
}
