import { MAX_POINTS_PER_STROKE, ZONE_RECTS, type Draft, type Room, type StrokeStyle } from '@halfsies/shared';
import type { Outbox } from '../outbox/outbox';
import type { LiveStroke, StrokeWriter } from '../types';
import { LiveStrokeBuffer } from './liveStrokeBuffer';
import { normalizeStyle } from './normalizeStyle';
import { StrokeStream, type StrokeStreamOptions } from './strokeStream';

const MAX_INT32 = 2 ** 31 - 1;

export type StrokeWriterOptions = StrokeStreamOptions & {
  outbox: Outbox;
  createUuid: () => string;
  /** A stroke started or stopped being live. */
  onStrokeChange: (strokeId: string) => void;
  onPointsChange: () => void;
  /** Called just before a finished stroke enters the outbox. */
  onFinish: () => void;
};

export interface LocalStrokeWriter extends StrokeWriter {
  getLiveStroke(): LiveStroke | null;
  restartStream(): void;
}

/** Turns one gesture into strokes: live while the finger is down, then in the outbox. The first point starts it. */
export function createStrokeWriter(room: Room, style: StrokeStyle, options: StrokeWriterOptions): LocalStrokeWriter {
  const { code, seat, zone } = room;
  const rect = ZONE_RECTS[zone];
  /** The gesture's time at the first point of the current stroke. */
  let timeOffset = 0;
  let current: ReturnType<typeof createStroke> | null = createStroke();

  function createStroke() {
    const seed = Math.floor(Math.random() * MAX_INT32);
    const stroke = new LiveStrokeBuffer({ ...normalizeStyle(style), id: options.createUuid(), zone, seed });
    const draft: Draft = { ...stroke.content, code, seat };
    return { stroke, draft, stream: new StrokeStream(draft, options) };
  }

  function addPoint(x: number, y: number, time: number): void {
    if (!current || Number.isNaN(x) || Number.isNaN(y)) return;
    if (current.stroke.pointCount === MAX_POINTS_PER_STROKE) continueInNewStroke(current.stroke);

    const { stroke, draft, stream } = current;
    const strokeTime = Number.isFinite(time) ? Math.round(time - timeOffset) : 0;
    stroke.appendClampedPoint(Math.round(x), Math.round(y), Math.max(strokeTime, stroke.lastTime), rect);
    if (stroke.pointCount === 1) {
      stream.start();
      options.onStrokeChange(draft.id);
    } else {
      stream.addPoint(stroke.lastX, stroke.lastY, stroke.lastTime);
      options.onPointsChange();
    }
  }

  function continueInNewStroke({ lastX, lastY, lastTime }: LiveStrokeBuffer): void {
    finish();
    current = createStroke();
    timeOffset += lastTime;
    addPoint(lastX, lastY, timeOffset);
  }

  function finish(): void {
    if (!current) return;
    const { draft, stream } = current;
    current = null;
    stream.stop();
    options.onFinish();
    options.outbox.addChange(seat, { name: 'stroke:end', payload: draft });
    options.onStrokeChange(draft.id);
  }

  function cancel(): void {
    if (!current) return;
    const { draft, stream } = current;
    current = null;
    stream.stop();
    if (stream.hasSentPoints)
      options.outbox.addChange(seat, { name: 'stroke:cancel', payload: { code, id: draft.id } });
    options.onStrokeChange(draft.id);
  }

  return {
    addPoint,
    finish,
    cancel,
    getLiveStroke: () => current?.stroke ?? null,
    restartStream: () => current?.stream.start(),
  };
}
