import {
  forEachPoint,
  STROKE_STALL_TIMEOUT_MS,
  type PointBatch,
  type Stroke,
  type StrokeContent,
  type Zone,
} from '@halfsies/shared';
import { Timer } from '../timer';
import type { LiveStroke } from '../types';
import { LiveStrokeBuffer } from './liveStrokeBuffer';

/** The server repeats a live stroke's start just after it acknowledges a join. Waiting for that avoids a flicker. */
const EXPIRY_DELAY_MS = 500;

type Options = {
  /** True for a stroke drawn on this device, which the server may still hold as live on the previous transport. */
  isLocal: (strokeId: string) => boolean;
  /** A stroke started, stalled, resumed or was removed. */
  onStrokeChange: (strokeId: string) => void;
  onPointsChange: () => void;
  /** A stroke received nothing for `STROKE_STALL_TIMEOUT_MS`, so its end or cancel may have been lost. */
  onStall: () => void;
};

type RemoteStroke = {
  stroke: LiveStrokeBuffer;
  /** The rev of the part that the server had stored when the author resumed the stroke on a new connection. */
  storedRev: number | undefined;
  /** Stalls or expires the stroke, unless a batch restarts it first. */
  timer: Timer;
  isStale: boolean;
};

/** The strokes that other devices are drawing. */
export class RemoteStrokes {
  private readonly remoteStrokes = new Map<string, RemoteStroke>();

  constructor(private readonly options: Options) {}

  getStrokes(): LiveStroke[] {
    return Array.from(this.remoteStrokes.values(), ({ stroke }) => stroke);
  }

  /** Replaces a live stroke with the same id: a start is repeated, with all points so far, after a reconnect. */
  startStroke(content: StrokeContent, storedRev: number | undefined): void {
    if (this.options.isLocal(content.id)) return;
    const remote = { stroke: new LiveStrokeBuffer(content), storedRev, timer: new Timer(), isStale: false };
    remote.stroke.appendBatch(content.points);
    const previous = this.remoteStrokes.get(content.id)?.stroke;
    if (previous?.pointCount === remote.stroke.pointCount) remote.stroke.isStalled = previous.isStalled;
    this.deleteStroke(content.id);
    this.remoteStrokes.set(content.id, remote);
    this.restartStallTimer(remote);
    this.options.onStrokeChange(content.id);
  }

  /** Ignores a batch that follows a lost one; the stroke's end carries every point. */
  appendBatch({ id, from, points }: PointBatch): void {
    const remote = this.remoteStrokes.get(id);
    if (!remote || from > remote.stroke.pointCount) return;
    const { stroke } = remote;
    const duplicateCount = stroke.pointCount - from;
    forEachPoint(points, (x, y, time, index) => {
      if (index >= duplicateCount) stroke.appendPoint(x, y, time);
    });
    this.restartStallTimer(remote);
    if (stroke.isStalled) {
      stroke.isStalled = false;
      this.options.onStrokeChange(id);
    } else {
      this.options.onPointsChange();
    }
  }

  cancelStroke(strokeId: string): void {
    if (this.deleteStroke(strokeId)) this.options.onStrokeChange(strokeId);
  }

  /** Removes the strokes that `storedStrokes` supersede. Notifies nobody, so the caller publishes both in one step. */
  removeSupersededStrokes(storedStrokes: ReadonlyMap<string, Stroke>): void {
    for (const [strokeId, { stroke, storedRev }] of this.remoteStrokes) {
      const stored = storedStrokes.get(strokeId);
      if (!stored) continue;
      const isEarlierPart = stored.rev === storedRev || stored.points.length < stroke.points.length;
      if (stored.status !== 'drawing' || !isEarlierPart) this.deleteStroke(strokeId);
    }
  }

  /** Call before a join: the server then repeats the start of each stroke that is still live. */
  markAllStale(): void {
    for (const remote of this.remoteStrokes.values()) remote.isStale = true;
  }

  /** Call once the copy has caught up: a stroke that is neither stored nor started again was cancelled. */
  expireStaleStrokes(): void {
    for (const remote of this.remoteStrokes.values()) {
      if (remote.isStale) this.startExpiryTimer(remote);
    }
  }

  /** Call when the zone's member is offline: a server process that crashes drops its live strokes without an event. */
  expireZoneStrokes(zone: Zone): void {
    for (const remote of this.remoteStrokes.values()) {
      if (remote.stroke.content.zone === zone) this.startExpiryTimer(remote);
    }
  }

  dispose(): void {
    for (const strokeId of this.remoteStrokes.keys()) this.deleteStroke(strokeId);
  }

  private deleteStroke(strokeId: string): boolean {
    this.remoteStrokes.get(strokeId)?.timer.stop();
    return this.remoteStrokes.delete(strokeId);
  }

  private startExpiryTimer(remote: RemoteStroke): void {
    remote.isStale = false;
    remote.timer.start(EXPIRY_DELAY_MS, () => this.cancelStroke(remote.stroke.content.id));
  }

  private restartStallTimer({ stroke, timer }: RemoteStroke): void {
    timer.start(STROKE_STALL_TIMEOUT_MS, () => {
      stroke.isStalled = true;
      this.options.onStrokeChange(stroke.content.id);
      this.options.onStall();
    });
  }
}
