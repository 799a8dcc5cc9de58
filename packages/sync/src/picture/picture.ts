import { countPoints, MAX_POINTS_PER_ZONE, MAX_STROKES_PER_ZONE, type Zone } from '@halfsies/shared';
import type { RoomCopy } from '../copy/roomCopy';
import type { Outbox } from '../outbox/outbox';
import type { StrokesByZone } from '../types';
import { PaintList } from './paintList';
import { resolveStoredStroke, resolveStroke, type ResolvedStroke } from './resolveStroke';

/** A room's finished strokes as the user sees them: the copy with the outbox applied on top, updated per stroke. */
export class Picture {
  private readonly resolvedStrokes = new Map<string, ResolvedStroke>();
  private readonly zones = { left: createZone(), right: createZone() };
  private snapshot: StrokesByZone = { left: [], right: [] };

  constructor(
    private readonly copy: RoomCopy,
    private readonly outbox: Outbox,
    /** The stored part of a live stroke is left out, so that it is not painted twice. */
    private readonly isLive: (strokeId: string) => boolean = () => false,
  ) {}

  getStrokes(): StrokesByZone {
    const left = this.zones.left.paintList.getSnapshot();
    const right = this.zones.right.paintList.getSnapshot();
    if (left !== this.snapshot.left || right !== this.snapshot.right) this.snapshot = { left, right };
    return this.snapshot;
  }

  getStroke(strokeId: string): ResolvedStroke | undefined {
    return this.resolvedStrokes.get(strokeId);
  }

  /** Undone strokes count towards the limits, as they do on the server. */
  isZoneFull(zone: Zone): boolean {
    const { strokeCount, pointCount } = this.zones[zone];
    return strokeCount >= MAX_STROKES_PER_ZONE || pointCount >= MAX_POINTS_PER_ZONE;
  }

  /** Fills an empty picture. Call it once, before any stroke is live. */
  addInitialStrokes(): void {
    const storedStrokes = [...this.copy.strokes.values()].sort((first, second) => first.order - second.order);
    for (const stroke of storedStrokes) {
      const resolved = resolveStoredStroke(stroke);
      this.resolvedStrokes.set(stroke.id, resolved);
      this.addToTotals(resolved, 1);
      if (resolved.isVisible) this.zones[stroke.zone].paintList.appendStroke(stroke, resolved.order);
    }
    for (const { change } of this.outbox.getRoomEntries(this.copy.code)) this.updateStroke(change.payload.id);
  }

  updateStroke(strokeId: string): void {
    const previous = this.resolvedStrokes.get(strokeId);
    const pendingEntries = this.outbox.getStrokeEntries(strokeId).filter(({ seat }) => this.copy.matchesSeat(seat));
    const next = this.isLive(strokeId) ? null : resolveStroke(this.copy.strokes.get(strokeId), pendingEntries);

    // A stroke's content only ever changes by gaining points.
    if (next && previous?.stroke.points.length === next.stroke.points.length) next.stroke = previous.stroke;

    if (next) this.resolvedStrokes.set(strokeId, next);
    else this.resolvedStrokes.delete(strokeId);
    if (previous) this.addToTotals(previous, -1);
    if (next) this.addToTotals(next, 1);

    if (previous?.isVisible && next?.isVisible && previous.stroke === next.stroke) {
      this.zones[next.stroke.zone].paintList.moveStroke(next.stroke, previous.order, next.order);
      return;
    }
    if (previous?.isVisible) this.zones[previous.stroke.zone].paintList.removeStroke(previous.stroke, previous.order);
    if (next?.isVisible) this.zones[next.stroke.zone].paintList.insertStroke(next.stroke, next.order);
  }

  private addToTotals({ stroke }: ResolvedStroke, sign: 1 | -1): void {
    const zone = this.zones[stroke.zone];
    zone.strokeCount += sign;
    zone.pointCount += sign * countPoints(stroke.points);
  }
}

function createZone() {
  return { paintList: new PaintList(), strokeCount: 0, pointCount: 0 };
}
