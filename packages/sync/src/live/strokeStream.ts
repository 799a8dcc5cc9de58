import { countPoints, POINT_BATCH_INTERVAL_MS, POINT_BATCH_SIZE, PointEncoder, type Draft } from '@halfsies/shared';
import type { RealtimeConnection } from '../ports';
import { Timer } from '../timer';

export type StrokeStreamOptions = {
  connection: RealtimeConnection;
  canStream: () => boolean;
  /** Called after each `stroke:start`. */
  onStreamStart: (strokeId: string) => void;
};

/** Sends a local stroke to the other devices in batches while it is drawn. Best effort: the outbox delivers it. */
export class StrokeStream {
  /** True once the server may hold a part of the stroke. */
  hasSentPoints = false;
  private sentPointCount = 0;
  private lastFlushTime = 0;
  private batch = new PointEncoder();
  private readonly batchTimer = new Timer();

  /** `draft.points` is the live stroke's array, which grows before each call to `addPoint`. */
  constructor(
    private readonly draft: Draft,
    private readonly options: StrokeStreamOptions,
  ) {}

  /** Sends `stroke:start` with all points so far. A new transport needs it again. */
  start(): void {
    this.sentPointCount = 0;
    this.flushBatch();
  }

  addPoint(x: number, y: number, time: number): void {
    this.batch.appendPoint(x, y, time);
    // Timers fire late while touch events arrive, so the timer serves only a finger that has stopped.
    const remainingMs = this.lastFlushTime + POINT_BATCH_INTERVAL_MS - performance.now();
    if (remainingMs <= 0 || this.batch.pointCount === POINT_BATCH_SIZE) this.flushBatch();
    else if (this.batch.pointCount === 1) this.batchTimer.start(remainingMs, () => this.flushBatch());
  }

  stop(): void {
    this.batchTimer.stop();
  }

  private flushBatch(): void {
    const { draft, batch, sentPointCount } = this;
    const { connection, canStream, onStreamStart } = this.options;
    this.batchTimer.stop();
    this.batch = new PointEncoder();
    this.lastFlushTime = performance.now();
    if (!canStream()) {
      this.sentPointCount = 0;
      return;
    }
    if (sentPointCount === 0) {
      connection.sendEvent('stroke:start', { ...draft, points: draft.points.slice() });
      onStreamStart(draft.id);
    } else {
      connection.sendEvent('stroke:points', { id: draft.id, from: sentPointCount, points: batch.points });
    }
    this.sentPointCount = countPoints(draft.points);
    this.hasSentPoints = true;
  }
}
